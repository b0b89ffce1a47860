import i18n from '../locales';
import {
  formatAge,
  formatDay,
  formatDayAndTime,
  formatDuration,
  formatRemainingTime,
  formatWeekday,
} from './format';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const NOW = new Date(2027, 0, 9, 12, 0).getTime();

afterEach(() => i18n.changeLanguage('en'));

test.each([
  [0, '1 min'],
  [HOUR_MS - 1, '59 min'],
  [HOUR_MS, '1 h'],
  [24 * HOUR_MS - 1, '23 h'],
  [24 * HOUR_MS, '1 day'],
  [72 * HOUR_MS, '3 days'],
])('formatDuration(%d) is "%s"', (milliseconds, expected) => {
  expect(formatDuration(milliseconds)).toBe(expected);
});

test.each([
  [18 * MINUTE_MS, '18 min'],
  [HOUR_MS, '1 h'],
  [2 * HOUR_MS - 1, '1 h 59 min'],
  [3 * HOUR_MS - 1, '2 h'],
])('formatRemainingTime(%d) is "%s"', (milliseconds, expected) => {
  expect(formatRemainingTime(milliseconds)).toBe(expected);
});

test.each([
  [-5000, 'just now'],
  [MINUTE_MS - 1, 'just now'],
  [20 * MINUTE_MS, '20 min ago'],
])('formatAge of %d ms is "%s"', (ageMs, expected) => {
  expect(formatAge(new Date(NOW - ageMs).toISOString(), NOW)).toBe(expected);
});

test.each([
  ['2027-01-09T00:00', 'Today'],
  ['2027-01-08T23:59', 'Yesterday'],
  ['2027-01-02', '2 Jan'],
  ['2026-12-31', '31 Dec 2026'],
])('formatDay(%s) is "%s"', (date, expected) => {
  expect(formatDay(date, NOW)).toBe(expected);
});

test.each([
  ['2027-01-09T08:32', 'today at 08:32'],
  ['2027-01-08T23:59', 'yesterday at 23:59'],
  ['2027-01-02T14:05', 'on 2 Jan at 14:05'],
])('formatDayAndTime(%s) is "%s"', (date, expected) => {
  expect(formatDayAndTime(date, NOW)).toBe(expected);
});

test.each([
  ['en', 'Sat'],
  ['es', 'sáb'],
  ['hi', 'शनि'],
])('formatWeekday follows the language %s', async (language, expected) => {
  await i18n.changeLanguage(language);
  expect(formatWeekday('2027-01-09')).toBe(expected);
});
