import { Caption, Overline } from '../../components/AppText.js';
import { Avatar } from '../../components/Avatar.js';
import { MenuRow } from '../../components/MenuRow.js';
import { Column } from '../../components/Stack.js';
import { selectShowsRatings } from '../../store/selectors.js';
import { useAppState } from '../../store/StoreContext.js';
import { colors } from '../../theme/colors.js';
import { formatInteger, formatPlayerDetails } from './format.js';

const MAX_LISTED_COUNT = 15;

/** Roster players to pick from, below a search field. `verb` starts each accessible label. */
export function PlayerChoiceList({ players, verb, icon: Icon, onSelect }) {
  const showsRatings = useAppState(selectShowsRatings);
  const unlistedCount = players.length - MAX_LISTED_COUNT;
  if (players.length === 0) return null;

  return (
    <Column>
      <Overline>From your roster</Overline>
      {players.slice(0, MAX_LISTED_COUNT).map((player, index) => (
        <MenuRow
          key={player.id}
          isFirst={index === 0}
          leading={<Avatar name={player.name} />}
          title={player.name}
          accessibleLabel={`${verb} ${player.name}`}
          description={formatPlayerDetails(player, showsRatings)}
          trailing={<Icon color={colors.accent} size={20} />}
          onPress={() => onSelect(player)}
        />
      ))}
      {unlistedCount > 0 && (
        <Caption isCentered>Type a name to search {formatInteger(unlistedCount)} more.</Caption>
      )}
    </Column>
  );
}
