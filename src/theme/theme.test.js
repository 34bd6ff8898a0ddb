import Color from 'color';
import fc from 'fast-check';
import { colors } from './colors.js';
import { getTeamPalette } from './teamPalette.js';

const MIN_TEXT_CONTRAST = 4.5;
const TINT_WEIGHT = 0.1;

const getContrast = (first, second) => Color(first).contrast(Color(second));

function checkAnyTeamColor(checkPalette) {
  const colorArbitrary = fc.nat(0xffffff).map((value) => Color(value).hex());
  fc.assert(
    fc.property(colorArbitrary, (color) => checkPalette(getTeamPalette(color))),
    { numRuns: 500, examples: [['#000000'], ['#FFFFFF'], [colors.warning], [colors.pitch]] },
  );
}

describe.each([
  'screen',
  'screenTop',
  'card',
  'sheet',
  'input',
  'tabBar',
  'raised',
  'highlight',
  'disabled',
])('on %s', (surface) => {
  test.each(['text', 'textSecondary', 'accent', 'success', 'warning', 'danger'])(
    '%s is readable',
    (name) => {
      expect(getContrast(colors[name], colors[surface])).toBeGreaterThan(MIN_TEXT_CONTRAST);
    },
  );
});

test.each(['textSecondary', 'accent', 'success', 'warning', 'danger'])(
  '%s is readable on its own tint',
  (name) => {
    const tint = Color(colors.sheet).mix(Color(colors[name]), TINT_WEIGHT);

    expect(getContrast(colors[name], tint)).toBeGreaterThan(MIN_TEXT_CONTRAST);
  },
);

test.each(['accent', 'accentEnd'])('the primary label is readable on %s', (name) => {
  expect(getContrast(colors.onAccent, colors[name])).toBeGreaterThan(MIN_TEXT_CONTRAST);
});

describe('for any team color', () => {
  test('text on the shirt is readable', () => {
    checkAnyTeamColor(({ kit }) => {
      expect(getContrast(kit.text, kit.fill)).toBeGreaterThan(MIN_TEXT_CONTRAST);
    });
  });

  test('the band or its outline stands out from the screen', () => {
    checkAnyTeamColor(({ kit, outline }) => {
      const contrasts = [kit.fill, outline].map((color) => getContrast(color, colors.screen));
      expect(Math.max(...contrasts)).toBeGreaterThanOrEqual(2);
    });
  });

  test('the shirt’s edge stands out from the pitch', () => {
    checkAnyTeamColor(({ kit }) => {
      expect(getContrast(kit.edge, colors.pitch)).toBeGreaterThanOrEqual(2);
    });
  });

  test('the goalkeeper’s shirt is another color', () => {
    checkAnyTeamColor(({ kit, goalkeeperKit }) => {
      expect(goalkeeperKit.fill).not.toBe(kit.fill);
    });
  });
});
