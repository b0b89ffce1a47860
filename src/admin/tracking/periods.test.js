import i18n from '../../locales';
import { formatPeriod, resolvePeriod } from './periods';

test.each([
  { dayCount: 1, today: '2027-01-09', expectedFrom: '2027-01-09' },
  { dayCount: 7, today: '2027-01-03', expectedFrom: '2026-12-28' },
  { dayCount: 30, today: '2028-03-29', expectedFrom: '2028-02-29' },
])(
  'the last $dayCount days on $today start on $expectedFrom',
  ({ dayCount, today, expectedFrom }) => {
    expect(resolvePeriod({ dayCount }, today)).toEqual({ from: expectedFrom, to: today });
  },
);

test.each([
  [{ dayCount: 1 }, 'Today'],
  [{ dayCount: 7 }, 'Last 7 days'],
  [{ from: '2027-01-05', to: '2027-01-05' }, '5 Jan'],
  [{ from: '2026-12-28', to: '2027-01-05' }, '28 Dec 2026 – 5 Jan'],
])('formats %j as "%s"', (period, expectedLabel) => {
  expect(formatPeriod(i18n.t, period, '2027-01-09')).toBe(expectedLabel);
});
