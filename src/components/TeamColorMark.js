import { StyleSheet, View } from 'react-native';
import { radii } from '../theme/layout.js';
import { getTeamPalette } from '../theme/teamPalette.js';

/** Returns a fill in the team's color, with a light edge when the color is close to the screen's. */
export function createTeamFillStyle(teamColor) {
  const { fill, edge } = getTeamPalette(teamColor).kit;
  return { backgroundColor: fill, borderColor: edge, borderWidth: 1 };
}

export function TeamColorMark({ color }) {
  return <View style={[styles.dot, createTeamFillStyle(color)]} />;
}

const styles = StyleSheet.create({
  dot: { width: 12, height: 12, borderRadius: radii.pill },
});
