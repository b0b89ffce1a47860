import { act, fireEvent, screen } from '@testing-library/react-native';
import { cameraHandle } from 'expo-camera';

import { flushEffects } from '../testing/asyncEvents';
import { renderScreen } from '../testing/renderScreen';
import { pressButton } from '../testing/screenSteps';
import CaptureScreen from './CaptureScreen';

function renderCamera({ allowsVideo = true, isReady = true } = {}) {
  const { navigation } = renderScreen(<CaptureScreen />, {
    params: { allowsVideo, returnRouteName: 'Tabs' },
  });
  if (isReady) {
    fireEvent(screen.getByTestId('camera-view'), 'cameraReady');
  }
  return { getCapturedAsset: () => navigation.getCurrentRoute().params?.capturedAsset };
}

async function startRecording() {
  cameraHandle.recordAsync.mockReturnValue(
    new Promise((resolve) => {
      cameraHandle.stopRecording.mockImplementation(() => resolve({ uri: 'file:///video.mov' }));
    }),
  );
  fireEvent.press(screen.getByRole('tab', { name: 'Video' }));
  await pressButton('Start recording');
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('disables the shutter until the camera is ready', () => {
  renderCamera({ isReady: false });

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
});

test('offers no video mode for a form that takes only photos', () => {
  renderCamera({ allowsVideo: false });

  expect(screen.queryByRole('tab', { name: 'Video' })).toBeNull();
});

test('allows another attempt after the camera fails', async () => {
  cameraHandle.takePictureAsync.mockRejectedValue(new Error('capture failed'));
  renderCamera();

  await pressButton('Take photo');

  expect(screen.getByRole('alert')).toHaveTextContent(/The camera did not work/);
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});

test('records muted 720p H.264 for at most 60 seconds', async () => {
  renderCamera();

  await startRecording();

  expect(screen.getByTestId('camera-view').props).toMatchObject({
    mode: 'video',
    mute: true,
    videoQuality: '720p',
  });
  expect(cameraHandle.recordAsync).toHaveBeenCalledWith(
    expect.objectContaining({ codec: 'avc1', maxDuration: 60 }),
  );
});

test('shows the elapsed time while recording', async () => {
  renderCamera();
  await startRecording();

  act(() => jest.advanceTimersByTime(12_000));

  expect(screen.getByRole('timer')).toHaveTextContent('0:12 / 1:00');
});

test('returns the recording with its duration', async () => {
  const { getCapturedAsset } = renderCamera();
  await startRecording();
  act(() => jest.advanceTimersByTime(30_000));

  await pressButton('Stop recording');

  expect(getCapturedAsset()).toEqual({
    type: 'video',
    uri: 'file:///video.mov',
    mimeType: 'video/quicktime',
    durationMs: 30_000,
  });
});

test('discards a recording that completes after the screen is closed', async () => {
  const { getCapturedAsset } = renderCamera();
  await startRecording();

  await pressButton('Close');
  cameraHandle.stopRecording();
  await flushEffects();

  expect(getCapturedAsset()).toBeUndefined();
});
