import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card.js';
import { TouchTarget } from '../../../components/TouchTarget.js';
import { getTeamPalette } from '../../../theme/teamPalette.js';
import { calculateGrid, CardGrid } from '../../shared/CardGrid.js';
import { describeTeam, TeamBand, useBandLayout } from '../../shared/TeamBand.js';
import { TeamList } from './TeamList.js';
import { calculateShirtSize, TeamPitch } from './TeamPitch.js';

const CARD_BORDER_WIDTH = 1;

function CardBand({ lineup, layout, onPress }) {
  const band = <TeamBand team={lineup} layout={layout} style={styles.band} />;
  if (!onPress) return band;
  return (
    <TouchTarget
      aria-label={describeTeam(lineup)}
      accessibilityHint="Changes the name and color"
      onPress={() => onPress(lineup.index)}
    >
      {band}
    </TouchTarget>
  );
}

/**
 * The team cards across `width`, for the screen and the image alike. The image passes no press
 * handlers. pitchHeight is the height that one team's pitch should stay within.
 */
export function TeamGrid({
  lineups,
  view,
  width,
  isStacked,
  pitchHeight,
  showsRatings,
  highlightedIds,
  onTeamPress,
  onPlayerPress,
}) {
  const { columnCount, cardWidth } = calculateGrid(lineups.length, width, isStacked);
  const innerWidth = cardWidth - 2 * CARD_BORDER_WIDTH;
  const isEditable = Boolean(onTeamPress);
  const bandLayout = useBandLayout(lineups, {
    width: innerWidth,
    isSideBySide: columnCount > 1,
    isEditable,
    showsGoalkeeperCount: isEditable,
  });
  const bodyProps = { width: innerWidth, showsRatings, highlightedIds, onPlayerPress };
  const shirtSize = view === 'pitch' && calculateShirtSize(lineups, innerWidth, pitchHeight);
  // Two stacked halves, the lower one flipped, read as one pitch.
  const isFlipped = ({ index }) =>
    lineups.length % 2 === 0 && Math.floor(index / columnCount) % 2 === 1;

  const cards = lineups.map((lineup) => (
    <Card
      key={lineup.index}
      padding="none"
      fills
      style={{ borderColor: getTeamPalette(lineup.color).outline }}
    >
      <CardBand lineup={lineup} layout={bandLayout} onPress={onTeamPress} />
      {view === 'pitch' ? (
        <TeamPitch
          lineup={lineup}
          shirtSize={shirtSize}
          isFlipped={isFlipped(lineup)}
          {...bodyProps}
        />
      ) : (
        <TeamList lineup={lineup} {...bodyProps} />
      )}
    </Card>
  ));
  return <CardGrid cards={cards} columnCount={columnCount} />;
}

const styles = StyleSheet.create({
  band: { borderBottomWidth: CARD_BORDER_WIDTH },
});
