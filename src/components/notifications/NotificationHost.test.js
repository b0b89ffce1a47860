import { act, screen, waitFor } from '@testing-library/react-native';

import { subscribeToServerEvents } from '../../api/events';
import { usePushPermissionStore } from '../../stores/pushPermissionStore';
import { flushEffects } from '../../testing/asyncEvents';
import { createFakeServices } from '../../testing/createFakeServices';
import { buildAccount, buildNotification } from '../../testing/factories';
import { getRequests } from '../../testing/mockApi';
import { renderWithProviders } from '../../testing/renderScreen';
import { pressButton } from '../../testing/screenSteps';
import NotificationHost from './NotificationHost';

jest.mock('../../api/events', () => ({ subscribeToServerEvents: jest.fn() }));

const message = buildNotification();

async function renderHost({ permissionStatus = 'granted', ...accountOverrides } = {}) {
  const services = createFakeServices();
  const { pushGateway } = services;
  const onOpen = jest.fn();
  const account = buildAccount({ pushId: 'test-push-id', ...accountOverrides });
  pushGateway.getPermissionStatus.mockResolvedValue(permissionStatus);
  renderWithProviders(<NotificationHost onOpen={onOpen} />, { services, account });
  await flushEffects();
  return { pushGateway, onOpen };
}

beforeEach(() => usePushPermissionStore.setState({ status: 'loading' }));
afterEach(() => jest.useRealTimers());

describe('banner', () => {
  test('a tap opens the issue', async () => {
    const { pushGateway, onOpen } = await renderHost();
    act(() => pushGateway.emitMessage(message));

    await pressButton(/New task #1042/);

    expect(onOpen).toHaveBeenCalledWith({ issueId: message.issueId });
  });

  test('shows the latest of several messages and counts the others', async () => {
    const { pushGateway } = await renderHost();

    act(() =>
      ['First', 'Second', 'Third'].forEach((title) =>
        pushGateway.emitMessage(buildNotification({ title })),
      ),
    );

    expect(screen.getByText('Third')).toBeOnTheScreen();
    expect(screen.getByText('and 2 earlier updates')).toBeOnTheScreen();
  });

  test('closes by itself', async () => {
    jest.useFakeTimers();
    const { pushGateway } = await renderHost();
    act(() => pushGateway.emitMessage(message));

    act(() => jest.advanceTimersByTime(6000));

    expect(screen.queryByText(message.title)).toBeNull();
  });
});

test('a tapped system notification opens the issue', async () => {
  const { pushGateway, onOpen } = await renderHost();

  pushGateway.emitOpen({ issueId: message.issueId });

  expect(onOpen).toHaveBeenCalledWith({ issueId: message.issueId });
});

test.each([
  ['ready', 1],
  ['notification', 1],
  ['issue', 0],
])('the server event %s causes %i checks for messages', async (type, expectedCount) => {
  const { pushGateway } = await renderHost();
  pushGateway.checkMessages.mockClear();

  const [handleEvent] = subscribeToServerEvents.mock.lastCall;
  handleEvent({ type });

  expect(pushGateway.checkMessages).toHaveBeenCalledTimes(expectedCount);
});

test.each([
  ['staff', 'undetermined', 1],
  ['admin', 'undetermined', 1],
  ['user', 'undetermined', 0],
  ['staff', 'denied', 0],
])(
  'at sign-in as %s with the permission %s, prompts %i times',
  async (role, permissionStatus, expectedCount) => {
    const { pushGateway } = await renderHost({ role, permissionStatus });

    expect(pushGateway.register).toHaveBeenCalledTimes(expectedCount);
  },
);

test("sends this device's pushId to the server", async () => {
  await renderHost({ pushId: 'another-device' });

  await waitFor(() =>
    expect(getRequests('PATCH /me')).toMatchObject([{ body: { pushId: 'test-push-id' } }]),
  );
});
