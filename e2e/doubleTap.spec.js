import { openProfile } from './support/accountSteps';
import { getButton } from './support/commonSteps';
import { chooseFromLibrary } from './support/mediaSteps';
import { expect, test } from './support/userFixtures';
import { listIssues } from './support/userSteps';

/** Taps `control`, then taps the same spot as soon as `firstResult` shows. */
async function doubleTap(control, firstResult) {
  const page = control.page();
  await control.tap({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  const tapSpot = () => page.touchscreen.tap(x + width / 2, y + height / 2);
  // The page's clock is stopped, so that a slow machine cannot turn this into two single taps.
  await page.clock.pauseAt(Date.now() + 5000);

  await tapSpot();
  await expect(async () => {
    await page.clock.runFor(5);
    expect(await firstResult.count()).toBe(1);
  }).toPass({ intervals: [100] });
  await tapSpot();

  await page.clock.runFor(1000);
  await page.clock.resume();
}

test('a double tap does not answer the dialog that it opens', async ({ hospital, openPhone }) => {
  const page = await openPhone(hospital.admin);
  await openProfile(page);
  const dialog = page.getByRole('alertdialog');

  await doubleTap(getButton(page, 'Sign out'), dialog);

  await expect(dialog).toBeVisible();
});

test('a double tap leaves the Assign sheet open', async ({ hospital, openPhone }) => {
  await hospital.reportIssue();
  const page = await openPhone(hospital.admin);
  const sheet = page.getByRole('dialog');

  await doubleTap(getButton(page, 'Assign'), sheet);

  await expect(sheet).toBeVisible();
});

test('a double tap starts one task', async ({ hospital, assignee, openPhone }) => {
  await hospital.advanceIssue(await hospital.reportIssue(), 'assigned', { assignee });
  await hospital.advanceIssue(await hospital.reportIssue(), 'assigned', { assignee });
  const page = await openPhone(assignee);

  await doubleTap(getButton(page, 'Start work').first(), getButton(page, 'Mark work done'));

  const statuses = (await listIssues(assignee)).map(({ status }) => status);
  expect(statuses).toEqual(['assigned', 'in_progress']);
});

test('a double tap removes one photo', async ({ openAreaLink }) => {
  const page = await openAreaLink();
  await chooseFromLibrary(page, ['sink-before.jpg', 'sink-after.jpg']);
  const photoCounter = page.getByText('1 of 4');

  await doubleTap(getButton(page, 'Remove photo 1'), photoCounter);

  await expect(photoCounter).toBeVisible();
});
