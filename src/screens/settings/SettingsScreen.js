import { Caption } from '../../components/AppText.js';
import { Card } from '../../components/Card.js';
import { ScreenScrollView } from '../../components/ScreenFrame.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { Column, Row } from '../../components/Stack.js';
import { SwitchRow } from '../../components/SwitchRow.js';
import { Wordmark } from '../../components/Wordmark.js';
import { useServices } from '../../services/ServicesContext.js';
import { useActions, useAppState } from '../../store/StoreContext.js';
import { AppScreen } from '../shared/AppScreen.js';
import { useOverlays } from '../shared/OverlayContext.js';
import { RandomnessField } from '../shared/RandomnessField.js';
import { TeamCountField } from '../shared/TeamCountField.js';
import { PlayerFileSection } from './PlayerFileSection.js';
import { RecoverySection } from './RecoverySection.js';
import { SettingsSection } from './SettingsSection.js';

function DefaultsSection() {
  const { attemptAction } = useOverlays();
  const settings = useAppState((state) => state.settings);
  const { updateSettings } = useActions();
  const changeSettings = (changes) => attemptAction(() => updateSettings(changes));

  return (
    <SettingsSection title="Defaults">
      <Card gap="md">
        <TeamCountField
          value={settings.defaultTeamCount}
          onChange={(defaultTeamCount) => changeSettings({ defaultTeamCount })}
        />
        <RandomnessField
          value={settings.defaultRandomness}
          onChange={(defaultRandomness) => changeSettings({ defaultRandomness })}
        />
        <SwitchRow
          label="Player ratings in shared images"
          description={
            settings.hideRatings
              ? 'Left out for now, because ratings are hidden'
              : 'When off, the image has names and team strengths'
          }
          value={settings.showRatingsInImage}
          onChange={(showRatingsInImage) => changeSettings({ showRatingsInImage })}
        />
      </Card>
    </SettingsSection>
  );
}

function AboutSection() {
  const { appVersion } = useServices();
  return (
    <SettingsSection title="About / privacy">
      <Card gap="sm">
        <Row isSpread>
          <Wordmark />
          <Caption>Version {appVersion}</Caption>
        </Row>
        <Caption>
          Your players and teams stay on this device. Levelkick has no account, tracking or ads, and
          sends nothing unless you share or export it.
        </Caption>
        <Caption>
          It keeps no online backup, so export your players to keep a copy. Your phone’s own
          transfer to a new device may carry the data along.
        </Caption>
      </Card>
    </SettingsSection>
  );
}

export function SettingsScreen() {
  return (
    <AppScreen hasTabBar header={<ScreenHeader title="Settings" />}>
      <ScreenScrollView>
        <Column gap="lg">
          <PlayerFileSection />
          <RecoverySection />
          <DefaultsSection />
          <AboutSection />
        </Column>
      </ScreenScrollView>
    </AppScreen>
  );
}
