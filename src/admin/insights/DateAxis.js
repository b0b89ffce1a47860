import { daysInWeek } from 'date-fns/constants';
import { StyleSheet, View } from 'react-native';

import Text from '../../components/Text';
import { formatDate, formatWeekday } from '../../utils/format';

/** Labels each day of a week, or the first, middle and last days of a longer period. */
export default function DateAxis({ days, style }) {
  const isWeek = days.length <= daysInWeek;
  const labelledDays = isWeek ? days : [days[0], days[Math.floor(days.length / 2)], days.at(-1)];

  return (
    <View style={[styles.axis, style]}>
      {labelledDays.map(({ date }) => (
        <Text
          key={date}
          variant="meta"
          maxFontSizeMultiplier={1.2}
          style={isWeek && styles.weekday}
        >
          {isWeek ? formatWeekday(date) : formatDate(date)}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', justifyContent: 'space-between', marginTop: 3 },
  weekday: { flex: 1, textAlign: 'center' },
});
