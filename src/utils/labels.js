import i18n from '../locales';

// Matches "2", "-1", "3B" and "B1", but not "Ground", "2nd" or "Floor 2".
const FLOOR_CODE_PATTERN = /^[-A-Z]?\d+[A-Z]?$/i;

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
  return joinDetails(areaName, roomLabel);
}
