import { getButton, getIssueCards } from '../support/commonSteps';
import { expect, test } from '../support/userFixtures';
import { fillReport, getHeading } from '../support/userSteps';

test('a noise report is new in My Issues and raises the Inbox count without a refresh', async ({
  hospital,
  openPhone,
  openAreaLink,
}) => {
  await hospital.reportIssue();
  const adminPage = await openPhone(hospital.admin);
  await expect(adminPage.getByRole('tab', { name: 'Inbox, 1 waiting' })).toBeVisible();
  const userPage = await openAreaLink();

  await fillReport(userPage, { category: 'Noise', phrase: 'Loud TV' });
  await getButton(userPage, 'Submit').click();
  await expect(getHeading(userPage, 'The hospital has your report')).toBeVisible();
  await getButton(userPage, 'Back').click();

  await expect(getIssueCards(userPage)).toHaveText([/Noise.*A television is too loud\..*New/]);
  await expect(adminPage.getByRole('tab', { name: 'Inbox, 2 waiting' })).toBeVisible();
});
