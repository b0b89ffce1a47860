import { chooseCategoryLayout } from './categoryLayout';

test.each([
  ['Maintenance', 390, 1, { isSingleColumn: false, isStacked: false }],
  ['Mantenimiento', 390, 1, { isSingleColumn: false, isStacked: true }],
  ['Maintenance', 320, 1, { isSingleColumn: false, isStacked: true }],
  ['Maintenance', 320, 2, { isSingleColumn: true, isStacked: false }],
  ['Mantenimiento', 320, 2, { isSingleColumn: true, isStacked: true }],
])('"%s" at width %i and font scale %i gives %j', (label, width, fontScale, expected) => {
  expect(chooseCategoryLayout([label, 'Staff shortage'], { width, fontScale })).toEqual(expected);
});
