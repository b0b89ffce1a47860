import { formatFloor } from './labels';

// Matches the number in "2", "-1", "3B" and "Level 4", but not in the basement "B1".
const FLOOR_NUMBER_PATTERN = /(?:^|\s)(-?\d+)/;

/** A floor without a number, such as "Ground", is level 0. Areas without a floor come last. */
function getFloorLevel(floor) {
  return floor ? Number(floor.match(FLOOR_NUMBER_PATTERN)?.[1] ?? 0) : Infinity;
}

/** Returns `{label, areas}` for each floor, lowest first. `label` is empty without a floor. */
export function groupAreasByFloor(areas) {
  const groupsByLabel = new Map();
  for (const area of areas) {
    const label = formatFloor(area.floor);
    if (!groupsByLabel.has(label)) {
      groupsByLabel.set(label, { label, level: getFloorLevel(area.floor), areas: [] });
    }
    groupsByLabel.get(label).areas.push(area);
  }
  return [...groupsByLabel.values()].sort(
    (left, right) => left.level - right.level || left.label.localeCompare(right.label),
  );
}
