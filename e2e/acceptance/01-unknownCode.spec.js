import { expect, test } from '../support/userFixtures';
import { getHeading, listIssues } from '../support/userSteps';

test('an unregistered code is refused and creates no issue', async ({
  camera,
  openPhone,
  reporter,
}) => {
  await camera.showAreaCode({ qrToken: 'UnregisteredToken_0001' });

  const page = await openPhone(reporter);

  await expect(page.getByText('This code is not registered.')).toBeVisible();
  await expect(getHeading(page, 'New Issue')).toBeHidden();
  expect(await listIssues(reporter)).toEqual([]);
});
