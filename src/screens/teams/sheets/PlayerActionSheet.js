import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Caption, Overline } from '../../../components/AppText.js';
import { Avatar } from '../../../components/Avatar.js';
import { ErrorNotice } from '../../../components/Notice.js';
import { BottomSheet } from '../../../components/sheet/BottomSheet.js';
import { useSheet } from '../../../components/sheet/useSheet.js';
import { Column, Row } from '../../../components/Stack.js';
import { removePlayer } from '../../../features/setups/changeAttendance.js';
import { lockPlayer, unlockPlayer } from '../../../features/setups/lockPlayers.js';
import { movePlayer, swapPlayers } from '../../../features/setups/movePlayers.js';
import { findPlayer, findTeamOfPlayer, isPlayerLocked } from '../../../features/setups/setup.js';
import { useServices } from '../../../services/ServicesContext.js';
import { useActions } from '../../../store/StoreContext.js';
import { spacing } from '../../../theme/layout.js';
import { formatRoleAndRating } from '../../shared/format.js';
import { attemptAction } from '../../shared/ruleMessages.js';
import { MainMenu, MoveMenu, SwapMenu } from './PlayerActionMenus.js';

const MENUS = {
  main: { Menu: MainMenu },
  move: { Menu: MoveMenu, heading: 'Move to team' },
  swap: { Menu: SwapMenu, heading: 'Swap with, fairest first' },
};

function PlayerHeading({ player, team }) {
  return (
    <Row gap="md">
      <Avatar name={player.name} />
      <Column fills>
        <AppText variant="heading" role="heading">
          {player.name}
        </AppText>
        <Caption>{`${team.name} · ${formatRoleAndRating(player)}`}</Caption>
      </Column>
    </Row>
  );
}

export function PlayerActionSheet({ setup: currentSetup, playerId, onMessage, onClosed }) {
  const sheet = useSheet(onClosed);
  const { playHaptic } = useServices();
  const { replaceCurrentSetup } = useActions();
  // While it slides out, the sheet keeps showing the setup that it opened on.
  const [setup] = useState(currentSetup);
  const [menuName, setMenuName] = useState('main');
  const [errorMessage, setErrorMessage] = useState(null);
  const player = findPlayer(setup, playerId);
  const team = findTeamOfPlayer(setup, playerId);

  function openMenu(name) {
    setErrorMessage(null);
    setMenuName(name);
  }

  function commitEdit(editedSetup, message) {
    replaceCurrentSetup(editedSetup);
    sheet.close(() => onMessage(message));
  }

  function lockTo({ index, name }) {
    const { setup: lockedSetup, exchangedPlayer } = lockPlayer(setup, playerId, index);
    const exchangeText = exchangedPlayer ? ` ${exchangedPlayer.name} moved to ${team.name}.` : '';
    commitEdit(lockedSetup, `${player.name} locked to ${name}.${exchangeText}`);
    playHaptic();
  }

  const guardEdit = (edit) => (target) => attemptAction(() => edit(target), setErrorMessage);
  const edits = {
    lockTo: guardEdit(lockTo),
    unlock: guardEdit(() => commitEdit(unlockPlayer(setup, playerId), `${player.name} unlocked.`)),
    moveTo: guardEdit(({ index, name }) =>
      commitEdit(movePlayer(setup, playerId, index), `${player.name} moved to ${name}.`),
    ),
    swapWith: guardEdit(({ id, name }) =>
      commitEdit(swapPlayers(setup, playerId, id), `${player.name} swapped with ${name}.`),
    ),
    remove: guardEdit(() =>
      commitEdit(removePlayer(setup, playerId), `${player.name} removed from this match.`),
    ),
  };

  const { Menu, heading } = MENUS[menuName];
  return (
    <BottomSheet
      sheet={sheet}
      title={<PlayerHeading player={player} team={team} />}
      onBack={menuName === 'main' ? undefined : () => openMenu('main')}
      footer={errorMessage && <ErrorNotice message={errorMessage} />}
    >
      <Column>
        {heading && <Overline style={styles.menuHeading}>{heading}</Overline>}
        <Menu
          setup={setup}
          player={player}
          team={team}
          otherTeams={setup.teams.filter((otherTeam) => otherTeam !== team)}
          isLocked={isPlayerLocked(setup, playerId)}
          edits={edits}
          onOpenMenu={openMenu}
        />
      </Column>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  menuHeading: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
