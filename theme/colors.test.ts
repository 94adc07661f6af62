import {DARK_COLORS, FIXED_COLORS, LIGHT_COLORS} from './colors';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

/** The WCAG 2 relative luminance of a #RRGGBB colour. */
function computeLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(color.slice(index, index + 2), 16) / 255)
    .map(channel => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrastRatio(foreground, background) {
  const luminances = [computeLuminance(foreground), computeLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s theme', (_name, colors) => {
  describe.each(['background', 'card'])('on %s', surface => {
    test.each(['text', 'secondaryText', 'placeholderText', 'primary', 'error'])('%s has a contrast of 4.5:1', name => {
      expect(computeContrastRatio(colors[name], colors[surface])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });

    test('a control outline has a contrast of 3:1', () => {
      expect(computeContrastRatio(colors.control, colors[surface])).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST);
    });
  });

  test.each(['primary', 'primaryPressed'])('a button label on %s has a contrast of 4.5:1', name => {
    expect(computeContrastRatio(colors.onPrimary, colors[name])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  const colorPairs = Object.entries({...colors.tone, ...colors.hailRisk, ...colors.severity});
  test.each(colorPairs)('the %s pair has a contrast of 4.5:1', (_pairName, {foreground, background}) => {
    expect(computeContrastRatio(foreground, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

test.each(['onNavy', 'secondaryOnNavy'])('%s has a contrast of 4.5:1 on navy', name => {
  expect(computeContrastRatio(FIXED_COLORS[name], FIXED_COLORS.navy)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
