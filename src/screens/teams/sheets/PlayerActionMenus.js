import { AppText, Caption } from '../../../components/AppText.js';
import {
  ArrowLeftRightIcon,
  ArrowRightIcon,
  LockIcon,
  LockOpenIcon,
  UserMinusIcon,
} from '../../../components/icons.js';
import { Chevron, MenuRow } from '../../../components/MenuRow.js';
import { Notice } from '../../../components/Notice.js';
import { Shirt } from '../../../components/Shirt.js';
import { listSwapOptions } from '../../../features/setups/movePlayers.js';
import { colors } from '../../../theme/colors.js';
import { getTeamPalette } from '../../../theme/teamPalette.js';
import { formatCount, formatDecimal, formatRoleAndRating } from '../../shared/format.js';

const renderTeamShirt = (team) => <Shirt kit={getTeamPalette(team.color).kit} size={28} />;

export function MainMenu({ team, otherTeams, isLocked, edits, onOpenMenu }) {
  return (
    <>
      <MenuRow
        isFirst
        icon={isLocked ? LockOpenIcon : LockIcon}
        title={isLocked ? 'Unlock' : `Lock to ${team.name}`}
        description={isLocked ? 'Can change teams when you shuffle' : 'Stays here when you shuffle'}
        onPress={isLocked ? edits.unlock : () => edits.lockTo(team)}
      />
      {otherTeams.map((otherTeam) => (
        <MenuRow
          key={otherTeam.index}
          icon={LockIcon}
          title={`Lock to ${otherTeam.name}`}
          description="Moves over and stays there"
          onPress={() => edits.lockTo(otherTeam)}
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
      <MenuRow
        icon={UserMinusIcon}
        title="Remove from this match"
        variant="destructive"
        onPress={edits.remove}
      />
    </>
  );
}

export function MoveMenu({ otherTeams, edits }) {
  return otherTeams.map((team, index) => (
    <MenuRow
      key={team.index}
      isFirst={index === 0}
      leading={renderTeamShirt(team)}
      title={`Move to ${team.name}`}
      description={`${formatCount(team.playerIds.length, 'player')} · strength ${team.strength}`}
      onPress={() => edits.moveTo(team)}
    />
  ));
}

/** `gap` is green when it is no larger than the gap now. */
function ResultingGap({ gap, currentGap }) {
  const isNoWorse = Number(formatDecimal(gap)) <= Number(formatDecimal(currentGap));
  return (
    <Caption>
      Gap{' '}
      <AppText variant="figure" color={isNoWorse ? colors.success : colors.text}>
        {formatDecimal(gap)}
      </AppText>
    </Caption>
  );
}

export function SwapMenu({ setup, player, edits }) {
  const options = listSwapOptions(setup, player.id);
  if (options.length === 0) {
    return (
      <Notice
        tone="info"
        message="Everyone on the other teams is locked. Unlock a player to swap."
      />
    );
  }

  return options.map(({ partner, team, gap }, index) => (
    <MenuRow
      key={partner.id}
      isFirst={index === 0}
      leading={renderTeamShirt(team)}
      title={partner.name}
      accessibleLabel={`Swap with ${partner.name}, gap ${formatDecimal(gap)}`}
      description={`${team.name} · ${formatRoleAndRating(partner)}`}
      trailing={<ResultingGap gap={gap} currentGap={setup.gap} />}
      onPress={() => edits.swapWith(partner)}
    />
  ));
}
