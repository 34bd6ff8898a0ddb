import { useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { SlidersHorizontalIcon, UserPlusIcon } from '../../components/icons.js';
import { ScreenScrollView } from '../../components/ScreenFrame.js';
import { Column, Row } from '../../components/Stack.js';
import { TextButton } from '../../components/TextButton.js';
import { fitsPitch } from '../../features/setups/lineup.js';
import { useServices } from '../../services/ServicesContext.js';
import { useActions, useAppState } from '../../store/StoreContext.js';
import { AppScreen } from '../shared/AppScreen.js';
import { attemptAction } from '../shared/ruleMessages.js';
import { useSnackbar } from '../shared/useSnackbar.js';
import { useImageShare } from './image/useImageShare.js';
import { LatePlayerSheet } from './sheets/LatePlayerSheet.js';
import { PlayerActionSheet } from './sheets/PlayerActionSheet.js';
import { RandomnessSheet } from './sheets/RandomnessSheet.js';
import { SaveSetupSheet } from './sheets/SaveSetupSheet.js';
import { TeamStyleSheet } from './sheets/TeamStyleSheet.js';
import { describeShuffleResult, describeUnchangedShuffle } from './shuffleMessages.js';
import { TeamsBoard } from './TeamsBoard.js';
import { TeamsFooter } from './TeamsFooter.js';
import { TeamsHeader } from './TeamsHeader.js';

const SHEET_BY_NAME = {
  latePlayer: LatePlayerSheet,
  playerAction: PlayerActionSheet,
  randomness: RandomnessSheet,
  saveSetup: SaveSetupSheet,
  teamStyle: TeamStyleSheet,
};

export function TeamsScreen({ navigation }) {
  const { playHaptic } = useServices();
  const { shuffleCurrentSetup, undoSetupChange, updateSettings } = useActions();
  const setup = useAppState((state) => state.currentSetup);
  const preferredView = useAppState((state) => state.settings.teamsView);
  const view = fitsPitch(setup) ? preferredView : 'list';
  const imageShare = useImageShare(setup, view);
  const [message, showMessage] = useSnackbar();
  const [activeSheet, setActiveSheet] = useState(null); // { name, props }
  const Sheet = SHEET_BY_NAME[activeSheet?.name];

  function openSheet(name, props) {
    showMessage(null);
    setActiveSheet({ name, props });
  }

  const openTeam = (teamIndex) => openSheet('teamStyle', { teamIndex });
  const openPlayer = (playerId) => openSheet('playerAction', { playerId });
  const openRandomness = () => openSheet('randomness');

  function shuffleTeams() {
    const { setup: shuffledSetup, isChanged } = shuffleCurrentSetup();
    playHaptic();
    if (isChanged) {
      showMessage(null);
      AccessibilityInfo.announceForAccessibility(describeShuffleResult(shuffledSetup));
    } else {
      const action = { label: 'Randomness', onPress: openRandomness };
      showMessage(describeUnchangedShuffle(shuffledSetup), action);
    }
  }

  function undoChange() {
    undoSetupChange();
    showMessage('Change undone');
  }

  function changeView(teamsView) {
    attemptAction(() => updateSettings({ teamsView }), showMessage);
  }

  return (
    <Column fills>
      {imageShare.imageElement}
      <AppScreen
        message={message}
        header={
          <TeamsHeader
            view={fitsPitch(setup) ? view : null}
            onBack={navigation.goBack}
            onViewChange={changeView}
            onSave={() => openSheet('saveSetup')}
          />
        }
        footer={
          <TeamsFooter imageShare={imageShare} onUndo={undoChange} onShuffle={shuffleTeams} />
        }
      >
        <ScreenScrollView>
          <TeamsBoard setup={setup} view={view} onTeamPress={openTeam} onPlayerPress={openPlayer} />
          <Row isSpread style={styles.links}>
            <TextButton
              label="Add a late player"
              icon={UserPlusIcon}
              onPress={() => openSheet('latePlayer')}
            />
            <TextButton
              label={`Randomness ${setup.randomness}%`}
              icon={SlidersHorizontalIcon}
              onPress={openRandomness}
            />
          </Row>
        </ScreenScrollView>
      </AppScreen>
      {Sheet && (
        <Sheet
          onShuffle={shuffleTeams}
          setup={setup}
          onMessage={showMessage}
          onClosed={() => setActiveSheet(null)}
          {...activeSheet.props}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  links: { flexWrap: 'wrap', rowGap: 0, marginTop: -6 },
});
