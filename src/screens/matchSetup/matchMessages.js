import { calculateSizeRule } from '../../features/balancing/teamSizes.js';
import { MAX_MATCH_SIZE, MIN_TEAM_SIZE } from '../../features/limits.js';
import { formatCount } from '../shared/format.js';

const TEAM_SUBJECTS = [null, 'One team', 'Two teams', 'Three teams'];

function formatTeamClause(teamCount, verb) {
  return `${TEAM_SUBJECTS[teamCount]} ${verb}${teamCount === 1 ? 's' : ''}`;
}

/** Returns the team sizes, such as "8 + 7", or "4 × 7" when three or more are equal. */
export function formatSplit(playerCount, teamCount) {
  const { baseSize, largerTeamCount } = calculateSizeRule(playerCount, teamCount);
  if (teamCount > 2) {
    return largerTeamCount === 0 ? `${teamCount} × ${baseSize}` : `${baseSize}–${baseSize + 1}`;
  }
  return `${baseSize + largerTeamCount} + ${baseSize}`;
}

/** Returns why teams cannot be generated, or null when they can. */
export function describeSelectionError(playerCount, teamCount) {
  const missingCount = teamCount * MIN_TEAM_SIZE - playerCount;
  if (missingCount > 0) {
    return `Select ${formatCount(missingCount, 'more player')}. Each team needs at least ${MIN_TEAM_SIZE} players.`;
  }
  if (playerCount > MAX_MATCH_SIZE) {
    return `A match can have up to ${MAX_MATCH_SIZE} players. Deselect ${formatCount(playerCount - MAX_MATCH_SIZE, 'player')}.`;
  }
  return null;
}

/** Returns { tone, message } for each condition of the selection that the user should know of. */
export function listMatchNotices(playerCount, goalkeeperCount, teamCount) {
  const notices = [];
  const { largerTeamCount } = calculateSizeRule(playerCount, teamCount);
  if (largerTeamCount > 0) {
    const message = `${playerCount} players don’t split evenly. ${formatTeamClause(largerTeamCount, 'get')} an extra player.`;
    notices.push({ tone: 'warning', message });
  }

  const goalkeepers = formatCount(goalkeeperCount, 'goalkeeper');
  if (goalkeeperCount === 0) {
    const message = 'No goalkeepers selected. Teams are built from field players only.';
    notices.push({ tone: 'info', message });
  } else if (goalkeeperCount < teamCount) {
    const message = `Only ${goalkeepers} for ${teamCount} teams. ${formatTeamClause(teamCount - goalkeeperCount, 'play')} without.`;
    notices.push({ tone: 'warning', message });
  } else if (goalkeeperCount > teamCount) {
    const message = `${goalkeepers} for ${teamCount} teams. The strongest go in goal, and the rest count as field players.`;
    notices.push({ tone: 'info', message });
  }
  return notices;
}
