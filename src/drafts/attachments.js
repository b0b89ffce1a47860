import { randomUUID } from 'expo-crypto';

import { LIMITS } from '../api/contract';

const JPEG_QUALITIES = [0.75, 0.4];
const VIDEO_EXTENSIONS = { 'video/mp4': 'mp4', 'video/quicktime': 'mov' };

/** `reason` is a key of `media:refusal`. */
class AttachmentRefusal extends Error {
  constructor(reason) {
    super(`attachment refused with reason ${reason}`);
    this.reason = reason;
  }
}

/** Returns why a file of `type` cannot join `attachments`, or null if it can. */
export function findCountRefusal(attachments, type) {
  if (attachments.length > 0 && (type === 'video' || attachments[0].type === 'video')) {
    return 'mixedMedia';
  }
  return attachments.length >= LIMITS.photoMaxCount ? 'photoLimit' : null;
}

async function storeImage(asset, { accountId, mediaFiles, mediaPicker }) {
  const id = randomUUID();
  const fileName = `${id}.jpg`;
  const maxPixels = LIMITS.imageMaxPixels;
  for (const quality of JPEG_QUALITIES) {
    const sourceUri = await mediaPicker.convertToJpeg({ uri: asset.uri, maxPixels, quality });
    const { bytes } = await mediaFiles.storeFile({ accountId, fileName, sourceUri });
    if (bytes <= LIMITS.imageMaxBytes) {
      return { id, type: 'image', fileName, mimeType: 'image/jpeg', bytes };
    }
  }
  await mediaFiles.deleteFile({ accountId, fileName });
  throw new AttachmentRefusal('imageTooLarge');
}

async function storeVideo({ uri, mimeType, durationMs }, { accountId, mediaFiles }) {
  // Rounded down as on the server, because recorders overshoot their limit.
  const durationSec = Math.floor((durationMs ?? 0) / 1000);
  if (durationSec > LIMITS.videoMaxSeconds) {
    throw new AttachmentRefusal('videoTooLong');
  }
  if (!VIDEO_EXTENSIONS[mimeType]) {
    throw new AttachmentRefusal('videoFormat');
  }
  const id = randomUUID();
  const fileName = `${id}.${VIDEO_EXTENSIONS[mimeType]}`;
  const { bytes } = await mediaFiles.storeFile({ accountId, fileName, sourceUri: uri });
  if (bytes > LIMITS.videoMaxBytes) {
    await mediaFiles.deleteFile({ accountId, fileName });
    throw new AttachmentRefusal('videoTooLarge');
  }
  return { id, type: 'video', fileName, mimeType, bytes, durationSec };
}

function storeAsset(attachments, asset, storage) {
  const countRefusal = findCountRefusal(attachments, asset.type);
  if (countRefusal) {
    throw new AttachmentRefusal(countRefusal);
  }
  return asset.type === 'video' ? storeVideo(asset, storage) : storeImage(asset, storage);
}

/**
 * Stores each picked or captured asset that is within the limits. `storage` is
 * `{accountId, mediaFiles, mediaPicker}`. Resolves to the extended list of attachments, and to the
 * reason for the first asset that was left out.
 */
export async function appendAssets(currentAttachments, assets, storage) {
  const attachments = [...currentAttachments];
  let refusal = null;
  for (const asset of assets) {
    try {
      attachments.push(await storeAsset(attachments, asset, storage));
    } catch (error) {
      refusal ??= error instanceof AttachmentRefusal ? error.reason : 'unreadable';
    }
  }
  return { attachments, refusal };
}
