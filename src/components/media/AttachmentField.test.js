import { fireEvent, screen } from '@testing-library/react-native';
import { Camera, cameraHandle } from 'expo-camera';

import CaptureScreen from '../../screens/CaptureScreen';
import { returnToForeground } from '../../testing/appState';
import { buildAttachment } from '../../testing/factories';
import { flushEffects } from '../../testing/asyncEvents';
import { renderScreen } from '../../testing/renderScreen';
import { pressButton } from '../../testing/screenSteps';
import AttachmentField from './AttachmentField';

const fourPhotos = Array.from({ length: 4 }, () => buildAttachment());

async function renderField(props) {
  const onChange = jest.fn();
  const result = renderScreen(<AttachmentField attachments={[]} onChange={onChange} {...props} />, {
    screens: { Capture: CaptureScreen },
  });
  await flushEffects();
  return { ...result, onChange };
}

function mockCameraPermission(status) {
  Camera.getCameraPermissionsAsync.mockResolvedValue({ status });
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ status });
}

beforeEach(() => mockCameraPermission('granted'));

test('appends a photo from the library', async () => {
  const { onChange } = await renderField({ attachments: [fourPhotos[0]] });

  await pressButton('Library');

  expect(onChange).toHaveBeenCalledWith([
    fourPhotos[0],
    expect.objectContaining({ mimeType: 'image/jpeg' }),
  ]);
});

test('appends a photo from the camera once', async () => {
  cameraHandle.takePictureAsync.mockResolvedValue({ uri: 'file:///camera.jpg' });
  const { onChange } = await renderField();

  await pressButton('Camera');
  fireEvent(screen.getByTestId('camera-view'), 'cameraReady');
  await pressButton('Take photo');

  expect(onChange.mock.calls).toEqual([[[expect.objectContaining({ type: 'image' })]]]);
});

test('offers the library only the remaining photos, and no video beside them', async () => {
  const { services } = await renderField({ attachments: [fourPhotos[0]], allowsVideo: true });

  await pressButton('Library');

  expect(services.mediaPicker.pickFromLibrary).toHaveBeenCalledWith({
    selectionLimit: 3,
    allowsVideo: false,
  });
});

test.each(['Camera', 'Library'])('%s refuses a fifth photo with the limit', async (label) => {
  const { onChange } = await renderField({ attachments: fourPhotos });

  await pressButton(label);

  expect(screen.getByRole('alert')).toHaveTextContent(/up to 4 photos/);
  expect(onChange).not.toHaveBeenCalled();
});

test('names 60 seconds when a video is too long', async () => {
  const { services } = await renderField({ allowsVideo: true });
  services.mediaPicker.pickFromLibrary.mockResolvedValue([
    { type: 'video', mimeType: 'video/mp4', durationMs: 75_000 },
  ]);

  await pressButton('Library');

  expect(screen.getByRole('alert')).toHaveTextContent(/60 seconds/);
});

test('stays usable after the picker fails', async () => {
  const { services } = await renderField();
  services.mediaPicker.pickFromLibrary.mockRejectedValue(new Error('export failed'));

  await pressButton('Library');

  expect(screen.getByRole('alert')).toHaveTextContent(/could not be added/);
  expect(screen.getByRole('button', { name: 'Library' })).toBeEnabled();
});

test('tells the form while a file is being prepared', async () => {
  const onPreparingChange = jest.fn();
  await renderField({ onPreparingChange });

  await pressButton('Library');

  expect(onPreparingChange.mock.calls).toEqual([[true], [false]]);
});

test('removes the chosen photo', async () => {
  const { onChange } = await renderField({ attachments: fourPhotos.slice(0, 2) });

  await pressButton('Remove photo 1');

  expect(onChange).toHaveBeenCalledWith([fourPhotos[1]]);
});

test("shows each file's upload progress", async () => {
  await renderField({ attachments: fourPhotos, uploadProgress: { [fourPhotos[0].id]: 0.4 } });

  expect(screen.getByRole('progressbar', { name: 'Uploading' })).toHaveAccessibilityValue({
    now: 40,
  });
});

describe.each([
  ['Camera', /The camera is turned off/],
  ['Library', /Photo access is turned off/],
])('with the %s permission denied', (label, explanation) => {
  let services;

  function setPermissionDenied(isDenied) {
    mockCameraPermission(isDenied ? 'denied' : 'granted');
    services.mediaPicker.isLibraryDenied.mockResolvedValue(isDenied);
  }

  beforeEach(async () => {
    mockCameraPermission('undetermined');
    ({ services } = await renderField());
    setPermissionDenied(true);
    await pressButton(label);
  });

  test('explains why it is needed', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(explanation);
  });

  test("opens the phone's settings", async () => {
    await pressButton('Open settings');

    expect(services.systemSettings.openAppSettings).toHaveBeenCalled();
  });

  test('recovers on return from the settings', async () => {
    setPermissionDenied(false);

    await returnToForeground();

    expect(screen.queryByRole('alert')).toBeNull();
  });
});
