import enTexts from '../../src/locales/en';
import esTexts from '../../src/locales/es';
import hiTexts from '../../src/locales/hi';
import { arrangeAdminScenario, arrangeLongestTexts } from '../support/adminScenario';
import { openAllIssues } from '../support/adminSteps';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/adminFixtures';
import { closeSheet, getButton, getIssueCards, openIssue } from '../support/commonSteps';

async function captureMainScreens(page, { texts, issue, suffix }) {
  await expect(getIssueCards(page).first()).toBeVisible();
  await captureScreen(page, `admin-inbox-${suffix}`);

  await getButton(page, texts.admin.reassign).click();
  await expect(page.getByRole('radio').first()).toBeVisible();
  await captureScreen(page, `admin-assign-${suffix}`);
  await closeSheet(page);

  await openIssue(page, issue);
  await expect(getButton(page, texts.issue.action.resolve)).toBeVisible();
  await captureScreen(page, `admin-detail-${suffix}`);
  await getButton(page, texts.common.back).click();

  await openAllIssues(page);
  await captureScreen(page, `admin-issues-${suffix}`);

  await getButton(page, texts.admin.insights.title).click();
  await expect(page.getByText(texts.admin.insights.eachDay)).toBeVisible();
  await captureScreen(page, `admin-insights-${suffix}`);
}

test('admin screens with the longest texts', async ({ hospital, openPhone }) => {
  const issue = await arrangeLongestTexts(hospital);
  const page = await openPhone(hospital.admin);
  await captureMainScreens(page, { texts: enTexts, issue, suffix: 'longest' });
});

for (const [locale, texts] of Object.entries({ es: esTexts, hi: hiTexts })) {
  test(`admin screens in locale ${locale}`, async ({ hospital, openPhone }) => {
    const { issues } = await arrangeAdminScenario(hospital);
    await hospital.applyAction(hospital.admin, issues.repairedSink, 'resolve');
    const page = await openPhone(hospital.admin, { locale });
    await captureMainScreens(page, { texts, issue: issues.sink, suffix: locale });
  });
}
