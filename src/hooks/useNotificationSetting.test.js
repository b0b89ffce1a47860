import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';

import Switch from '../components/Switch';
import { returnToForeground } from '../testing/appState';
import { flushEffects } from '../testing/asyncEvents';
import { createFakeServices } from '../testing/createFakeServices';
import { buildAccount } from '../testing/factories';
import { getRequests, mockResponse } from '../testing/mockApi';
import { renderWithProviders } from '../testing/renderScreen';
import { useNotificationSetting } from './useNotificationSetting';

function NotificationToggle() {
  const { isEnabled, isBlocked, setEnabled } = useNotificationSetting();
  return (
    <>
      <Switch value={isEnabled} onValueChange={setEnabled} />
      {isBlocked && <Text>Blocked</Text>}
    </>
  );
}

async function renderToggle(permissionStatus) {
  const services = createFakeServices();
  const account = buildAccount();
  services.pushGateway.getPermissionStatus.mockResolvedValue(permissionStatus);
  mockResponse('PATCH /me', ({ body }) => ({ ...account, ...body }));
  renderWithProviders(<NotificationToggle />, { services, account });
  await flushEffects();
  return services.pushGateway;
}

function waitForPatch(body) {
  return waitFor(() => expect(getRequests('PATCH /me')).toMatchObject([{ body }]));
}

test('a refused permission shows the toggle off and blocked', async () => {
  await renderToggle('denied');

  expect(screen.getByRole('switch')).not.toBeChecked();
  expect(screen.getByText('Blocked')).toBeOnTheScreen();
});

test('refusing the prompt keeps e-mail enabled', async () => {
  const pushGateway = await renderToggle('undetermined');
  pushGateway.register.mockResolvedValue(null);

  fireEvent.press(screen.getByRole('switch'));

  await waitForPatch({ notificationsEnabled: true });
});

test('switching off disables notifications on the server', async () => {
  await renderToggle('granted');

  fireEvent.press(screen.getByRole('switch'));

  await waitForPatch({ notificationsEnabled: false });
});

test('turns on after the permission is granted in the settings', async () => {
  const pushGateway = await renderToggle('denied');
  pushGateway.getPermissionStatus.mockResolvedValue('granted');

  await returnToForeground();

  expect(screen.getByRole('switch')).toBeChecked();
});
