import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, PHONE_VIEWPORT } from './fixtures';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../build/screenshots');
const NARROW_VIEWPORT = { width: 320, height: 640 };
const SERIOUS_IMPACTS = ['serious', 'critical'];

// Sheets and dialogs animate in JavaScript, which Playwright cannot fast-forward.
const ANIMATION_DURATION_MS = 500;

async function saveScreenshot(page, name, viewport) {
  await page.setViewportSize(viewport);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${viewport.width}`, `${name}.png`) });
}

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

/** Saves the current screen at both phone widths and checks it with axe. */
export async function captureScreen(page, name) {
  await saveScreenshot(page, name, PHONE_VIEWPORT);
  expect.soft(await findSeriousViolations(page), `axe violations on ${name}`).toEqual([]);
  await saveScreenshot(page, name, NARROW_VIEWPORT);
  await page.setViewportSize(PHONE_VIEWPORT);
}
