import i18n from '../locales';

// Matches "2", "-1", "3B" and "B1", but not "Ground", "2nd" or "Floor 2".
const FLOOR_CODE_PATTERN = /^[-A-Z]?\d+[A-Z]?$/i;
// Longer text may not fit on one line of a narrow phone with large text.
const MAX_UNBROKEN_LENGTH = 12;
const NO_BREAK_SPACE = '\u00a0';

/** Keeps a short `text` on one line, so that "Bed 12" wraps as a whole. */
export function preventLineBreaks(text) {
  return text.length <= MAX_UNBROKEN_LENGTH ? text.replaceAll(' ', NO_BREAK_SPACE) : text;
}

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Prefixes a bare floor number with "Floor". Any other value already reads as a name. */
export function formatFloor(floor) {
  if (!floor) {
    return '';
  }
  return FLOOR_CODE_PATTERN.test(floor) ? i18n.t('common:floor', { floor }) : floor;
}

export function formatIssueNumber(issueNumber) {
  return `#${issueNumber}`;
}

export function formatIssueTitle({ areaName, roomLabel }) {
  return joinDetails(areaName, roomLabel && preventLineBreaks(roomLabel));
}
