import { captureScreen } from '../support/captureScreen';
import { getButton, getIssueCards, openIssue } from '../support/commonSteps';
import { LONGEST_TEXTS } from '../support/longestTexts';
import { expect, test } from '../support/userFixtures';
import { WITHOUT_BANNERS } from '../support/userSteps';

const USUAL_TEXTS = {
  areaName: 'Ward 3 Corridor',
  floor: '2',
  displayName: 'Maya Rao',
  description: 'The sink is leaking and the floor is wet.',
  roomLabel: 'Bed 12',
};

const VARIANTS = [
  { name: 'longest', locale: 'en-GB', texts: LONGEST_TEXTS, finishLabel: 'Mark work done' },
  { name: 'es', locale: 'es-ES', texts: USUAL_TEXTS, finishLabel: 'Terminar' },
  { name: 'hi', locale: 'hi-IN', texts: USUAL_TEXTS, finishLabel: 'काम पूरा हुआ' },
];

async function arrangeTask(
  hospital,
  reporter,
  { areaName, floor, displayName, description, roomLabel },
) {
  const area = await hospital.addArea({ name: areaName, floor });
  const assignee = await hospital.addStaff({ displayName });
  const issue = await hospital.reportIssue({ reporter, area, description, roomLabel });
  await hospital.advanceIssue(issue, 'in_progress', { assignee });
  return { area, assignee, issue };
}

for (const { name, locale, texts, finishLabel } of VARIANTS) {
  test(`user and staff texts: ${name}`, async ({ hospital, camera, openPhone, reporter }) => {
    const { area, assignee, issue } = await arrangeTask(hospital, reporter, texts);
    await camera.showAreaCode(area);
    const userPage = await openPhone(reporter, { locale, ...WITHOUT_BANNERS });
    await userPage.getByRole('radio').nth(2).click();
    await captureScreen(userPage, `user-new-issue-${name}`);

    await userPage.evaluate((issueId) => globalThis.wardwellDev.openPush({ issueId }), issue.id);
    await expect(userPage.getByTestId('timeline-entry')).toHaveCount(3);
    await captureScreen(userPage, `user-detail-${name}`);

    const staffPage = await openPhone(assignee, { locale, ...WITHOUT_BANNERS });
    await expect(getIssueCards(staffPage)).toBeVisible();
    await captureScreen(staffPage, `staff-tasks-${name}`);

    await openIssue(staffPage, issue);
    await expect(staffPage.getByTestId('timeline-entry')).toHaveCount(3);
    await captureScreen(staffPage, `staff-detail-${name}`);

    await getButton(staffPage, finishLabel).click();
    await captureScreen(staffPage, `staff-finish-${name}`);
  });
}
