import { themeColors } from './colors';

const MIN_CONTRAST_RATIO = 4.5;

/** Relative luminance of a `#RRGGBB` colour, as WCAG 2 defines it. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hexDigits) => {
    const channel = parseInt(hexDigits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const colorPairs = [
  ...['textPrimary', 'textSecondary', 'treasured', 'error'].flatMap((text) =>
    ['background', 'surface', 'surfaceMuted', 'sheet'].map((background) => [text, background]),
  ),
  ['onPrimary', 'primary'],
  ['textPrimary', 'highlight'],
];

describe.each(Object.entries(themeColors))('%s theme', (_themeName, colors) => {
  it.each(colorPairs)('gives %s on %s a contrast of 4.5:1', (text, background) => {
    expect(getContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(
      MIN_CONTRAST_RATIO,
    );
  });
});
