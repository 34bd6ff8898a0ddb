export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16 };

export const radii = { input: 12, row: 14, card: 16, sheet: 24, pill: 999 };

export const sizes = { touchTarget: 44, input: 48, button: 54 };

/** In milliseconds. */
export const durations = { short: 150, medium: 220, long: 350 };
