import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanup, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import App from './App';
import { selectLanguage } from './locales';
import { createFakeServices } from './testing/createFakeServices';
import {
  buildAccount,
  buildArea,
  buildIssueCounts,
  buildIssueDetail,
  TEST_QR_TOKEN,
} from './testing/factories';
import { getRequests, mockFailure, mockResponse } from './testing/mockApi';
import { buildQrPayload } from './utils/qrPayload';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const AREA_LINK = buildQrPayload(TEST_QR_TOKEN);

async function launchApp({ role = 'user', token = 'stored-token', initialUrl = null } = {}) {
  const account = buildAccount({ role });
  const services = createFakeServices({ token });
  Linking.getInitialURL.mockResolvedValue(initialUrl);
  mockResponse('POST /auth/session', { token: 'new-token' });
  mockResponse('GET /me', account);
  mockResponse('PATCH /me', ({ body }) => ({ ...account, ...body }));
  mockResponse('GET /areas/by-token/{qrToken}', buildArea({ name: 'Main Entrance' }));
  render(<App services={services} />);
  // Restoring the session takes several promise turns.
  await act(async () => {});
  return services;
}

async function pressSignIn() {
  const signInButton = await screen.findByRole('button', { name: 'Sign in' });
  await act(async () => fireEvent.press(signInButton));
}

// The system delivers a link to every listener, and React Navigation adds one of its own.
function openLink(url) {
  act(() => Linking.addEventListener.mock.calls.forEach(([, handleUrl]) => handleUrl({ url })));
}

afterEach(async () => {
  cleanup();
  await AsyncStorage.clear();
});

describe('routing', () => {
  test.each([
    ['user', ['Report', 'My Issues', 'Profile']],
    ['staff', ['Tasks', 'Profile']],
    ['admin', ['Inbox', 'All Issues', 'Setup', 'Profile']],
  ])('signing in as %s shows the tabs %j', async (role, expectedLabels) => {
    await launchApp({ role, token: null });

    await pressSignIn();

    const tabs = await screen.findAllByRole('tab');
    expect(tabs.map((tab) => tab.props.accessibilityLabel)).toEqual(expectedLabels);
  });

  test('the Inbox tab shows its count', async () => {
    await launchApp({ role: 'admin' });
    mockResponse('GET /issues/counts', buildIssueCounts({ inbox: 6 }));
    expect(await screen.findByRole('tab', { name: 'Inbox, 6 waiting' })).toBeOnTheScreen();
  });

  test('an expired token returns to sign-in', async () => {
    await launchApp({ role: 'admin' });
    await screen.findByRole('tab', { name: 'Inbox' });

    mockFailure('GET /issues/counts', 'unauthenticated');

    expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
  });

  test('a tapped notification opens its issue', async () => {
    const issue = buildIssueDetail();
    const services = await launchApp({ role: 'staff' });
    mockResponse('GET /issues/{id}', issue);
    await waitFor(() => expect(services.pushGateway.onOpen).toHaveBeenCalled());

    act(() => services.pushGateway.emitOpen({ issueId: issue.id }));

    expect(await screen.findByText(issue.description)).toBeOnTheScreen();
  });

  test('a tapped overdue summary lists the overdue issues for an admin', async () => {
    const services = await launchApp({ role: 'admin' });
    await waitFor(() => expect(services.pushGateway.onOpen).toHaveBeenCalled());

    act(() => services.pushGateway.emitOpen({}));

    await waitFor(() =>
      expect(getRequests('GET /issues')).toMatchObject([{ params: { overdue: true } }]),
    );
  });
});

describe('an area link', () => {
  test('opens New Issue from a cold start', async () => {
    await launchApp({ initialUrl: AREA_LINK });
    expect(await screen.findByText(/Main Entrance/)).toBeOnTheScreen();
  });

  test('opens New Issue while the app is running', async () => {
    await launchApp();
    await screen.findByRole('tab', { name: 'Report' });

    openLink(AREA_LINK);

    expect(await screen.findByText(/Main Entrance/)).toBeOnTheScreen();
  });

  test('survives sign-in and its redirect', async () => {
    await launchApp({ token: null, initialUrl: AREA_LINK });

    openLink('hospitalissue://auth?code=test-code');
    await pressSignIn();

    expect(await screen.findByText(/Main Entrance/)).toBeOnTheScreen();
  });

  test('tells staff that it is not for them', async () => {
    await launchApp({ role: 'staff', initialUrl: AREA_LINK });
    expect(await screen.findByText(/Only patients and guardians/)).toBeOnTheScreen();
  });
});

test('sends the chosen language to the server', async () => {
  await selectLanguage('es');

  await launchApp();

  await waitFor(() =>
    expect(getRequests('PATCH /me').map(({ body }) => body)).toContainEqual({ locale: 'es' }),
  );
});
