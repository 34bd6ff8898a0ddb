import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Caption, Overline } from '../../../components/AppText.js';
import { Avatar } from '../../../components/Avatar.js';
import { NameText } from '../../../components/NameText.js';
import { useScreenSize } from '../../../components/ScreenSize.js';
import { BottomSheet } from '../../../components/sheet/BottomSheet.js';
import { Column, Row } from '../../../components/Stack.js';
import { lockPlayer, unlockPlayer } from '../../../features/setups/lockPlayers.js';
import { movePlayer, swapPlayers } from '../../../features/setups/movePlayers.js';
import {
  findPlayer,
  findTeamOfPlayer,
  listMovedPlayerIds,
} from '../../../features/setups/setup.js';
import { useServices } from '../../../services/ServicesContext.js';
import { selectShowsRatings } from '../../../store/selectors.js';
import { useActions, useAppState } from '../../../store/StoreContext.js';
import { spacing } from '../../../theme/layout.js';
import { formatPlayerDetails, joinDetails } from '../../shared/format.js';
import { useOverlays } from '../../shared/OverlayContext.js';
import { PlayerEditSheet } from '../../shared/PlayerEditSheet.js';
import { describeMove } from '../teamsMessages.js';
import { MainMenu, MoveMenu, SwapMenu } from './PlayerActionMenus.js';

/** The width of the Back and Close buttons, the avatar and the padding. */
const HEADING_INSET = 160;

const MENUS = {
  main: { Menu: MainMenu },
  move: { Menu: MoveMenu, heading: 'Move to team' },
  swap: { Menu: SwapMenu, heading: 'Swap with, same role first' },
};

function PlayerHeading({ player, team, showsRatings }) {
  const { width } = useScreenSize();
  return (
    <Row gap="md">
      <Avatar name={player.name} />
      <Column fills>
        <NameText
          name={player.name}
          variant="heading"
          role="heading"
          width={width - HEADING_INSET}
          maxLineCount={3}
        />
        <Caption>{joinDetails(team.name, formatPlayerDetails(player, showsRatings))}</Caption>
      </Column>
    </Row>
  );
}

/** onEdited is useEditReport's reportEdit. onReplace is offered after the player is removed. */
export function PlayerActionSheet({ sheet, setup, playerId, onEdited, onReplace }) {
  const { playHaptic } = useServices();
  const { editSetup, removeFromMatch } = useActions();
  const { openSheet } = useOverlays();
  const showsRatings = useAppState(selectShowsRatings);
  const rosterPlayer = useAppState((state) => state.players.find(({ id }) => id === playerId));
  const [menuName, setMenuName] = useState('main');
  const player = findPlayer(setup, playerId);
  const team = findTeamOfPlayer(setup, playerId);

  function openMenu(name) {
    sheet.clearError();
    setMenuName(name);
  }

  function commitEdit(editedSetup, text) {
    editSetup(editedSetup);
    sheet.close(() => onEdited({ text, playerIds: listMovedPlayerIds(setup, editedSetup) }));
  }

  function lockToTeam({ index, name }) {
    const { setup: lockedSetup, swappedPlayer } = lockPlayer(setup, playerId, index);
    const swapText = swappedPlayer ? ` ${describeMove(swappedPlayer, team)}` : '';
    commitEdit(lockedSetup, `${player.name} locked to ${name}.${swapText}`);
    playHaptic();
  }

  function removePlayer() {
    removeFromMatch(playerId);
    const action = { label: 'Add a replacement', onPress: onReplace };
    sheet.close(() => onEdited({ text: `${player.name} removed.`, action }));
  }

  const createHandler = (edit) => (target) => sheet.attemptAction(() => edit(target));
  const handlers = {
    onLock: createHandler(lockToTeam),
    onUnlock: createHandler(() =>
      commitEdit(unlockPlayer(setup, playerId), `${player.name} unlocked.`),
    ),
    onMove: createHandler((target) =>
      commitEdit(movePlayer(setup, playerId, target.index), describeMove(player, target)),
    ),
    onSwap: createHandler((partner) =>
      commitEdit(swapPlayers(setup, playerId, partner.id), describeMove(player, team, partner)),
    ),
    onRemove: createHandler(removePlayer),
    onEdit:
      rosterPlayer &&
      (() =>
        sheet.close(() => openSheet(PlayerEditSheet, { player: rosterPlayer, isFromTeams: true }))),
    onOpenMenu: openMenu,
  };

  const { Menu, heading } = MENUS[menuName];
  return (
    <BottomSheet
      sheet={sheet}
      title={<PlayerHeading player={player} team={team} showsRatings={showsRatings} />}
      onBack={menuName === 'main' ? undefined : () => openMenu('main')}
    >
      <Column>
        {heading && <Overline style={styles.menuHeading}>{heading}</Overline>}
        <Menu setup={setup} player={player} team={team} showsRatings={showsRatings} {...handlers} />
      </Column>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  menuHeading: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
