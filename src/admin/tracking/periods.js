import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';

import { formatDate } from '../../utils/format';

// A period is either `{dayCount}`, the last days including today, or `{from, to}` in ISO dates.
export const PRESET_DAY_COUNTS = [1, 7, 30, 90];

/** Returns the calendar day of `date` in the device's time zone. */
export function toIsoDate(date) {
  return formatISO(date, { representation: 'date' });
}

export function resolvePeriod(period, today) {
  if (!period?.dayCount) {
    return period;
  }
  return { from: toIsoDate(subDays(parseISO(today), period.dayCount - 1)), to: today };
}

function formatDateWithYear(isoDate, today) {
  const year = isoDate.slice(0, 4);
  return today.startsWith(year) ? formatDate(isoDate) : `${formatDate(isoDate)} ${year}`;
}

export function formatPeriod(t, { dayCount, from, to }, today) {
  if (dayCount) {
    return dayCount === 1 ? t('common:time.today') : t('admin:filters.lastDays', { dayCount });
  }
  const dates = from === to ? [from] : [from, to];
  return dates.map((date) => formatDateWithYear(date, today)).join(' – ');
}
