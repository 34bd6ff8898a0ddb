import { AppText, Caption } from '../../components/AppText.js';
import { Card } from '../../components/Card.js';
import { IconButton } from '../../components/IconButton.js';
import { ShareIcon, TrashIcon } from '../../components/icons.js';
import { ErrorNotice } from '../../components/Notice.js';
import { ConfirmationSheet } from '../../components/sheet/ConfirmationSheet.js';
import { Column, Row } from '../../components/Stack.js';
import { useServices } from '../../services/ServicesContext.js';
import { useActions, useAppState } from '../../store/StoreContext.js';
import { formatDate } from '../shared/format.js';
import { useOverlays } from '../shared/OverlayContext.js';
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
export function RecoverySection() {
  const { logError } = useServices();
  const { deleteRecoveryCopy } = useActions();
  const { openSheet, showMessage } = useOverlays();
  const copies = useAppState((state) => state.recoveryCopies);
  const { errorMessage, shareCopy } = useRecoveryShare();
  if (copies.length === 0) return null;

  function reportFailure(error) {
    logError('deleteRecoveryCopy', error);
    showMessage('The copy could not be deleted.');
  }

  function confirmDeletion(recoveryKey) {
    openSheet(ConfirmationSheet, {
      title: 'Delete this copy?',
      message: 'It is the only record of the data that could not be read.',
      confirmLabel: 'Delete',
      onConfirm: () => deleteRecoveryCopy(recoveryKey).catch(reportFailure),
    });
  }

  return (
    <SettingsSection title="Recovered data">
      <Card gap="md">
        {copies.map((copy) => (
          <RecoveryRow
            key={copy.recoveryKey}
            copy={copy}
            onShare={() => shareCopy(copy)}
            onDelete={() => confirmDeletion(copy.recoveryKey)}
          />
        ))}
      </Card>
      <ErrorNotice message={errorMessage} />
    </SettingsSection>
  );
}
