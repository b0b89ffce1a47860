import { daysInWeek } from 'date-fns/constants';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../constants/theme';
import AverageLines from './AverageLines';
import { PLOT_HEIGHT, PLOT_TOP_OFFSET } from './chartConfig';
import DailyBars from './DailyBars';
import DateAxis from './DateAxis';

const COUNT_AXIS_WIDTH = 26;

/** Plots `days`. A touch or drag calls `onSelectIndex`. A screen reader reads `summary`. */
export default function DailyPlot({ days, isAveraged, summary, selectedIndex, onSelectIndex }) {
  const [width, setWidth] = useState(0);
  const axisWidth = days.length > daysInWeek ? COUNT_AXIS_WIDTH : 0;
  const plotWidth = width - axisWidth;
  const dayWidth = plotWidth / days.length;
  const Chart = isAveraged ? AverageLines : DailyBars;

  function selectTouchedDay({ nativeEvent }) {
    const index = Math.floor((nativeEvent.locationX - axisWidth) / dayWidth);
    onSelectIndex(Math.min(Math.max(index, 0), days.length - 1));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={selectTouchedDay}
      onResponderMove={selectTouchedDay}
      onResponderTerminate={() => onSelectIndex(null)}
    >
      <View aria-hidden style={styles.drawing}>
        {selectedIndex !== null && (
          <View
            style={[
              styles.highlight,
              { left: axisWidth + selectedIndex * dayWidth, width: dayWidth },
            ]}
          />
        )}
        <View style={styles.chart}>
          {width > 0 && <Chart days={days} plotWidth={plotWidth} axisWidth={axisWidth} />}
        </View>
        <DateAxis days={days} style={{ marginLeft: axisWidth }} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // `locationX` is relative to the touched view, so no child may receive the touch.
  drawing: { pointerEvents: 'none' },
  chart: { height: PLOT_TOP_OFFSET + PLOT_HEIGHT },
  highlight: {
    position: 'absolute',
    top: PLOT_TOP_OFFSET / 2,
    height: PLOT_HEIGHT + PLOT_TOP_OFFSET,
    borderRadius: radii.chip,
    backgroundColor: colors.primaryTintStrong,
  },
});
