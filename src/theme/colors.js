import Color from 'color';

export const colors = {
  screen: '#0A0F1E',
  screenTop: '#0D1F3C',
  card: '#0D1526',
  sheet: '#0E1A2E',
  input: '#0A1120',
  tabBar: '#0E1528',
  raised: '#1B2A48',
  highlight: '#0C2C40',
  disabled: '#182238',
  backdrop: 'rgba(2, 5, 12, 0.72)',

  cardBorder: 'rgba(0, 212, 255, 0.15)',
  inputBorder: '#2A3956',
  divider: '#1A263E',
  control: '#66779A',

  text: '#FFFFFF',
  textSecondary: '#9AA8BF',
  onAccent: '#04101F',
  black: '#000000',

  accent: '#00D4FF',
  accentEnd: '#3D8BFF',
  success: '#00FF88',
  warning: '#FFB800',
  danger: '#FF6B6B',

  pitch: '#0E3B34',
  pitchStripe: '#0C342F',
  pitchLine: '#35655C',
  pitchLabel: '#07181F',
};

export const COLOR_BY_BALANCE_LABEL = {
  Balanced: colors.success,
  Close: colors.warning,
  Uneven: colors.danger,
  'Uneven sides': colors.danger,
};

const translucentColorByKey = new Map();

/** Returns `color` at the given opacity. Results are cached, because list rows call this. */
export function applyAlpha(color, alpha) {
  const key = `${color} ${alpha}`;
  if (!translucentColorByKey.has(key)) {
    translucentColorByKey.set(key, Color(color).alpha(alpha).string());
  }
  return translucentColorByKey.get(key);
}

/** Returns the fill and border of a surface tinted with `color`. */
export function createTintStyle(color) {
  return {
    backgroundColor: applyAlpha(color, 0.1),
    borderColor: applyAlpha(color, 0.35),
    borderWidth: 1,
  };
}
