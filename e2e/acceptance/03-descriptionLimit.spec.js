import { getButton } from '../support/commonSteps';
import { expect, test } from '../support/userFixtures';
import { getDescriptionField, listIssues } from '../support/userSteps';

test('a 5-character description blocks Submit', async ({ openAreaLink, reporter }) => {
  const page = await openAreaLink();
  await page.getByRole('radio', { name: 'Noise' }).click();
  await getDescriptionField(page).fill('Noisy');

  await getButton(page, 'Submit').click();

  await expect(page.getByRole('alert')).toHaveText('Write at least 10 characters.');
  await expect(getDescriptionField(page)).toBeFocused();
  expect(await listIssues(reporter)).toEqual([]);
});
