import { useState } from 'react';
import { ActionButton } from '../../components/ActionButton.js';
import { Card } from '../../components/Card.js';
import { Notice } from '../../components/Notice.js';
import { ScreenScrollView } from '../../components/ScreenFrame.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { Row } from '../../components/Stack.js';
import { useScreenSize } from '../../components/useScreenSize.js';
import { countGoalkeepers, getAvailablePlayers } from '../../features/players/roster.js';
import { createFormatName, findNearestPresetSize } from '../../features/setups/matchFormat.js';
import { useServices } from '../../services/ServicesContext.js';
import { useActions, useAppState } from '../../store/StoreContext.js';
import { AppScreen } from '../shared/AppScreen.js';
import { formatInteger } from '../shared/format.js';
import { RandomnessField } from '../shared/RandomnessField.js';
import { attemptAction } from '../shared/ruleMessages.js';
import { TeamCountField } from '../shared/TeamCountField.js';
import { useSnackbar } from '../shared/useSnackbar.js';
import { FigureTile } from './FigureTile.js';
import { FormatField } from './FormatField.js';
import { describeBlocker, formatSplit, listMatchNotices } from './matchMessages.js';

export function MatchSetupScreen({ navigation }) {
  const { playHaptic } = useServices();
  const { isShort } = useScreenSize();
  const { generateSetup } = useActions();
  const settings = useAppState((state) => state.settings);
  const players = getAvailablePlayers(useAppState((state) => state.players));
  const [message, showMessage] = useSnackbar();
  const [teamCount, setTeamCount] = useState(settings.defaultTeamCount);
  const [randomness, setRandomness] = useState(settings.defaultRandomness);
  const [chosenFormat, setChosenFormat] = useState(null);

  const playerCount = players.length;
  const goalkeeperCount = countGoalkeepers(players);
  const format = chosenFormat ?? { teamSize: findNearestPresetSize(playerCount, teamCount) };
  const blocker = describeBlocker(playerCount, teamCount);
  const notices = blocker ? [] : listMatchNotices(playerCount, goalkeeperCount, teamCount);
  const noticeElements = notices.map((notice) => <Notice key={notice.message} {...notice} />);

  function generate() {
    // A second tap during the transition would replace the teams that Undo restores.
    if (!navigation.isFocused()) return;
    attemptAction(() => {
      generateSetup({ teamCount, randomness, format: createFormatName(format.teamSize) });
      playHaptic();
      navigation.navigate('Teams');
    }, showMessage);
  }

  return (
    <AppScreen
      message={message}
      header={<ScreenHeader title="Match setup" onBack={navigation.goBack} />}
      footer={
        <>
          {blocker && <Notice message={blocker} />}
          <ActionButton label="Generate" isDisabled={blocker !== null} onPress={generate} />
        </>
      }
    >
      <ScreenScrollView>
        <Row>
          <FigureTile label="Players" value={formatInteger(playerCount)} />
          <FigureTile
            label={goalkeeperCount === 1 ? 'Keeper' : 'Keepers'}
            value={goalkeeperCount}
          />
          <FigureTile label="Split" value={blocker ? '–' : formatSplit(playerCount, teamCount)} />
        </Row>
        <Card gap="lg">
          <TeamCountField value={teamCount} onChange={setTeamCount} />
          <FormatField
            value={format}
            selectedTeamSize={Math.floor(playerCount / teamCount)}
            onChange={setChosenFormat}
          />
        </Card>
        {/* On a short screen, the last item is out of sight until the user scrolls. */}
        {isShort && noticeElements}
        <Card>
          <RandomnessField value={randomness} onChange={setRandomness} />
        </Card>
        {!isShort && noticeElements}
      </ScreenScrollView>
    </AppScreen>
  );
}
