/** Returns an item that `QueryList` renders as a section heading. */
export function createSectionRow(label, count) {
  return { isSectionRow: true, label, count };
}
