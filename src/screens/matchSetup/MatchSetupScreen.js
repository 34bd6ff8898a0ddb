import { ActionButton } from '../../components/ActionButton.js';
import { Card } from '../../components/Card.js';
import { Notice } from '../../components/Notice.js';
import { NoticeArea } from '../../components/NoticeArea.js';
import { ScreenScrollView } from '../../components/ScreenFrame.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { Row } from '../../components/Stack.js';
import { countGoalkeepers, getAvailablePlayers } from '../../features/players/roster.js';
import { createDefaultFormat, createFormatName } from '../../features/setups/matchFormat.js';
import { useServices } from '../../services/ServicesContext.js';
import { useActions, useAppState } from '../../store/StoreContext.js';
import { AppScreen } from '../shared/AppScreen.js';
import { formatInteger } from '../shared/format.js';
import { useOverlays } from '../shared/OverlayContext.js';
import { RandomnessField } from '../shared/RandomnessField.js';
import { TeamCountField } from '../shared/TeamCountField.js';
import { FormatField } from './FormatField.js';
import { describeSelectionError, formatSplit, listMatchNotices } from './matchMessages.js';
import { StatTile } from './StatTile.js';

export function MatchSetupScreen({ navigation }) {
  const { playHaptic } = useServices();
  const { generateSetup, updateMatchChoices } = useActions();
  const { attemptAction } = useOverlays();
  const settings = useAppState((state) => state.settings);
  const choices = useAppState((state) => state.matchChoices);
  const players = getAvailablePlayers(useAppState((state) => state.players));

  const playerCount = players.length;
  const goalkeeperCount = countGoalkeepers(players);
  const teamCount = choices.teamCount ?? settings.defaultTeamCount;
  const randomness = choices.randomness ?? settings.defaultRandomness;
  const defaultFormat = createDefaultFormat(playerCount, teamCount);
  // A chosen format holds only for the team size that it was chosen at.
  const format = choices.formatTeamSize === defaultFormat.teamSize ? choices.format : defaultFormat;
  const selectionError = describeSelectionError(playerCount, teamCount);
  const notices = selectionError
    ? [{ message: selectionError }]
    : listMatchNotices(playerCount, goalkeeperCount, teamCount);

  function generateAndOpenTeams() {
    attemptAction(() => {
      const { isRepeat } = generateSetup({
        teamCount,
        randomness,
        format: createFormatName(format.teamSize),
      });
      playHaptic();
      navigation.navigate('Teams', { isRepeat });
    });
  }

  return (
    <AppScreen
      header={<ScreenHeader title="Match setup" onBack={navigation.goBack} />}
      footer={
        <>
          {notices.length > 0 && (
            <NoticeArea>
              {notices.map((notice) => (
                <Notice key={notice.message} {...notice} />
              ))}
            </NoticeArea>
          )}
          <ActionButton
            label="Generate"
            isDisabled={selectionError !== null}
            onPress={generateAndOpenTeams}
          />
        </>
      }
    >
      <ScreenScrollView>
        <Row>
          <StatTile label="Players" value={formatInteger(playerCount)} />
          <StatTile label={goalkeeperCount === 1 ? 'Keeper' : 'Keepers'} value={goalkeeperCount} />
          <StatTile
            label="Split"
            value={selectionError ? '–' : formatSplit(playerCount, teamCount)}
          />
        </Row>
        <Card gap="lg">
          <TeamCountField
            value={teamCount}
            onChange={(value) => updateMatchChoices({ teamCount: value })}
          />
          <FormatField
            value={format}
            defaultTeamSize={defaultFormat.teamSize}
            onChange={(value) =>
              updateMatchChoices({ format: value, formatTeamSize: defaultFormat.teamSize })
            }
          />
        </Card>
        <Card>
          <RandomnessField
            value={randomness}
            onChange={(value) => updateMatchChoices({ randomness: value })}
          />
        </Card>
      </ScreenScrollView>
    </AppScreen>
  );
}
