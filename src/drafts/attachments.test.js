import { LIMITS } from '../api/contract';
import { createFakeServices } from '../testing/createFakeServices';
import { buildAttachment } from '../testing/factories';
import { appendAssets } from './attachments';

const photo = { type: 'image', uri: 'file:///photo.heic' };
const video = {
  type: 'video',
  uri: 'file:///video.mov',
  mimeType: 'video/quicktime',
  durationMs: 30_000,
};
let storage;

beforeEach(() => {
  storage = { ...createFakeServices(), accountId: 'account-1' };
});

test('stores a photo as a JPEG within the pixel limit', async () => {
  const { attachments } = await appendAssets([], [photo], storage);

  expect(storage.mediaPicker.convertToJpeg).toHaveBeenCalledWith(
    expect.objectContaining({ maxPixels: 2048 }),
  );
  expect(attachments).toMatchObject([{ type: 'image', mimeType: 'image/jpeg' }]);
  expect(await storage.mediaFiles.listFileNames('account-1')).toEqual([attachments[0].fileName]);
});

test('compresses a photo further if it exceeds the size limit', async () => {
  storage.mediaFiles.storeFile
    .mockResolvedValueOnce({ bytes: LIMITS.imageMaxBytes + 1 })
    .mockResolvedValueOnce({ bytes: LIMITS.imageMaxBytes });

  const actual = await appendAssets([], [photo], storage);

  expect(actual).toMatchObject({ attachments: [{ bytes: LIMITS.imageMaxBytes }], refusal: null });
});

test.each([
  ['imageTooLarge', photo, LIMITS.imageMaxBytes],
  ['videoTooLarge', video, LIMITS.videoMaxBytes],
])('refuses and deletes an oversized file with %s', async (refusal, asset, maxBytes) => {
  storage.mediaFiles.storeFile.mockResolvedValue({ bytes: maxBytes + 1 });

  expect(await appendAssets([], [asset], storage)).toEqual({ attachments: [], refusal });
  expect(storage.mediaFiles.deleteFile).toHaveBeenCalledTimes(1);
});

test('keeps the first four of five photos', async () => {
  const { attachments, refusal } = await appendAssets([], Array(5).fill(photo), storage);

  expect(attachments).toHaveLength(4);
  expect(refusal).toBe('photoLimit');
});

test('keeps the readable photos of a selection', async () => {
  storage.mediaPicker.convertToJpeg.mockRejectedValueOnce(new Error('cannot decode'));

  const { attachments, refusal } = await appendAssets([], [photo, photo], storage);

  expect(attachments).toHaveLength(1);
  expect(refusal).toBe('unreadable');
});

test("accepts a recorder's overshoot of less than a second", async () => {
  const { attachments } = await appendAssets([], [{ ...video, durationMs: 60_999 }], storage);

  expect(attachments).toMatchObject([{ type: 'video', durationSec: 60 }]);
});

test.each([
  ['videoTooLong', { durationMs: 61_000 }],
  ['videoFormat', { mimeType: 'video/webm' }],
])('refuses a video with %s', async (refusal, overrides) => {
  const actual = await appendAssets([], [{ ...video, ...overrides }], storage);

  expect(actual).toEqual({ attachments: [], refusal });
});

test.each([
  ['image', video],
  ['video', photo],
  ['video', video],
])('keeps a video apart from other files when the first is of type %s', async (type, asset) => {
  const attachments = [buildAttachment({ type })];

  expect(await appendAssets(attachments, [asset], storage)).toEqual({
    attachments,
    refusal: 'mixedMedia',
  });
});
