import {
  confirmAccountAction,
  openProfile,
  openProviderPage,
  signInWithEmail,
} from './support/accountSteps';
import { callApi } from './support/api';
import { expect, test } from './support/fixtures';
import { createEmail } from './support/TestHospital';

test('a first sign-in opens the user interface', async ({ openPhone }) => {
  const page = await openPhone(null);

  await signInWithEmail(page, createEmail());

  await expect(page.getByRole('tab', { name: 'My Issues' })).toBeVisible();
});

test('a staff record gives its role at sign-in', async ({ hospital, openPhone }) => {
  const { email } = await hospital.addStaffRecord();
  const page = await openPhone(null);

  await signInWithEmail(page, email);

  await expect(page.getByRole('tab', { name: 'Tasks' })).toBeVisible();
});

test('cancelling at the provider returns to sign-in', async ({ openPhone }) => {
  const page = await openPhone(null);

  const providerPage = await openProviderPage(page);
  await providerPage.getByRole('button', { name: 'Cancel' }).click();

  await expect(page.getByRole('alert')).toContainText('Sign-in was cancelled');
});

test('an area link opens New Issue after sign-in', async ({ hospital, openPhone }) => {
  const area = await hospital.addArea();
  const page = await openPhone(null, { url: `/area/${area.qrToken}` });

  await signInWithEmail(page, createEmail());

  await expect(page.getByRole('heading', { name: 'New Issue' })).toBeVisible();
  await expect(page.getByText(area.name)).toBeVisible();
});

test('the chosen language reaches the server and survives a restart', async ({
  hospital,
  openPhone,
}) => {
  const staff = await hospital.addStaff();
  const page = await openPhone(staff);
  await openProfile(page);

  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: 'Español' }).click();

  await expect.poll(async () => (await callApi(staff, 'GET', '/me')).locale).toBe('es');
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Tareas' })).toBeVisible();
});

test('signing out ends the session', async ({ hospital, openPhone }) => {
  const staff = await hospital.addStaff();
  const page = await openPhone(staff);
  await openProfile(page);

  await confirmAccountAction(page, 'Sign out');

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect(() => expect(callApi(staff, 'GET', '/me')).rejects.toThrow('401')).toPass();
});

test("deleting an account cancels and erases the person's new report", async ({
  hospital,
  openPhone,
}) => {
  const reporter = await hospital.addUser();
  const issue = await hospital.reportIssue({ reporter });
  const page = await openPhone(reporter);
  await openProfile(page);

  await confirmAccountAction(page, 'Delete account');

  await expect(page.getByRole('status')).toContainText('Your account has been deleted');
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
  const storedIssue = await callApi(hospital.admin, 'GET', `/issues/${issue.id}`);
  expect(storedIssue).toMatchObject({ status: 'cancelled', description: '' });
});

test('the last admin cannot delete their account', async ({ hospital, openPhone }) => {
  const page = await openPhone(hospital.admin);
  await openProfile(page);

  await confirmAccountAction(page, 'Delete account');

  await expect(page.getByRole('alert')).toContainText('You are this hospital’s only admin.');
});
