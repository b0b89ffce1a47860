import '../locales';
import { buildArea } from '../testing/factories';
import { groupAreasByFloor } from './floorGroups';

function listGroupLabels(floors) {
  return groupAreasByFloor(floors.map((floor) => buildArea({ floor }))).map(({ label }) => label);
}

test('orders floors from the lowest, with areas without a floor last', () => {
  const labels = listGroupLabels([undefined, '10', 'Level 3', '2', 'Ground', 'B1', '-2']);

  expect(labels).toEqual(['Floor -2', 'Floor B1', 'Ground', 'Floor 2', 'Level 3', 'Floor 10', '']);
});

test('merges floors that have the same label', () => {
  expect(listGroupLabels(['2', 'Floor 2'])).toEqual(['Floor 2']);
});
