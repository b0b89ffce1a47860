import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../testing/createFakeServices';
import { buildAccount, buildDraft } from '../testing/factories';
import { getRequests, mockFailure, mockResponse } from '../testing/mockApi';
import { renderScreen } from '../testing/renderScreen';
import AccountScreen from './AccountScreen';

const staffAccount = buildAccount({
  role: 'staff',
  displayName: 'Maya Rao',
  department: 'Facilities',
  skills: ['cleaning'],
});

async function renderAccount({ account = staffAccount, ...options } = {}) {
  mockResponse('PATCH /me', ({ body }) => ({ ...account, ...body, pushId: undefined }));
  const result = renderScreen(<AccountScreen />, { account, ...options });
  await screen.findByText(account.displayName);
  return result;
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function getSwitch(name) {
  return screen.getByRole('switch', { name });
}

test('shows the name, role, department, hospital and skills', async () => {
  await renderAccount();
  for (const text of ['Maya Rao', 'Staff · Facilities', 'Riverside General', 'Cleaning']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

describe('settings', () => {
  test.each(['user', 'admin'])('role %s has no availability switch', async (role) => {
    await renderAccount({ account: buildAccount({ role }) });
    expect(screen.queryByText('Available for tasks')).toBeNull();
  });

  test.each([
    ['Available for tasks', { available: false }],
    ['Notifications', { notificationsEnabled: false }],
  ])('switching off "%s" saves it', async (name, expectedPatch) => {
    await renderAccount();
    await waitFor(() => expect(getSwitch(name)).toBeChecked());

    fireEvent.press(getSwitch(name));

    await waitFor(() => expect(getRequests('PATCH /me')).toMatchObject([{ body: expectedPatch }]));
  });

  test('a failed availability change is undone with an error', async () => {
    const { services } = await renderAccount();
    mockFailure('PATCH /me', 'internal_error');

    fireEvent.press(getSwitch('Available for tasks'));

    await waitFor(() => expect(services.haptics.notifyError).toHaveBeenCalled());
    expect(getSwitch('Available for tasks')).toBeChecked();
  });

  test('a refused notification permission leads to the settings', async () => {
    const services = createFakeServices();
    services.pushGateway.getPermissionStatus.mockResolvedValue('denied');
    await renderAccount({ services });

    fireEvent.press(await screen.findByRole('button', { name: 'Open settings' }));

    expect(services.systemSettings.openAppSettings).toHaveBeenCalled();
  });
});

describe('sign-out', () => {
  test('signs out after a confirmation', async () => {
    const { session } = await renderAccount();

    pressButton('Sign out');
    expect(session.signOut).not.toHaveBeenCalled();
    pressButton('Sign out');

    await waitFor(() => expect(session.signOut).toHaveBeenCalled());
  });

  test('warns about unsent drafts', async () => {
    await renderAccount({ drafts: [buildDraft(), buildDraft()], isOffline: true });
    pressButton('Sign out');
    expect(screen.getByText(/^2 reports or updates have not been sent/)).toBeOnTheScreen();
  });
});

describe('account deletion', () => {
  test('states the consequences for the role first', async () => {
    await renderAccount();
    pressButton('Delete account');
    expect(screen.getByText(/your open tasks go back to the admins/)).toBeOnTheScreen();
    expect(getRequests('DELETE /me')).toEqual([]);
  });

  test('erases the session after the server deletes the account', async () => {
    mockResponse('DELETE /me');
    const { session } = await renderAccount();

    pressButton('Delete account');
    pressButton('Delete account');

    await screen.findByText('Your account has been deleted');
    expect(session.eraseSession).toHaveBeenCalled();
  });

  test('tells the last admin what to do first', async () => {
    mockFailure('DELETE /me', 'last_admin');
    await renderAccount({ account: buildAccount({ role: 'admin' }) });

    pressButton('Delete account');
    pressButton('Delete account');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Make someone else an admin/);
  });

  test('is disabled while offline', async () => {
    await renderAccount({ isOffline: true });
    expect(screen.getByRole('button', { name: 'Delete account' })).toBeDisabled();
  });
});
