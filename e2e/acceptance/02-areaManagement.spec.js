import { expect, test } from '../support/fixtures';
import { addAreaAndCaptureCode } from '../support/setupSteps';

test('scanning the code of a new area opens New Issue for that area', async ({
  camera,
  hospital,
  openPhone,
}) => {
  const adminPage = await openPhone(hospital.admin);
  await camera.showImage(await addAreaAndCaptureCode(adminPage, 'Ward 3 Corridor'));

  const userPage = await openPhone(await hospital.addUser());

  await expect(userPage.getByRole('heading', { name: 'New Issue' })).toBeVisible();
  await expect(userPage.getByText('Ward 3 Corridor').filter({ visible: true })).toBeVisible();
});
