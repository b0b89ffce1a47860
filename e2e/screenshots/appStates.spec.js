import { openProfile } from '../support/accountSteps';
import { interceptRequests } from '../support/adminScenario';
import { captureScreen } from '../support/captureScreen';
import { getButton, getIssueCards } from '../support/commonSteps';
import { LONGEST_TEXTS } from '../support/longestTexts';
import { tapSystemNotification } from '../support/mediaSteps';
import { expect, test } from '../support/userFixtures';
import {
  fillReport,
  getDescriptionField,
  getHeading,
  openMyIssues,
  WITHOUT_BANNERS,
} from '../support/userSteps';

test('splash while the session is restored', async ({ openPhone, reporter }) => {
  const page = await openPhone(reporter, { url: 'about:blank' });
  await interceptRequests(page, '/me');
  await page.goto('/');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'app-splash');
});

test('Issue Detail without an issue', async ({ hospital, openPhone, reporter }) => {
  const otherUsersIssue = await hospital.reportIssue();
  const page = await openPhone(reporter, WITHOUT_BANNERS);
  const { restoreRequests } = await interceptRequests(page, `/issues/${otherUsersIssue.id}`);
  await tapSystemNotification(page, otherUsersIssue);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'user-detail-loading');

  await expect(page.getByText('This is taking too long.')).toBeVisible();
  await captureScreen(page, 'user-detail-timeout');

  await restoreRequests();
  await getButton(page, 'Retry').click();
  await expect(getHeading(page, 'Not available.')).toBeVisible();
  await captureScreen(page, 'user-detail-not-available');
});

test('a list whose refresh fails', async ({ hospital, openPhone, reporter }) => {
  await hospital.reportIssue({ reporter });
  const page = await openPhone(reporter, WITHOUT_BANNERS);
  await openMyIssues(page);
  await expect(getIssueCards(page)).toBeVisible();

  const { failRequests } = await interceptRequests(page, '/issues');
  failRequests();
  await hospital.reportIssue({ reporter });
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'user-issues-refresh-failed');
});

test('a description over its limit', async ({ openAreaLink }) => {
  const page = await openAreaLink();
  const descriptionField = getDescriptionField(page);
  await descriptionField.fill(LONGEST_TEXTS.description);
  await fillReport(page);
  await getButton(page, 'Submit').click();
  await expect(page.getByRole('alert')).toContainText('at most 1000');
  await captureScreen(page, 'user-new-issue-over-limit', { scrollTarget: descriptionField });
});

test('signing out with an unsent report', async ({ openAreaLink }) => {
  const page = await openAreaLink();
  await fillReport(page);
  await page.context().setOffline(true);
  await getButton(page, 'Submit').click();
  await expect(page.getByRole('status')).toBeVisible();
  await captureScreen(page, 'user-draft-saved');

  await openProfile(page);
  await expect(page.getByRole('status')).toBeHidden();
  await getButton(page, 'Sign out').click();
  await expect(page.getByRole('alertdialog')).toContainText('has not been sent yet');
  await captureScreen(page, 'profile-sign-out-unsent');
});
