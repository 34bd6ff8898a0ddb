import Color from 'color';
import { colors } from './colors.js';

const MIN_EDGE_CONTRAST = 2;
const MIN_KIT_DISTANCE = 140;
const OUTLINE_WEIGHT = 0.65;

const paletteByColor = new Map();

function calculateDistance(first, second) {
  const secondChannels = second.rgb().array();
  const differences = first
    .rgb()
    .array()
    .map((channel, index) => channel - secondChannels[index]);
  return Math.hypot(...differences);
}

/** One of black and white has a contrast of at least 4.5 on any color. */
function createKit(fill) {
  const color = Color(fill);
  const prefersWhite = color.contrast(Color(colors.text)) >= color.contrast(Color(colors.black));
  const isHardToSee = color.contrast(Color(colors.pitch)) < MIN_EDGE_CONTRAST;
  return {
    fill,
    text: prefersWhite ? colors.text : colors.black,
    shade: (color.isDark() ? color.mix(Color(colors.text), 0.14) : color.darken(0.14)).hex(),
    edge: isHardToSee ? colors.textSecondary : fill,
  };
}

/**
 * Returns the colors to draw a team with, which stay visible and readable for any teamColor:
 * `kit` and `goalkeeperKit` as { fill, text, shade, edge }, and the `outline` of its card.
 */
export function getTeamPalette(teamColor) {
  if (!paletteByColor.has(teamColor)) {
    const color = Color(teamColor);
    const resemblesAmber = calculateDistance(color, Color(colors.warning)) < MIN_KIT_DISTANCE;
    const kit = createKit(teamColor);
    const isHardToSee = color.contrast(Color(colors.screen)) < MIN_EDGE_CONTRAST;
    paletteByColor.set(teamColor, {
      kit,
      goalkeeperKit: createKit(resemblesAmber ? colors.accent : colors.warning),
      outline: isHardToSee ? colors.control : Color(colors.card).mix(color, OUTLINE_WEIGHT).hex(),
    });
  }
  return paletteByColor.get(teamColor);
}
