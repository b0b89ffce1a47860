import { parseISO } from 'date-fns/parseISO';
import { subWeeks } from 'date-fns/subWeeks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { Calendar, en, es, hi, registerTranslation } from 'react-native-paper-dates';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import ActionBar from '../../components/ActionBar';
import BackHeader from '../../components/BackHeader';
import Button from '../../components/Button';
import { paperTheme } from '../../constants/libraryThemes';
import { colors } from '../../constants/theme';
import { formatPeriod, toIsoDate } from './periods';

registerTranslation('en', en);
registerTranslation('es', es);
registerTranslation('hi', hi);

// By default day numbers are 12 points, and the translucent month names lack contrast.
const calendarTheme = {
  ...paperTheme,
  fonts: { ...paperTheme.fonts, bodySmall: paperTheme.fonts.bodyMedium },
  colors: { ...paperTheme.colors, onSurfaceVariant: colors.text },
};

/** Picks a `{from, to}` range of ISO dates that ends no later than `today`. */
export default function DateRangeModal({ initialRange, today, onApply, onCancel }) {
  const { t, i18n } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const [{ startDate, endDate }, setDates] = useState({
    startDate: initialRange && parseISO(initialRange.from),
    endDate: initialRange && parseISO(initialRange.to),
  });
  const range = startDate && { from: toIsoDate(startDate), to: toIsoDate(endDate ?? startDate) };
  const title = t('admin:filters.customRange');

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onCancel}
    >
      <View style={[styles.page, { paddingTop: insets.top }]}>
        <BackHeader
          title={title}
          subtitle={range ? formatPeriod(t, range, today) : t('admin:filters.rangeHint')}
          onBack={onCancel}
        />
        <ThemeProvider theme={calendarTheme}>
          <Calendar
            // The calendar measures itself only once.
            key={width}
            mode="range"
            locale={i18n.language}
            startWeekOnMonday
            // Without a start date the calendar opens at this month, so recent days are in view.
            date={subWeeks(parseISO(today), 2)}
            startDate={startDate}
            endDate={endDate}
            validRange={{ endDate: parseISO(today) }}
            onChange={setDates}
          />
        </ThemeProvider>
        <ActionBar>
          <Button label={t('common:apply')} disabled={!range} onPress={() => onApply(range)} />
        </ActionBar>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.card },
});
