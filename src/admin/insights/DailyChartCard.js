import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Card from '../../components/Card';
import Text from '../../components/Text';
import { radii, spacing } from '../../constants/theme';
import { formatDate } from '../../utils/format';
import { SERIES } from './chartConfig';
import DailyPlot from './DailyPlot';
import { sumCounts } from './figures';

// A longer period leaves less than 3 points for each bar on a narrow phone.
const MAX_BAR_DAY_COUNT = 31;

function summarizeDays(t, days) {
  const peakDay = days.reduce((peak, day) => (day.reportedCount > peak.reportedCount ? day : peak));
  return t('admin:insights.chartSummary', {
    dayCount: days.length,
    reportedCount: sumCounts(days, 'reportedCount'),
    resolvedCount: sumCounts(days, 'resolvedCount'),
    peakDate: formatDate(peakDay.date),
    peakCount: peakDay.reportedCount,
  });
}

/** Reported against resolved per day. Touching a day puts its date and counts in the heading. */
export default function DailyChartCard({ days }) {
  const { t } = useTranslation();
  const [selectedIndex, setSelectedIndex] = useState(null);
  const selectedDay = days[selectedIndex];
  const isAveraged = days.length > MAX_BAR_DAY_COUNT;

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Text variant="cardTitle" role="heading" style={styles.title}>
          {selectedDay ? formatDate(selectedDay.date) : t('admin:insights.eachDay')}
        </Text>
        <View style={styles.legend}>
          {SERIES.map(({ name, countName, color }) => (
            <View key={name} style={styles.legendEntry}>
              <View style={[styles.dot, { backgroundColor: color }]} />
              <Text variant="meta">
                {t(`admin:insights.${name}`)}
                {selectedDay && <Text variant="chip"> {selectedDay[countName]}</Text>}
              </Text>
            </View>
          ))}
        </View>
      </View>
      <DailyPlot
        days={days}
        isAveraged={isAveraged}
        summary={summarizeDays(t, days)}
        selectedIndex={selectedIndex}
        onSelectIndex={setSelectedIndex}
      />
      {isAveraged && (
        <Text variant="meta" style={styles.caption}>
          {t('admin:insights.averageCaption')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 13 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  title: { flexGrow: 1 },
  legend: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 10 },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
  caption: { marginTop: spacing.sm },
});
