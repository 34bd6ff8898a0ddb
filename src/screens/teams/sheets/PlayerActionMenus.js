import {
  ArrowLeftRightIcon,
  ArrowRightIcon,
  LockIcon,
  LockOpenIcon,
  PencilIcon,
  UserMinusIcon,
} from '../../../components/icons.js';
import { LabelledFigure } from '../../../components/LabelledFigure.js';
import { Chevron, MenuRow } from '../../../components/MenuRow.js';
import { Notice } from '../../../components/Notice.js';
import { Shirt } from '../../../components/Shirt.js';
import { findLockPartner } from '../../../features/setups/lockPlayers.js';
import { listSwapOptions } from '../../../features/setups/movePlayers.js';
import { createEditPreview } from '../../../features/setups/previewEdits.js';
import { colors } from '../../../theme/colors.js';
import { getTeamPalette } from '../../../theme/teamPalette.js';
import { formatCount, formatPlayerDetails, joinDetails } from '../../shared/format.js';
import { formatGap } from '../../shared/formatBalance.js';
import { PagedList } from '../../shared/PagedList.js';
import { describeGoalkeeperLoss } from '../teamsMessages.js';

const SWAP_PAGE_SIZE = 12;

const renderTeamShirt = (team) => <Shirt kit={getTeamPalette(team.color).kit} size={28} />;
const listOtherTeams = (setup, team) => setup.teams.filter((otherTeam) => otherTeam !== team);

/** onEdit is undefined for a player who has left the roster. */
export function MainMenu({ setup, player, team, onLock, onUnlock, onRemove, onEdit, onOpenMenu }) {
  const isLocked = team.lockedIds.includes(player.id);
  const previewEdit = createEditPreview(setup);
  const previewLock = (otherTeam) =>
    previewEdit(player, otherTeam, findLockPartner(setup, player.id, otherTeam.index));
  return (
    <>
      <MenuRow
        isFirst
        icon={isLocked ? LockOpenIcon : LockIcon}
        title={isLocked ? 'Unlock' : `Lock to ${team.name}`}
        description={isLocked ? 'Can change teams when you shuffle' : 'Stays here when you shuffle'}
        onPress={isLocked ? onUnlock : () => onLock(team)}
      />
      {listOtherTeams(setup, team).map((otherTeam) => (
        <MenuRow
          key={otherTeam.index}
          icon={LockIcon}
          title={`Lock to ${otherTeam.name}`}
          description="Moves over and stays there"
          warning={describeGoalkeeperLoss(previewLock(otherTeam).teamLosingGoalkeeper)}
          onPress={() => onLock(otherTeam)}
        />
      ))}
      <MenuRow
        icon={ArrowRightIcon}
        title="Move to team…"
        trailing={<Chevron />}
        onPress={() => onOpenMenu('move')}
      />
      <MenuRow
        icon={ArrowLeftRightIcon}
        title="Swap with…"
        description="See the new gap before you choose"
        trailing={<Chevron />}
        onPress={() => onOpenMenu('swap')}
      />
      {onEdit && (
        <MenuRow
          icon={PencilIcon}
          title="Edit player"
          description="Name, rating and role"
          onPress={onEdit}
        />
      )}
      <MenuRow
        icon={UserMinusIcon}
        title="Remove from this match"
        variant="destructive"
        onPress={onRemove}
      />
    </>
  );
}

export function MoveMenu({ setup, player, team, onMove }) {
  const previewEdit = createEditPreview(setup);
  return listOtherTeams(setup, team).map((otherTeam, index) => (
    <MenuRow
      key={otherTeam.index}
      isFirst={index === 0}
      leading={renderTeamShirt(otherTeam)}
      title={`Move to ${otherTeam.name}`}
      description={`${formatCount(otherTeam.playerIds.length, 'player')} · strength ${otherTeam.strength}`}
      warning={describeGoalkeeperLoss(previewEdit(player, otherTeam).teamLosingGoalkeeper)}
      onPress={() => onMove(otherTeam)}
    />
  ));
}

export function SwapMenu({ setup, player, showsRatings, onSwap }) {
  const options = listSwapOptions(setup, player.id);
  if (options.length === 0) {
    return (
      <Notice
        tone="info"
        message="Everyone on the other teams is locked. Unlock a player to swap."
      />
    );
  }

  function renderOption({ partner, team, gap, teamLosingGoalkeeper }, index) {
    const gapText = formatGap(gap);
    const isGoodChoice = !teamLosingGoalkeeper && Number(gapText) <= Number(formatGap(setup.gap));
    return (
      <MenuRow
        key={partner.id}
        isFirst={index === 0}
        leading={renderTeamShirt(team)}
        title={partner.name}
        accessibleLabel={`Swap with ${partner.name}, gap ${gapText}`}
        description={joinDetails(team.name, formatPlayerDetails(partner, showsRatings))}
        warning={describeGoalkeeperLoss(teamLosingGoalkeeper)}
        trailing={
          <LabelledFigure
            label="Gap"
            value={gapText}
            color={isGoodChoice ? colors.success : colors.text}
          />
        }
        onPress={() => onSwap(partner)}
      />
    );
  }
  return <PagedList items={options} pageSize={SWAP_PAGE_SIZE} renderItem={renderOption} />;
}
