import * as ImagePicker from 'expo-image-picker';

import { mediaPicker } from './mediaPicker';

jest.mock('expo-image-manipulator', () => ({}));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  getMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));

test.each([
  ['denied', true],
  ['undetermined', false],
  ['granted', false],
])('with the permission %s, isLibraryDenied is %p', async (status, expected) => {
  ImagePicker.getMediaLibraryPermissionsAsync.mockResolvedValue({ status });

  expect(await mediaPicker.isLibraryDenied()).toBe(expected);
});

test('returns no assets if the picker is cancelled', async () => {
  expect(await mediaPicker.pickFromLibrary({ selectionLimit: 4 })).toEqual([]);
});

test('offers only images, up to the selection limit', async () => {
  await mediaPicker.pickFromLibrary({ selectionLimit: 3, allowsVideo: false });

  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      mediaTypes: ['images'],
      allowsMultipleSelection: true,
      selectionLimit: 3,
    }),
  );
});

test('exports videos as 720p H.264', async () => {
  await mediaPicker.pickFromLibrary({ selectionLimit: 4, allowsVideo: true });

  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      mediaTypes: ['images', 'videos'],
      videoExportPreset: ImagePicker.VideoExportPreset.H264_1280x720,
    }),
  );
});

test("returns a video's duration in milliseconds", async () => {
  const video = { type: 'video', uri: 'file:///video.mp4', mimeType: 'video/mp4' };
  ImagePicker.launchImageLibraryAsync.mockResolvedValueOnce({
    assets: [{ ...video, duration: 30_000 }],
  });

  const actual = await mediaPicker.pickFromLibrary({ selectionLimit: 4, allowsVideo: true });

  expect(actual).toEqual([{ ...video, durationMs: 30_000 }]);
});
