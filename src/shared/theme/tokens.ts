export const spacing = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 20, xl: 24, xxl: 40, page: 20 };

export const radii = { keepsake: 3, thumbnail: 10, control: 14, tile: 14, sheet: 24, pill: 999 };

export const sizes = { touchTarget: 44, field: 48, button: 52, row: 52, readableWidth: 640 };

/** Values for the `boxShadow` style. */
export const shadows = {
  keepsake: '0 1px 2px rgba(40, 30, 15, 0.18), 0 4px 10px rgba(40, 30, 15, 0.14)',
  floating: '0 6px 16px rgba(18, 23, 30, 0.24)',
};

export const durationsMs = { short: 160, medium: 260 };

/** `maxFontSizeMultiplier` for text in bars, whose controls must all stay on one row. */
export const MAX_BAR_FONT_SCALE = 1.3;
