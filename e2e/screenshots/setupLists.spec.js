import { expect, test } from '../support/adminFixtures';
import { arrangeAdminScenario, interceptRequests } from '../support/adminScenario';
import { captureScreen } from '../support/captureScreen';
import { getButton } from '../support/commonSteps';
import { getRecordButton, getTextbox, openSetup } from '../support/setupSteps';
import { createEmail } from '../support/TestHospital';

test('Setup lists', async ({ hospital, openPhone }) => {
  await arrangeAdminScenario(hospital);
  await hospital.addArea({ name: 'Main Entrance', floor: 'Ground' });
  await hospital.addArea({ name: 'Old Wing Lounge', floor: '1', active: false });
  const page = await openPhone(hospital.admin);
  await openSetup(page);
  await expect(getRecordButton(page, 'Main Entrance')).toBeVisible();
  await captureScreen(page, 'setup-areas');

  await page.getByRole('searchbox').fill('lounge');
  await captureScreen(page, 'setup-areas-inactive');

  await page.getByRole('searchbox').fill('pharmacy');
  await captureScreen(page, 'setup-areas-no-match');

  await openSetup(page, 'Staff');
  await captureScreen(page, 'setup-staff');

  await page.getByRole('searchbox').fill('housekeeping');
  await page.context().setOffline(true);
  await captureScreen(page, 'setup-staff-inactive-offline');
});

test('Setup without data', async ({ hospital, openPhone }) => {
  const page = await openPhone(hospital.admin);
  const { failRequests, restoreRequests } = await interceptRequests(page, '/areas');
  await openSetup(page);
  await captureScreen(page, 'setup-loading');

  failRequests();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'setup-error');

  await restoreRequests();
  await page.context().setOffline(true);
  await getButton(page, 'Retry').click();
  await captureScreen(page, 'setup-offline-no-cache');
});

test('first-run guide', async ({ hospital, openPhone }) => {
  const page = await openPhone(hospital.admin);
  await openSetup(page);
  await expect(page.getByText('Step 1 of 3')).toBeVisible();
  await captureScreen(page, 'setup-guide-areas');

  await getButton(page, 'Add an area').click();
  await getTextbox(page, 'Name').fill('Ward 3 Corridor');
  await getTextbox(page, 'Floor (optional)').fill('2');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Step 2 of 3')).toBeVisible();
  await captureScreen(page, 'setup-guide-staff');

  await getButton(page, 'Add a person').click();
  await getTextbox(page, 'Full name').fill('Maya Rao');
  await getTextbox(page, 'Work e-mail').fill(createEmail());
  await getButton(page, 'Save').click();
  await expect(page.getByText('Step 3 of 3')).toBeVisible();
  await captureScreen(page, 'setup-guide-signs');
});
