import { useRef, useState } from 'react';
import { ActionButton } from '../../../components/ActionButton.js';
import { BottomSheet } from '../../../components/sheet/BottomSheet.js';
import { Row } from '../../../components/Stack.js';
import { TextField } from '../../../components/TextField.js';
import { MAX_TITLE_LENGTH } from '../../../features/limits.js';
import { setupTitleSchema } from '../../../features/setups/setup.js';
import { useActions, useAppState } from '../../../store/StoreContext.js';
import { useOverlays } from '../../shared/OverlayContext.js';
import { useNameValidation } from '../../shared/useNameValidation.js';

export function SaveSetupSheet({ sheet, setup }) {
  const { showSavedMessage } = useOverlays();
  const { saveShownSetup } = useActions();
  const isSaved = useAppState((state) => state.setups.some(({ id }) => id === setup.id));
  const [title, setTitle] = useState(setup.title);
  const { nameError, validateName } = useNameValidation(title, setupTitleSchema, MAX_TITLE_LENGTH);
  const titleInputRef = useRef(null);

  function saveSetup(asNew) {
    if (!validateName()) return;
    sheet.attemptAction(() => {
      saveShownSetup(title, { asNew });
      sheet.close(() =>
        showSavedMessage(isSaved && !asNew ? 'Setup updated' : 'Added to Saved setups'),
      );
    });
  }

  return (
    <BottomSheet
      sheet={sheet}
      title="Save setup"
      hasUnsavedInput={title !== setup.title}
      initialFocusRef={isSaved ? undefined : titleInputRef}
      footer={
        isSaved ? (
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
        )
      }
    >
      <TextField
        ref={titleInputRef}
        label="Title"
        placeholder="Thursday night"
        characterLimit={MAX_TITLE_LENGTH}
        value={title}
        onChangeText={setTitle}
        errorMessage={nameError}
        hint="Optional. It heads these teams in Saved setups and on the shared image."
      />
    </BottomSheet>
  );
}
