import { formatFloor, formatIssueTitle } from './labels';

test.each([
  ['2', 'Floor 2'],
  ['0', 'Floor 0'],
  ['-1', 'Floor -1'],
  ['B1', 'Floor B1'],
  ['Ground', 'Ground'],
  ['Floor 2', 'Floor 2'],
  [undefined, ''],
])('formatFloor(%s) is "%s"', (floor, expected) => {
  expect(formatFloor(floor)).toBe(expected);
});

test.each([
  ['Bed 12', 'Ward 3 · Bed\u00a012'],
  ['Bed beside the window', 'Ward 3 · Bed beside the window'],
  [undefined, 'Ward 3'],
])('formatIssueTitle with roomLabel %s is "%s"', (roomLabel, expected) => {
  expect(formatIssueTitle({ areaName: 'Ward 3', roomLabel })).toBe(expected);
});
