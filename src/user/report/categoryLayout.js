import { sizes, spacing } from '../../constants/theme';

export const OPTION_GAP = 10;

// An upper estimate for the labels' typeface at font scale 1.
const CHARACTER_WIDTH = 8.2;
// An option's borders and horizontal padding.
const OPTION_INSETS = 22;

/** Chooses the densest layout of the category options in which no word of `labels` breaks. */
export function chooseCategoryLayout(labels, { width, fontScale }) {
  const wordLengths = labels.flatMap((label) => label.split(' ')).map((word) => word.length);
  const stackedWidth = Math.max(...wordLengths) * CHARACTER_WIDTH * fontScale + OPTION_INSETS;
  const inlineWidth = stackedWidth + sizes.tile + OPTION_GAP;

  const fullWidth = width - 2 * spacing.gutter;
  const halfWidth = (fullWidth - OPTION_GAP) / 2;
  const isSingleColumn = stackedWidth > halfWidth;
  return { isSingleColumn, isStacked: inlineWidth > (isSingleColumn ? fullWidth : halfWidth) };
}
