import { useRef, useState } from 'react';
import { ActionButton } from '../../../components/ActionButton.js';
import { ErrorNotice } from '../../../components/Notice.js';
import { BottomSheet } from '../../../components/sheet/BottomSheet.js';
import { useSheet } from '../../../components/sheet/useSheet.js';
import { Row } from '../../../components/Stack.js';
import { TextField } from '../../../components/TextField.js';
import { MAX_TITLE_LENGTH } from '../../../features/limits.js';
import { setupTitleSchema } from '../../../features/setups/setup.js';
import { useActions, useAppState } from '../../../store/StoreContext.js';
import { formatDate } from '../../shared/format.js';
import { attemptAction } from '../../shared/ruleMessages.js';
import { useNameValidation } from '../../shared/useNameValidation.js';

export function SaveSetupSheet({ setup, onMessage, onClosed }) {
  const sheet = useSheet(onClosed);
  const { saveCurrentSetup } = useActions();
  const savedSetups = useAppState((state) => state.setups);
  // Fixed at opening, so that the buttons do not change while the sheet slides out.
  const [isSaved] = useState(() => savedSetups.some(({ id }) => id === setup.id));
  const [title, setTitle] = useState(setup.title);
  const [errorMessage, setErrorMessage] = useState(null);
  const { nameError, validateName } = useNameValidation(title, setupTitleSchema, MAX_TITLE_LENGTH);
  const titleInputRef = useRef(null);

  function saveSetup(asNew) {
    if (!validateName()) return;
    attemptAction(() => {
      saveCurrentSetup(title, { asNew });
      sheet.close(() => onMessage(isSaved && !asNew ? 'Setup updated' : 'Added to Saved setups'));
    }, setErrorMessage);
  }

  return (
    <BottomSheet
      sheet={sheet}
      title="Save setup"
      hasUnsavedInput={title !== setup.title}
      onShow={isSaved ? undefined : () => titleInputRef.current?.focus()}
      footer={
        <>
          <ErrorNotice message={errorMessage} />
          {isSaved ? (
            <Row gap="md">
              <ActionButton
                label="Save as new"
                variant="secondary"
                flex={1}
                onPress={() => saveSetup(true)}
              />
              <ActionButton label="Update" flex={1} onPress={() => saveSetup(false)} />
            </Row>
          ) : (
            <ActionButton label="Save setup" onPress={() => saveSetup(false)} />
          )}
        </>
      }
    >
      <TextField
        ref={titleInputRef}
        label="Title"
        placeholder={formatDate(setup.createdAt)}
        characterLimit={MAX_TITLE_LENGTH}
        value={title}
        onChangeText={setTitle}
        errorMessage={nameError}
        hint="Shown in Saved setups and on the shared image. Leave it blank to use the date."
      />
    </BottomSheet>
  );
}
