import { useDeferredValue, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { ActionButton } from '../../components/ActionButton.js';
import { Caption } from '../../components/AppText.js';
import { ArrowRightIcon } from '../../components/icons.js';
import { ErrorNotice } from '../../components/Notice.js';
import { useScreenSize } from '../../components/ScreenSize.js';
import { BottomSheet } from '../../components/sheet/BottomSheet.js';
import { TextField } from '../../components/TextField.js';
import { matchPlayerList } from '../../features/playerList/matchPlayerList.js';
import { parsePlayerList } from '../../features/playerList/parsePlayerList.js';
import {
  assignRowPlayer,
  createReviewRows,
  updateRow,
} from '../../features/playerList/reviewRows.js';
import { useActions, useAppState } from '../../store/StoreContext.js';
import { formatCount } from '../shared/format.js';
import { useOverlays } from '../shared/OverlayContext.js';
import { catchRefusal } from '../shared/ruleMessages.js';
import { PlayerChooser } from './PlayerChooser.js';
import { ReviewFooter } from './ReviewFooter.js';
import { ReviewList } from './ReviewList.js';

const FIELD_HEIGHT = 240;
const SHORT_FIELD_HEIGHT = 92;
const EXAMPLE_TEXT = '1. Ana (GK)\n2. Ben\n3. Chloé +1';

/** Returns { nameCount, errorMessage } for the text so far. A blank text has neither. */
function previewText(text) {
  const preview = { nameCount: 0, errorMessage: null };
  if (text.trim() === '') return preview;
  catchRefusal(
    () => (preview.nameCount = parsePlayerList(text).entries.length),
    (message) => (preview.errorMessage = message),
  );
  return preview;
}

function ListField({ ref, text, onChange }) {
  const { isShort } = useScreenSize();
  return (
    <>
      <Caption>The sign-up list from your group chat, or cells from a spreadsheet.</Caption>
      <TextField
        ref={ref}
        label="List of players"
        isLabelHidden
        placeholder={EXAMPLE_TEXT}
        multiline
        returnKeyType="default"
        // Cutting a long text would drop players unseen; the parser refuses it instead.
        maxLength={undefined}
        inputHeight={isShort ? SHORT_FIELD_HEIGHT : FIELD_HEIGHT}
        value={text}
        onChangeText={onChange}
      />
    </>
  );
}

function CheckButton({ text, onPress }) {
  const { nameCount, errorMessage } = previewText(useDeferredValue(text));
  return (
    <>
      <ErrorNotice message={errorMessage} />
      <ActionButton
        label={nameCount > 0 ? `Check ${formatCount(nameCount, 'name')}` : 'Check names'}
        trailingIcon={ArrowRightIcon}
        isDisabled={nameCount === 0}
        onPress={onPress}
      />
    </>
  );
}

/** Three steps in one sheet: the text, its review, and the choice of a player for one row. */
export function PasteListSheet({ sheet, initialText = '' }) {
  const { confirmPlayerList } = useActions();
  const { showMessage, attemptAction } = useOverlays();
  const roster = useAppState((state) => state.players);
  const fieldRef = useRef(null);
  const [text, setText] = useState(initialText);
  const [review, setReview] = useState(null); // { text, rows, ratingProblem }
  const [isReviewing, setIsReviewing] = useState(false);
  const [chosenRow, setChosenRow] = useState(null);

  const changeRows = (change) =>
    setReview((current) => ({ ...current, rows: change(current.rows) }));

  function startReview() {
    sheet.attemptAction(() => {
      // An unchanged text keeps the choices and ratings that were made for it.
      if (review?.text !== text) {
        const { entries, ratingProblem } = parsePlayerList(text);
        setReview({
          text,
          rows: createReviewRows(matchPlayerList(entries, roster)),
          ratingProblem,
        });
      }
      Keyboard.dismiss();
      setIsReviewing(true);
    });
  }

  function leaveReview() {
    sheet.clearError();
    setIsReviewing(false);
  }

  function choosePlayer(playerId) {
    changeRows((rows) => assignRowPlayer(rows, chosenRow.id, playerId));
    setChosenRow(null);
  }

  function confirmRows() {
    sheet.attemptAction(() => {
      const undoChange = confirmPlayerList(review.rows);
      const selectedCount = review.rows.filter((row) => row.isIncluded).length;
      const onPress = () => attemptAction(undoChange) && showMessage(null);
      sheet.close(() =>
        showMessage(`${formatCount(selectedCount, 'player')} selected`, {
          label: 'Undo',
          onPress,
        }),
      );
    });
  }

  const sharedProps = { sheet, hasUnsavedInput: text.trim() !== '' };
  if (!isReviewing) {
    return (
      <BottomSheet
        {...sharedProps}
        title="Paste a list"
        initialFocusRef={initialText ? undefined : fieldRef}
        footer={<CheckButton text={text} onPress={startReview} />}
      >
        <ListField ref={fieldRef} text={text} onChange={setText} />
      </BottomSheet>
    );
  }
  // The list stays mounted under the chooser, so that it keeps its scroll position.
  return (
    <BottomSheet
      {...sharedProps}
      title={chosenRow ? 'Choose a player' : 'Check the names'}
      hasOwnList
      onBack={chosenRow ? () => setChosenRow(null) : leaveReview}
      footer={
        !chosenRow && <ReviewFooter rows={review.rows} roster={roster} onConfirm={confirmRows} />
      }
    >
      <ReviewList
        review={review}
        roster={roster}
        isCovered={chosenRow !== null}
        onChoose={setChosenRow}
        onChange={(rowId, changes) => changeRows((rows) => updateRow(rows, rowId, changes))}
      />
      {chosenRow && (
        <PlayerChooser row={chosenRow} rows={review.rows} roster={roster} onSelect={choosePlayer} />
      )}
    </BottomSheet>
  );
}
