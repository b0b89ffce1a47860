const COVERED_SCREEN_RULE = `[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}`;

/**
 * On a phone a covered screen keeps its layout. The browser's stack sets `display: none` instead,
 * so a list would measure its rows as zero and lose its scroll position.
 */
export function preserveCoveredScreenLayout() {
  const styleElement = document.createElement('style');
  styleElement.textContent = COVERED_SCREEN_RULE;
  document.head.append(styleElement);
}
