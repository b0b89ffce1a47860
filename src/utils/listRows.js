/** Returns an item that `QueryList` renders as a section heading. */
export function createSectionRow(label, count) {
  return { isSectionRow: true, label, count };
}

/** Returns a heading with `count` followed by `rows`, or nothing if `rows` is empty. */
export function createSection(label, rows, count = rows.length) {
  return rows.length > 0 ? [createSectionRow(label, count), ...rows] : [];
}
