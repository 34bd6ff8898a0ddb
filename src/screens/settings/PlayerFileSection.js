import { ActivityIndicator } from 'react-native';
import { Card } from '../../components/Card.js';
import { FileDownIcon, FileUpIcon } from '../../components/icons.js';
import { Chevron, MenuRow } from '../../components/MenuRow.js';
import { Notice } from '../../components/Notice.js';
import { useAppState } from '../../store/StoreContext.js';
import { colors } from '../../theme/colors.js';
import { usePlayerImport } from '../playerImport/usePlayerImport.js';
import { formatCount } from '../shared/format.js';
import { SettingsSection } from './SettingsSection.js';
import { usePlayerExport } from './usePlayerExport.js';

const renderStatus = (isBusy) =>
  isBusy ? <ActivityIndicator color={colors.accent} /> : <Chevron />;

function describeExport(playerCount, isLoaded) {
  if (!isLoaded) return 'Your players are not loaded';
  if (playerCount === 0) return 'No players to export yet';
  return `${formatCount(playerCount, 'player')} as a JSON file, without saved setups or settings`;
}

export function PlayerFileSection() {
  const players = useAppState((state) => state.players);
  const { isImporting, startImport } = usePlayerImport();
  const { isExporting, retryExport, startExport } = usePlayerExport(players);
  const isLoaded = useAppState((state) => !state.unreadKeys.includes('players'));
  const hasPlayers = players.length > 0;

  return (
    <SettingsSection title="Players">
      <Card padding="sides">
        <MenuRow
          isFirst
          icon={FileUpIcon}
          title="Export players"
          description={describeExport(players.length, isLoaded)}
          variant={hasPlayers ? 'regular' : 'disabled'}
          isBusy={isExporting}
          trailing={hasPlayers && renderStatus(isExporting)}
          onPress={startExport}
        />
        <MenuRow
          icon={FileDownIcon}
          title="Import players"
          description="Preview first, then merge or replace"
          isBusy={isImporting}
          trailing={renderStatus(isImporting)}
          onPress={startImport}
        />
      </Card>
      {retryExport && hasPlayers && (
        <Notice
          tone="error"
          title="Could not export players"
          actions={[{ label: 'Retry', onPress: retryExport }]}
        />
      )}
    </SettingsSection>
  );
}
