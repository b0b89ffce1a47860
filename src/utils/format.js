import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { hi } from 'date-fns/locale/hi';
import { parseISO } from 'date-fns/parseISO';

import i18n from '../locales';

const dateLocales = { en: enGB, es, hi };

// `parseISO` reads a date without a time as a local day; the Date constructor reads it as UTC.
function parseDate(date) {
  return typeof date === 'string' ? parseISO(date) : new Date(date);
}

function formatWithPattern(date, pattern) {
  return format(parseDate(date), pattern, { locale: dateLocales[i18n.language] });
}

export function formatTime(date) {
  return formatWithPattern(date, 'HH:mm');
}

export function formatDate(date) {
  return formatWithPattern(date, 'd MMM');
}

export function formatWeekday(date) {
  return formatWithPattern(date, 'EEE');
}

/** Returns the duration in its largest whole unit, and "1 min" for anything shorter. */
export function formatDuration(milliseconds) {
  if (milliseconds >= millisecondsInDay) {
    return i18n.t('common:time.days', { count: Math.floor(milliseconds / millisecondsInDay) });
  }
  if (milliseconds >= millisecondsInHour) {
    return i18n.t('common:time.hours', { count: Math.floor(milliseconds / millisecondsInHour) });
  }
  const minuteCount = Math.floor(milliseconds / millisecondsInMinute);
  return i18n.t('common:time.minutes', { count: Math.max(minuteCount, 1) });
}

/** Like `formatDuration`, but keeps the minutes of the second hour: "1 h" would hide half the time. */
export function formatRemainingTime(milliseconds) {
  const beyondHourMs = milliseconds - millisecondsInHour;
  const hasMinutes = beyondHourMs >= millisecondsInMinute && beyondHourMs < millisecondsInHour;
  const duration = formatDuration(milliseconds);
  return hasMinutes ? `${duration} ${formatDuration(beyondHourMs)}` : duration;
}

export function formatAge(date, now) {
  const milliseconds = now - parseDate(date);
  if (milliseconds < millisecondsInMinute) {
    return i18n.t('common:time.justNow');
  }
  return i18n.t('common:time.ago', { duration: formatDuration(milliseconds) });
}

/** Returns "Today", "Yesterday" or the date, with the year if it differs from that of `now`. */
export function formatDay(date, now) {
  switch (differenceInCalendarDays(now, parseDate(date))) {
    case 0:
      return i18n.t('common:time.today');
    case 1:
      return i18n.t('common:time.yesterday');
    default:
      return isSameYear(now, parseDate(date))
        ? formatDate(date)
        : formatWithPattern(date, 'd MMM y');
  }
}

/** Returns a phrase for the middle of a sentence, such as "today at 08:32". */
export function formatDayAndTime(date, now) {
  const time = formatTime(date);
  switch (differenceInCalendarDays(now, parseDate(date))) {
    case 0:
      return i18n.t('common:time.todayAt', { time });
    case 1:
      return i18n.t('common:time.yesterdayAt', { time });
    default:
      return i18n.t('common:time.dateAt', { date: formatDay(date, now), time });
  }
}
