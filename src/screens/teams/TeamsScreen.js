import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import { SlidersHorizontalIcon, UserPlusIcon } from '../../components/icons.js';
import { ScreenScrollView } from '../../components/ScreenFrame.js';
import { Column, Row } from '../../components/Stack.js';
import { TextButton } from '../../components/TextButton.js';
import { fitsPitch } from '../../features/setups/lineup.js';
import { listMovedPlayerIds } from '../../features/setups/setup.js';
import { selectShownSetup } from '../../store/selectors.js';
import { useActions, useAppState } from '../../store/StoreContext.js';
import { AppScreen } from '../shared/AppScreen.js';
import { useOverlays } from '../shared/OverlayContext.js';
import { useImageShare } from './image/useImageShare.js';
import { LatePlayerSheet } from './sheets/LatePlayerSheet.js';
import { PlayerActionSheet } from './sheets/PlayerActionSheet.js';
import { SaveSetupSheet } from './sheets/SaveSetupSheet.js';
import { TeamStyleSheet } from './sheets/TeamStyleSheet.js';
import { TeamsBoard } from './TeamsBoard.js';
import { TeamsFooter } from './TeamsFooter.js';
import { TeamsHeader } from './TeamsHeader.js';
import { describeMove } from './teamsMessages.js';
import { useEditReport } from './useEditReport.js';
import { useShuffle } from './useShuffle.js';

/** The route's isRepeat says that Generate found no new teams. */
export function TeamsScreen({ navigation, route }) {
  const isRepeatedDraw = route.params?.isRepeat;
  const setup = useAppState(selectShownSetup);
  const { editSetup, undoSetupChange } = useActions();
  const { openSheet, attemptAction } = useOverlays();
  const { highlightedIds, reportEdit } = useEditReport();
  const { shuffleAndReport, openRandomness, reportRepeat } = useShuffle(reportEdit);
  const preferredView = useAppState((state) => state.settings.teamsView);
  const view = fitsPitch(setup) ? preferredView : 'list';
  const imageShare = useImageShare(setup, view);

  const openLatePlayer = () => openSheet(LatePlayerSheet, { onEdited: reportEdit });
  const openTeam = (teamIndex) => openSheet(TeamStyleSheet, { setup, teamIndex });
  const openPlayer = (playerId) =>
    openSheet(PlayerActionSheet, {
      setup,
      playerId,
      onEdited: reportEdit,
      onReplace: openLatePlayer,
    });

  const reportRepeatedDraw = useEffectEvent(() => reportRepeat(setup));
  useEffect(() => {
    if (isRepeatedDraw) reportRepeatedDraw();
  }, [isRepeatedDraw]);

  function applySuggestion({ player, team, partner, setup: editedSetup }) {
    if (!attemptAction(() => editSetup(editedSetup))) return;
    reportEdit({
      text: describeMove(player, team, partner),
      playerIds: listMovedPlayerIds(setup, editedSetup),
    });
  }

  function undoChange() {
    if (attemptAction(undoSetupChange)) reportEdit({ text: 'Change undone' });
  }

  return (
    <Column fills>
      {imageShare.imageElement}
      <AppScreen
        header={
          <TeamsHeader
            setup={setup}
            view={view}
            onBack={navigation.goBack}
            onSave={() => openSheet(SaveSetupSheet, { setup })}
          />
        }
        footer={
          <TeamsFooter imageShare={imageShare} onUndo={undoChange} onShuffle={shuffleAndReport} />
        }
      >
        <ScreenScrollView>
          <TeamsBoard
            setup={setup}
            view={view}
            highlightedIds={highlightedIds}
            onSuggestionPress={applySuggestion}
            onTeamPress={openTeam}
            onPlayerPress={openPlayer}
          />
          <Row isSpread style={styles.links}>
            <TextButton label="Add a late player" icon={UserPlusIcon} onPress={openLatePlayer} />
            <TextButton
              label={`Randomness ${setup.randomness}%`}
              icon={SlidersHorizontalIcon}
              onPress={openRandomness}
            />
          </Row>
        </ScreenScrollView>
      </AppScreen>
    </Column>
  );
}

const styles = StyleSheet.create({
  links: { flexWrap: 'wrap', rowGap: 0, marginTop: -6 },
});
