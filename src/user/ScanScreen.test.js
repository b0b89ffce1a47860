import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { AppState } from 'react-native';

import { returnToForeground } from '../testing/appState';
import { buildArea, TEST_QR_TOKEN } from '../testing/factories';
import { getRequests, mockFailure, mockNetworkFailure, mockResponse } from '../testing/mockApi';
import { renderScreen, TEST_ROUTE_NAME } from '../testing/renderScreen';
import { pressButton } from '../testing/screenSteps';
import { buildQrPayload } from '../utils/qrPayload';
import ScanScreen from './ScanScreen';

const LOOKUP_ROUTE = 'GET /areas/by-token/{qrToken}';
const NOT_REGISTERED = 'This code is not registered.';
const area = buildArea();

async function scanPayload(data = buildQrPayload(TEST_QR_TOKEN)) {
  const camera = await screen.findByTestId('camera-view');
  await act(async () => fireEvent(camera, 'barcodeScanned', { data }));
}

function waitForNewIssue(navigation) {
  return waitFor(() => expect(navigation.getCurrentRoute().name).toBe('NewIssue'));
}

async function scanRegisteredCode() {
  mockResponse(LOOKUP_ROUTE, area);
  const result = renderScreen(<ScanScreen />);
  await scanPayload();
  await waitForNewIssue(result.navigation);
  return result;
}

function setCameraPermission(status) {
  Camera.getCameraPermissionsAsync.mockResolvedValue({ status });
}

beforeEach(() => setCameraPermission('granted'));

describe('a registered code', () => {
  test('opens New Issue with its area and a haptic', async () => {
    const { navigation, services } = await scanRegisteredCode();

    expect(navigation.getCurrentRoute().params).toEqual({ area, qrToken: TEST_QR_TOKEN });
    expect(services.haptics.notifySuccess).toHaveBeenCalledTimes(1);
  });

  test('is offered, not opened, on return from New Issue', async () => {
    const { navigation } = await scanRegisteredCode();
    act(() => navigation.goBack());

    await scanPayload();
    expect(navigation.getCurrentRoute().name).toBe(TEST_ROUTE_NAME);

    await pressButton('Report a problem here');
    expect(navigation.getCurrentRoute()).toMatchObject({ name: 'NewIssue', params: { area } });
  });

  test('is offered, not opened, on return from the New Issue that its link opened', async () => {
    mockResponse(LOOKUP_ROUTE, area);
    const { navigation } = renderScreen(<ScanScreen />);
    await act(async () => navigation.navigate('NewIssue', { qrToken: TEST_QR_TOKEN }));
    act(() => navigation.goBack());

    await scanPayload();

    expect(await screen.findByRole('button', { name: 'Report a problem here' })).toBeOnTheScreen();
  });

  test('opens at once again after the app has been reopened', async () => {
    const { navigation } = await scanRegisteredCode();
    act(() => navigation.goBack());
    await returnToForeground();

    await scanPayload();

    await waitForNewIssue(navigation);
  });
});

test('a code is looked up once, however many frames show it', async () => {
  renderScreen(<ScanScreen />);

  await scanPayload();
  await screen.findByText('Checking the code…');
  await scanPayload();
  mockFailure(LOOKUP_ROUTE, 'area_not_found');
  await screen.findByText(NOT_REGISTERED);
  await scanPayload();

  expect(getRequests(LOOKUP_ROUTE)).toHaveLength(1);
});

test('"Scan again" looks a refused code up again', async () => {
  mockFailure(LOOKUP_ROUTE, 'area_not_found');
  const { navigation } = renderScreen(<ScanScreen />);
  await scanPayload();

  await pressButton('Scan again');
  mockResponse(LOOKUP_ROUTE, area);
  await scanPayload();

  await waitForNewIssue(navigation);
});

test("a 409 explains that the code is another hospital's", async () => {
  mockFailure(LOOKUP_ROUTE, 'hospital_mismatch');
  renderScreen(<ScanScreen />);

  await scanPayload();

  expect(await screen.findByText('This code belongs to another hospital.')).toBeOnTheScreen();
});

test('a payload that is not an area code is ignored', async () => {
  renderScreen(<ScanScreen />);

  await scanPayload(`https://example.org/area/${TEST_QR_TOKEN}`);

  expect(getRequests(LOOKUP_ROUTE)).toEqual([]);
  expect(screen.queryByText(NOT_REGISTERED)).toBeNull();
});

test('after a network failure, New Issue opens with the token alone', async () => {
  mockNetworkFailure(LOOKUP_ROUTE);
  const { navigation } = renderScreen(<ScanScreen />);

  await scanPayload();

  await waitForNewIssue(navigation);
  expect(navigation.getCurrentRoute().params).toEqual({ qrToken: TEST_QR_TOKEN });
});

test('a token of the wrong length is refused even offline', async () => {
  renderScreen(<ScanScreen />, { isOffline: true });

  await scanPayload(buildQrPayload('short'));

  expect(await screen.findByText(NOT_REGISTERED)).toBeOnTheScreen();
});

describe('the camera', () => {
  function moveToBackground() {
    const listeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
    act(() => listeners.forEach((listener) => listener('background')));
  }

  test('stops when the screen loses focus', async () => {
    renderScreen(<ScanScreen />);

    await pressButton('Choose the area from a list');

    expect(screen.queryByTestId('camera-view', { includeHiddenElements: true })).toBeNull();
  });

  test('stops in the background', async () => {
    renderScreen(<ScanScreen />);
    await screen.findByTestId('camera-view');

    moveToBackground();

    expect(screen.queryByTestId('camera-view')).toBeNull();
  });

  test('has its torch on only until it stops', async () => {
    renderScreen(<ScanScreen />);
    await pressButton('Turn the torch on');
    expect(screen.getByTestId('camera-view')).toHaveProp('enableTorch', true);

    moveToBackground();
    await returnToForeground();

    expect(screen.getByTestId('camera-view')).toHaveProp('enableTorch', false);
  });

  test('can be retried after it failed to start', async () => {
    renderScreen(<ScanScreen />);
    fireEvent(await screen.findByTestId('camera-view'), 'mountError');

    await pressButton('Retry');

    expect(screen.getByTestId('camera-view')).toBeOnTheScreen();
  });

  test('permission is requested only after a tap', async () => {
    setCameraPermission('undetermined');
    renderScreen(<ScanScreen />);
    await screen.findByText('Scan a code to report a problem');
    expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();

    await pressButton('Turn on the camera');

    expect(await screen.findByTestId('camera-view')).toBeOnTheScreen();
  });

  test('starts without the settings if the system can still prompt', async () => {
    setCameraPermission('denied');
    const { services } = renderScreen(<ScanScreen />);

    await pressButton('Open settings');

    expect(await screen.findByTestId('camera-view')).toBeOnTheScreen();
    expect(services.systemSettings.openAppSettings).not.toHaveBeenCalled();
  });

  test('starts on return from the settings that allowed it', async () => {
    setCameraPermission('denied');
    Camera.requestCameraPermissionsAsync.mockResolvedValueOnce({ status: 'denied' });
    const { services } = renderScreen(<ScanScreen />);

    await pressButton('Open settings');
    setCameraPermission('granted');
    await returnToForeground();

    expect(services.systemSettings.openAppSettings).toHaveBeenCalled();
    expect(await screen.findByTestId('camera-view')).toBeOnTheScreen();
  });
});
