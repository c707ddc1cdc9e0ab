import { COLORS } from './colors';

const TEXT_ON_BACKGROUND = [
  ...['background', 'surface', 'surfaceInset', 'brandTint'].flatMap((background) =>
    ['foreground', 'foregroundMuted', 'brandText'].map((text) => [text, background]),
  ),
  ['danger', 'background'],
  ['danger', 'surface'],
  ['caution', 'surface'],
  ['positive', 'surface'],
  ['dangerText', 'dangerTint'],
  ['onFill', 'brandFill'],
  ['onFill', 'dangerFill'],
];

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each(Object.entries(COLORS))('%s theme', (_name, colors) => {
  test.each(TEXT_ON_BACKGROUND)('%s on %s has a contrast of at least 4.5', (text, background) => {
    const luminances = [getLuminance(colors[text]), getLuminance(colors[background])];

    expect(
      (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05),
    ).toBeGreaterThanOrEqual(4.5);
  });
});
