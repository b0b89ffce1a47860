import { getButton } from '../support/commonSteps';
import { chooseFromLibrary } from '../support/mediaSteps';
import { expect, test } from '../support/userFixtures';

test('a fifth photo is refused with the limit', async ({ openAreaLink }) => {
  const page = await openAreaLink();
  await chooseFromLibrary(page, Array(4).fill('sink-before.jpg'));
  await expect(getButton(page, 'Remove photo 4')).toBeVisible();

  await getButton(page, 'Library').click();

  await expect(page.getByRole('alert')).toContainText('You can attach up to 4 photos.');
  await expect(page.getByRole('button', { name: 'Remove photo' })).toHaveCount(4);
});
