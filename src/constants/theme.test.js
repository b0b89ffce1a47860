import { categoryAppearance, colors, statusAppearance, tones } from './theme';

const MIN_CONTRAST_RATIO = 4.5;

// The formulas are those of WCAG 2.
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio({ fill, text }) {
  const luminances = [fill, text].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

// The contrast of the translucent `overlay` tone depends on the photo beneath it.
const { overlay, ...opaqueTones } = tones;

test.each(
  Object.entries({
    ...opaqueTones,
    ...statusAppearance,
    ...categoryAppearance,
    metaOnPage: { fill: colors.page, text: colors.meta },
  }),
)('%s has enough contrast for text', (name, tone) => {
  expect(calculateContrastRatio(tone)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
});
