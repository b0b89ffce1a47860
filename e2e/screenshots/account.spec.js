import { confirmAccountAction, openProfile, openProviderPage } from '../support/accountSteps';
import { callApi } from '../support/api';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { LONGEST_TEXTS } from '../support/longestTexts';

test('sign-in in each language', async ({ openPhone }) => {
  const page = await openPhone(null);
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await captureScreen(page, 'sign-in');

  await page.getByRole('button', { name: 'English' }).click();
  await captureScreen(page, 'sign-in-language');

  await page.getByRole('radio', { name: 'Español' }).click();
  await captureScreen(page, 'sign-in-spanish');

  await page.getByRole('button', { name: 'Español' }).click();
  await page.getByRole('radio', { name: 'हिन्दी' }).click();
  await captureScreen(page, 'sign-in-hindi');
});

test('sign-in expired, waiting, cancelled and failed', async ({ openPhone }) => {
  const page = await openPhone({ token: 'expired-token' });
  await expect(page.getByRole('alert')).toContainText('Your session has ended');
  await captureScreen(page, 'sign-in-expired');

  const abandonedPage = await openProviderPage(page);
  await captureScreen(page, 'sign-in-waiting');

  await abandonedPage.close();
  await expect(page.getByRole('alert')).toContainText('cancelled');
  await captureScreen(page, 'sign-in-cancelled');

  await page.route('**/auth/session', (route) => route.abort());
  const providerPage = await openProviderPage(page);
  await providerPage.getByRole('button', { name: 'Maya Rao' }).click();
  await expect(page.getByRole('alert')).toContainText('could not sign you in');
  await captureScreen(page, 'sign-in-failed');
});

test('staff profile, dialogs and deactivation', async ({ hospital, openPhone }) => {
  const staff = await hospital.addStaff();
  const page = await openPhone(staff);
  await openProfile(page);
  await captureScreen(page, 'profile-staff');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await captureScreen(page, 'profile-sign-out');

  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.context().setOffline(true);
  await page.getByRole('switch', { name: 'Available for tasks' }).click();
  await captureScreen(page, 'profile-offline');

  await callApi(hospital.admin, 'PATCH', `/staff/${staff.id}`, { active: false });
  await page.context().setOffline(false);
  await expect(page.getByRole('alert')).toContainText('deactivated');
  await expect(page.getByRole('status')).toBeHidden();
  await captureScreen(page, 'sign-in-deactivated');
});

test('user profile with notifications blocked', async ({ hospital, openPhone }) => {
  const devSettings = { permissions: { notifications: 'denied' } };
  const page = await openPhone(await hospital.addUser(), { devSettings });
  await openProfile(page);
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await captureScreen(page, 'profile-notifications-blocked');

  await page.getByRole('button', { name: 'Delete account' }).click();
  await captureScreen(page, 'profile-delete-account');
});

test('profile of the last admin', async ({ hospital, openPhone }) => {
  const page = await openPhone(hospital.admin);
  await openProfile(page);
  await confirmAccountAction(page, 'Delete account');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'profile-last-admin');
});

test('profile with the longest texts, in Spanish', async ({ hospital, openPhone }) => {
  const { displayName, department } = LONGEST_TEXTS;
  const skills = ['cleaning', 'noise', 'maintenance', 'staff_shortage'];
  const staff = await hospital.addStaff({ displayName, department, skills });
  const page = await openPhone(staff, { locale: 'es-ES' });
  await page.getByRole('tab', { name: 'Perfil' }).click();
  await captureScreen(page, 'profile-longest');
});
