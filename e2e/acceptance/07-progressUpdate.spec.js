import { getButton, openIssue } from '../support/commonSteps';
import { chooseFromLibrary } from '../support/mediaSteps';
import { expect, test } from '../support/userFixtures';
import { getHeading, listIssues, openMyIssues, WITHOUT_BANNERS } from '../support/userSteps';

test("starting, a note with a video and finishing add three entries to the user's timeline", async ({
  hospital,
  openPhone,
  reporter,
  assignee,
}) => {
  const issue = await hospital.reportIssue({ reporter });
  await hospital.advanceIssue(issue, 'assigned', { assignee });
  const staffPage = await openPhone(assignee, WITHOUT_BANNERS);
  await openIssue(staffPage, issue);

  await getButton(staffPage, 'Start work').click();
  await expect(getButton(staffPage, 'Mark work done')).toBeVisible();
  await getButton(staffPage, 'Add update').click();
  await staffPage.getByRole('textbox').fill('Fitted a new seal.');
  await chooseFromLibrary(staffPage, ['video-30s.mp4']);
  await getButton(staffPage, 'Send update').click();
  await getButton(staffPage, 'Mark work done').click();
  await getButton(staffPage, 'Repaired').click();
  await getButton(staffPage, 'Mark work done').click();

  const userPage = await openPhone(reporter, WITHOUT_BANNERS);
  await openMyIssues(userPage);
  await openIssue(userPage, issue);
  await expect(userPage.getByTestId('timeline-entry')).toHaveText([
    /Work done.*Repaired and tested\./,
    /Progress update.*Fitted a new seal\./,
    /Work started/,
    /Assigned to Maya/,
    /You reported this/,
  ]);
  await expect(getButton(userPage, 'Play video, 0:30')).toBeVisible();
  await expect(getHeading(userPage, 'Maya has finished the work')).toBeVisible();
  expect(await listIssues(reporter)).toMatchObject([{ status: 'work_done' }]);
});
