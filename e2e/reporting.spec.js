import { getButton, getVisibleText } from './support/commonSteps';
import { expect, test } from './support/userFixtures';
import { fillReport, getHeading, listIssues } from './support/userSteps';

test('an area link opens New Issue from a cold start, and three taps report there', async ({
  openAreaLink,
  reporter,
  area,
}) => {
  const page = await openAreaLink();
  await expect(getVisibleText(page, 'Ward 3 Corridor · Floor 2')).toBeVisible();

  await page.getByRole('radio', { name: 'Cleaning' }).tap();
  await getButton(page, 'Dirty toilet').tap();
  await getButton(page, 'Submit').tap();

  await expect(getHeading(page, 'The hospital has your report')).toBeVisible();
  expect(await listIssues(reporter)).toMatchObject([
    { areaId: area.id, category: 'cleaning', description: 'The toilet needs cleaning.' },
  ]);
});

test('going back while the camera still sees the code stays on Scan', async ({
  camera,
  openPhone,
  reporter,
  area,
}) => {
  await camera.showAreaCode(area);
  const page = await openPhone(reporter);

  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Report a problem here')).toBeVisible();
  await expect(getHeading(page, 'Scan the code')).toBeVisible();
});

test('without the camera, a report goes to the area chosen from the list', async ({
  hospital,
  openPhone,
  reporter,
  area,
}) => {
  await hospital.reportIssue({ reporter });
  const page = await openPhone(reporter, { permissions: [] });

  await getButton(page, 'Choose the area from a list').click();
  await getButton(page, area.name).click();
  await fillReport(page);
  await getButton(page, 'Submit').click();

  await expect(getHeading(page, area.name)).toBeVisible();
});
