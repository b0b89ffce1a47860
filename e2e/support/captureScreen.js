import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, PHONE_VIEWPORT } from './fixtures';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../build/screenshots');
const NARROW_VIEWPORT = { width: 320, height: 640 };
const SERIOUS_IMPACTS = ['serious', 'critical'];
const MIN_TOUCH_TARGET_SIZE = 48;
const CONTROL_SELECTOR = [
  'button, input, textarea',
  '[role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch]',
].join(', ');
// Seven days of MIN_TOUCH_TARGET_SIZE do not fit in NARROW_VIEWPORT.
const CALENDAR_DAY_SELECTOR = '[data-testid^=react-native-paper-dates-day]';

// Sheets and dialogs animate in JavaScript, which Playwright cannot fast-forward.
const ANIMATION_DURATION_MS = 500;

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

async function findSmallTouchTargets(page) {
  const controls = await page
    .locator(`:is(${CONTROL_SELECTOR}):not(:disabled, ${CALENDAR_DAY_SELECTOR})`)
    .filter({ visible: true })
    .evaluateAll((elements) =>
      elements.map((element) => ({
        label: element.ariaLabel ?? element.textContent,
        width: element.offsetWidth,
        height: element.offsetHeight,
      })),
    );
  return controls
    .filter(({ width, height }) => Math.min(width, height) < MIN_TOUCH_TARGET_SIZE)
    .map(({ label, width, height }) => `${label}: ${width} × ${height}`);
}

/** A vertical scroll view clips wide content, so the page's own width would not reveal it. */
function findHorizontalOverflow(page) {
  return page.locator('body, div').evaluateAll((elements) =>
    elements
      .filter((element) => element.scrollWidth > element.clientWidth)
      .filter(
        (element) => element.matches('body') || getComputedStyle(element).overflowY === 'auto',
      )
      .map((element) => `${element.scrollWidth} wide: ${element.textContent.slice(0, 80)}`),
  );
}

async function captureViewport(page, name, viewport, scrollTarget) {
  await page.setViewportSize(viewport);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await scrollTarget?.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  const fileName = `${viewport.width}/${name}.png`;
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });

  expect.soft(await findHorizontalOverflow(page), `overflow in ${fileName}`).toEqual([]);
  expect.soft(await findSmallTouchTargets(page), `small touch targets in ${fileName}`).toEqual([]);
}

/**
 * Saves the current screen at both phone widths. Fails the test on a serious axe violation,
 * horizontal overflow or a control smaller than MIN_TOUCH_TARGET_SIZE. `scrollTarget` is a locator
 * to keep in view.
 */
export async function captureScreen(page, name, { scrollTarget } = {}) {
  // A phone has no pointer, so nothing may be drawn as hovered.
  await page.mouse.move(0, 0);
  await captureViewport(page, name, PHONE_VIEWPORT, scrollTarget);
  expect.soft(await findSeriousViolations(page), `axe violations on ${name}`).toEqual([]);
  await captureViewport(page, name, NARROW_VIEWPORT, scrollTarget);
  await page.setViewportSize(PHONE_VIEWPORT);
}
