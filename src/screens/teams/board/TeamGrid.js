import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card.js';
import { FadeInView } from '../../../components/FadeInView.js';
import { Column } from '../../../components/Stack.js';
import { spacing } from '../../../theme/layout.js';
import { TeamHeader } from './TeamHeader.js';
import { TeamList } from './TeamList.js';
import { TeamPitch } from './TeamPitch.js';

/** About the most characters that fit on one line of a tall header. */
const MAX_ONE_LINE_NAME_LENGTH = 14;

/** Returns a key that changes with the team's players, which replays the fade after a shuffle. */
function createMemberKey({ goalkeeper, fieldPlayers }) {
  return [goalkeeper, ...fieldPlayers]
    .map((player) => player?.id)
    .sort()
    .join();
}

function splitIntoRows(lineups, columnCount) {
  return Array.from({ length: Math.ceil(lineups.length / columnCount) }, (_, rowIndex) =>
    lineups.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}

/** The team cards, for the screen and the image alike. The image passes no press handlers. */
export function TeamGrid({ lineups, view, columnCount, showsRatings, onTeamPress, onPlayerPress }) {
  const Body = view === 'pitch' ? TeamPitch : TeamList;
  const showsSize = lineups.some((lineup) => lineup.isSmallerTeam);
  // Two stacked halves, the lower one flipped, read as one pitch.
  const isFlipped = (rowIndex) => lineups.length % 2 === 0 && rowIndex % 2 === 1;

  return (
    <Column gap="sm">
      {splitIntoRows(lineups, columnCount).map((rowLineups, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {rowLineups.map((lineup) => (
            <Card key={lineup.index} padding="none" fills>
              <TeamHeader
                lineup={lineup}
                isTall={view === 'list' && rowLineups.length > 1}
                showsSize={showsSize}
                hasLongName={rowLineups.some(({ name }) => name.length > MAX_ONE_LINE_NAME_LENGTH)}
                onPress={onTeamPress}
              />
              <FadeInView replayKey={createMemberKey(lineup)} style={styles.body}>
                <Body
                  lineup={lineup}
                  isFlipped={isFlipped(rowIndex)}
                  showsRatings={showsRatings}
                  onPlayerPress={onPlayerPress}
                />
              </FadeInView>
            </Card>
          ))}
        </View>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  body: { flexGrow: 1 },
});
