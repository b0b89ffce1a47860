import { buildAttachment, createTestId } from '../testing/factories';
import { uploadMedia } from './media';
import { STALL_TIMEOUT_MS } from './stallTimeout';

const mediaId = createTestId();

function startUpload(uploadFile) {
  return uploadMedia(
    { mediaId, issueId: createTestId(), attachment: buildAttachment() },
    { mediaFiles: { uploadFile }, signal: new AbortController().signal, onProgress: () => {} },
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('aborts an upload that stalls', async () => {
  const uploadFile = jest.fn(() => new Promise(() => {}));
  const errorPromise = startUpload(uploadFile).catch((error) => error);

  await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS);

  expect(await errorPromise).toMatchObject({ code: 'timeout' });
  expect(uploadFile.mock.calls[0][0].signal.aborted).toBe(true);
});

it('lets a slow upload finish while it makes progress', async () => {
  async function uploadSlowly({ onProgress }) {
    for (const fraction of [0.25, 0.5, 0.75, 1]) {
      jest.advanceTimersByTime(STALL_TIMEOUT_MS - 1);
      onProgress(fraction);
    }
    const upload = { id: mediaId, objectKey: 'key', type: 'image', bytes: 1 };
    return { status: 201, body: JSON.stringify(upload) };
  }
  const uploadFile = jest.fn(uploadSlowly);

  await expect(startUpload(uploadFile)).resolves.toMatchObject({ id: mediaId });
  expect(uploadFile.mock.calls[0][0].signal.aborted).toBe(false);
});

it("treats a captive portal's 200 page as a network failure", async () => {
  const uploadToPortal = async () => ({ status: 200, body: '<html>Sign in to Wi-Fi</html>' });

  await expect(startUpload(uploadToPortal)).rejects.toMatchObject({ code: 'network_error' });
});
