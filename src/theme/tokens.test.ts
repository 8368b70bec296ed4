import { darkTheme, lightTheme } from './tokens';

const MIN_CONTRAST = 4.5;
const TEXT_ON_SURFACE = [
  ...['background', 'card', 'track', 'primaryTint'].flatMap((surface) =>
    ['text', 'textSecondary', 'primaryText'].map((text) => [text, surface]),
  ),
  ['onAccent', 'accent'],
  ['onAccent', 'successFill'],
  ['onAccent', 'dangerFill'],
  ['onInverseAction', 'inverse'],
  ['success', 'successTint'],
  ['warning', 'warningTint'],
  ['danger', 'dangerTint'],
  ['danger', 'background'],
];

/** The relative luminance of WCAG 2. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexChannel) => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_, { colors }) => {
  it.each(TEXT_ON_SURFACE)('keeps %s readable on %s', (text, surface) => {
    const luminances = [colors[text], colors[surface]].map(getLuminance);
    const contrast = (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);

    expect(contrast).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});
