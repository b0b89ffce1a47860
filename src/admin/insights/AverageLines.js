import { daysInWeek } from 'date-fns/constants';
import { memo } from 'react';
import { LineChart } from 'react-native-gifted-charts';

import { createChartProps, SERIES } from './chartConfig';
import { calculateMovingAverage } from './figures';

function AverageLines({ days, plotWidth, axisWidth }) {
  const dayWidth = plotWidth / days.length;
  const dataSet = SERIES.map(({ countName, color }) => ({
    color,
    data: calculateMovingAverage(days, countName, daysInWeek).map((value) => ({ value })),
  }));
  const values = dataSet.flatMap(({ data }) => data.map(({ value }) => value));

  return (
    <LineChart
      {...createChartProps({ values, plotWidth, axisWidth })}
      hideDataPoints
      dataSet={dataSet}
      thickness={2}
      spacing={dayWidth}
      initialSpacing={dayWidth / 2}
    />
  );
}

export default memo(AverageLines);
