import { memo } from 'react';
import { BarChart } from 'react-native-gifted-charts';

import { colors } from '../../constants/theme';
import { createChartProps, SERIES } from './chartConfig';

const MAX_BAR_WIDTH = 13;

function DailyBars({ days, plotWidth, axisWidth }) {
  const dayWidth = plotWidth / days.length;
  const barWidth = Math.min(dayWidth * 0.36, MAX_BAR_WIDTH);
  const barGap = barWidth / 5;
  const dayGap = dayWidth - 2 * barWidth - barGap;

  const bars = days.flatMap((day) =>
    SERIES.map(({ countName, color }, index) => ({
      value: day[countName],
      frontColor: day[countName] > 0 ? color : colors.border,
      spacing: index === 0 ? barGap : dayGap,
    })),
  );

  return (
    <BarChart
      {...createChartProps({ values: bars.map(({ value }) => value), plotWidth, axisWidth })}
      disablePress
      data={bars}
      minHeight={2}
      barWidth={barWidth}
      barBorderRadius={barWidth / 3}
      // Widening the axis by half a gap centres each pair of bars above its date.
      yAxisLabelWidth={axisWidth + dayGap / 2}
      initialSpacing={0}
    />
  );
}

export default memo(DailyBars);
