import { useEffect, useState } from 'react';
import { AppText, Caption } from '../../components/AppText.js';
import { Card } from '../../components/Card.js';
import { IconButton } from '../../components/IconButton.js';
import { ShareIcon, TrashIcon } from '../../components/icons.js';
import { ErrorNotice } from '../../components/Notice.js';
import { ConfirmationSheet } from '../../components/sheet/ConfirmationSheet.js';
import { Column, Row } from '../../components/Stack.js';
import { useActions, useAppState } from '../../store/StoreContext.js';
import { formatDate } from '../shared/format.js';
import { DATA_NAME_BY_KEY } from '../shared/ruleMessages.js';
import { useRecoveryShare } from '../shared/useRecoveryShare.js';
import { SettingsSection } from './SettingsSection.js';

function RecoveryRow({ copy, onShare, onDelete }) {
  const title = `Damaged ${DATA_NAME_BY_KEY[copy.sourceKey]}`;
  return (
    <Row>
      <Column fills>
        <AppText variant="label">{title}</AppText>
        <Caption>Copied on {formatDate(copy.createdAt)}</Caption>
      </Column>
      <IconButton label={`Delete: ${title}`} icon={TrashIcon} variant="subtle" onPress={onDelete} />
      <IconButton label={`Share: ${title}`} icon={ShareIcon} onPress={onShare} />
    </Row>
  );
}

/** Lists the raw copies of corrupt values, and renders nothing when there are none. */
export function RecoverySection({ onMessage }) {
  const { loadRecoveryCopies, deleteRecoveryCopy } = useActions();
  const copies = useAppState((state) => state.recoveryCopies);
  const corruptValues = useAppState((state) => state.corruptValues);
  const { errorMessage, shareCopy } = useRecoveryShare();
  const [keyToDelete, setKeyToDelete] = useState(null);

  useEffect(() => {
    loadRecoveryCopies();
  }, [loadRecoveryCopies, corruptValues]);

  if (copies.length === 0) return null;

  const deleteCopy = () =>
    deleteRecoveryCopy(keyToDelete).catch(() => onMessage('The copy could not be deleted.'));

  return (
    <SettingsSection title="Recovered data">
      <Card gap="md">
        {copies.map((copy) => (
          <RecoveryRow
            key={copy.recoveryKey}
            copy={copy}
            onShare={() => shareCopy(copy)}
            onDelete={() => setKeyToDelete(copy.recoveryKey)}
          />
        ))}
      </Card>
      <ErrorNotice message={errorMessage} />
      {keyToDelete && (
        <ConfirmationSheet
          title="Delete this copy?"
          message="It is the only record of the data that could not be read."
          confirmLabel="Delete"
          onConfirm={deleteCopy}
          onClosed={() => setKeyToDelete(null)}
        />
      )}
    </SettingsSection>
  );
}
