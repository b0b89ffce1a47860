import { secondsInDay, secondsInHour, secondsInMinute } from 'date-fns/constants';

const MAX_HOUR_COUNT = 48;

function roundToTenth(value) {
  return Math.round(value * 10) / 10;
}

/** Returns "24 min", "3.2 h" or "2.5 d", or undefined if `seconds` is. */
export function formatMedian(t, seconds) {
  if (seconds === undefined) {
    return undefined;
  }
  const minuteCount = Math.max(Math.round(seconds / secondsInMinute), 1);
  if (minuteCount < 60) {
    return t('common:time.minutes', { count: minuteCount });
  }
  const hourCount = roundToTenth(seconds / secondsInHour);
  return hourCount < MAX_HOUR_COUNT
    ? t('admin:insights.hours', { value: hourCount })
    : t('admin:insights.days', { value: roundToTenth(seconds / secondsInDay) });
}

/** Never rounds up to 100%, which would hide an issue that was overdue. */
export function formatShare(t, share) {
  if (share === undefined) {
    return undefined;
  }
  const value = share < 1 ? Math.min(Math.round(share * 100), 99) : 100;
  return t('admin:insights.percentage', { value });
}

export function sumCounts(days, countName) {
  return days.reduce((total, day) => total + day[countName], 0);
}

/** Returns the mean of `countName` over a window of `windowSize` days centred on each day. */
export function calculateMovingAverage(days, countName, windowSize) {
  const radius = Math.floor(windowSize / 2);
  return days.map((_, index) => {
    const windowDays = days.slice(Math.max(index - radius, 0), index + radius + 1);
    return sumCounts(windowDays, countName) / windowDays.length;
  });
}
