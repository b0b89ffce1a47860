import { createSectionRow } from '../../../utils/listRows';

/** Returns a heading followed by `records`, or no rows if `records` is empty. */
export function createSectionRows(label, records) {
  return records.length > 0 ? [createSectionRow(label, records.length), ...records] : [];
}
