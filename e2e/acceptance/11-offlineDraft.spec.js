import { getButton, getIssueCards } from '../support/commonSteps';
import { chooseFromLibrary } from '../support/mediaSteps';
import { expect, test } from '../support/userFixtures';
import { fillReport, listIssues } from '../support/userSteps';

test('a report made offline is a draft until the connection returns', async ({
  openAreaLink,
  reporter,
}) => {
  const page = await openAreaLink();
  await fillReport(page);
  await page.context().setOffline(true);
  await chooseFromLibrary(page, ['sink-before.jpg']);

  await getButton(page, 'Submit').click();

  await expect(page.getByTestId('draft-card')).toHaveText(/Water is leaking\..*Not sent yet/);
  expect(await listIssues(reporter)).toEqual([]);

  await page.context().setOffline(false);

  await expect(getIssueCards(page)).toHaveText([/Water is leaking\..*New/]);
  await expect(page.getByTestId('draft-card')).toBeHidden();
  expect(await listIssues(reporter)).toMatchObject([{ status: 'new' }]);
});
