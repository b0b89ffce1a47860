import { colors, statusAppearance, typography } from '../../constants/theme';

export const PLOT_HEIGHT = 94;
/** Room above the plot for the highest axis label. */
export const PLOT_TOP_OFFSET = 12;

export const SERIES = [
  { name: 'reported', countName: 'reportedCount', color: colors.primary },
  { name: 'resolved', countName: 'resolvedCount', color: statusAppearance.resolved.stripe },
];

const SECTION_COUNT = 2;

/** Returns the props that the bar and line charts share. An `axisWidth` of 0 hides the axis. */
export function createChartProps({ values, plotWidth, axisWidth }) {
  const stepValue = Math.max(Math.ceil(Math.max(...values) / SECTION_COUNT), 1);

  return {
    width: plotWidth,
    height: PLOT_HEIGHT,
    maxValue: stepValue * SECTION_COUNT,
    noOfSections: SECTION_COUNT,
    showFractionalValues: false,
    disableScroll: true,
    endSpacing: 0,
    hideAxesAndRules: axisWidth === 0,
    rulesType: 'solid',
    rulesColor: colors.fill,
    xAxisColor: colors.border,
    xAxisLabelsHeight: 0,
    yAxisThickness: 0,
    yAxisExtraHeight: PLOT_TOP_OFFSET,
    yAxisLabelWidth: axisWidth,
    yAxisTextStyle: { ...typography.meta, fontSize: 11 },
  };
}
