import { openAllIssues } from './support/adminSteps';
import { getButton, openIssue } from './support/commonSteps';
import { chooseFromLibrary } from './support/mediaSteps';
import { addAreaAndCaptureCode } from './support/setupSteps';
import { expect, test } from './support/userFixtures';
import { fillReport, getHeading, listIssues, WITHOUT_BANNERS } from './support/userSteps';

test('a problem is scanned, reported, assigned, fixed and resolved', async ({
  hospital,
  camera,
  openPhone,
  reporter,
  assignee,
}) => {
  test.slow();
  const adminPage = await openPhone(hospital.admin, WITHOUT_BANNERS);

  await test.step('the admin adds an area and shows its code', async () => {
    await camera.showImage(await addAreaAndCaptureCode(adminPage, 'Ward 3 Corridor'));
  });

  const userPage = await openPhone(reporter, WITHOUT_BANNERS);
  await test.step('the user scans the code and reports with a photo', async () => {
    await expect(getHeading(userPage, 'New Issue')).toBeVisible();
    await fillReport(userPage);
    await chooseFromLibrary(userPage, ['sink-before.jpg']);
    await getButton(userPage, 'Submit').click();
    await expect(getHeading(userPage, 'Ward 3 Corridor')).toBeVisible();
  });

  await test.step('the admin assigns it', async () => {
    await adminPage.getByRole('tab', { name: 'Inbox, 1 waiting' }).click();
    await getButton(adminPage, 'Assign').click();
    await getButton(adminPage, 'Assign to Maya').click();
    await expect(getHeading(userPage, 'Maya will take care of it')).toBeVisible();
  });

  await test.step('the staff member starts and finishes the work', async () => {
    const staffPage = await openPhone(assignee, WITHOUT_BANNERS);
    await getButton(staffPage, 'Start work').click();
    await expect(getHeading(userPage, 'Maya is working on it')).toBeVisible();
    await getButton(staffPage, 'Mark work done').click();
    await getButton(staffPage, 'Repaired').click();
    await chooseFromLibrary(staffPage, ['sink-after.jpg']);
    await getButton(staffPage, 'Mark work done').click();
    await expect(getHeading(staffPage, 'Done')).toBeVisible();
  });

  await test.step('the admin resolves it', async () => {
    const [issue] = await listIssues(reporter);
    await openAllIssues(adminPage);
    await openIssue(adminPage, issue);
    await getButton(adminPage, 'Resolve').click();
  });

  await expect(getHeading(userPage, 'The problem is fixed')).toBeVisible();
  await expect(userPage.getByTestId('timeline-entry')).toHaveText([
    /Resolved/,
    /Work done.*Repaired and tested\./,
    /Work started/,
    /Assigned to Maya/,
    /You reported this/,
  ]);
  await expect(userPage.getByRole('button', { name: 'Photo' })).toHaveCount(2);
});
