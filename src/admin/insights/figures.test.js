import i18n from '../../locales';
import { calculateMovingAverage, formatMedian, formatShare } from './figures';

test.each([
  [0, '1 min'],
  [1440, '24 min'],
  [3599, '1 h'],
  [11520, '3.2 h'],
  [216000, '2.5 d'],
])('formats a median of %i seconds as "%s"', (seconds, expectedText) => {
  expect(formatMedian(i18n.t, seconds)).toBe(expectedText);
});

test.each([
  [0, '0%'],
  [0.93, '93%'],
  [0.999, '99%'],
  [1, '100%'],
])('formats a share of %d as "%s"', (share, expectedText) => {
  expect(formatShare(i18n.t, share)).toBe(expectedText);
});

test('the moving average narrows its window at both ends', () => {
  const days = [0, 6, 3, 9].map((reportedCount) => ({ reportedCount }));

  expect(calculateMovingAverage(days, 'reportedCount', 3)).toEqual([3, 3, 6, 6]);
});
