import { Image } from 'expo-image';

import { buildAuthHeaders } from '../api/client';
import { clearImageCache } from './imageCache';

const IMAGE_SIZES = ['thumbnail', 'full'];

function buildCacheKey(mediaId, size) {
  return `${mediaId}-${size}`;
}

/** Builds expo-image and expo-video sources for files that need the session token. */
export function createMediaSources({ apiUrl, tokenStore }) {
  async function buildSource(path) {
    const token = await tokenStore.readToken();
    return { uri: `${apiUrl}${path}`, headers: buildAuthHeaders(token) };
  }

  async function getImageSource({ mediaId, size }) {
    const query = size === 'thumbnail' ? '?size=thumbnail' : '';
    const source = await buildSource(`/media/${mediaId}${query}`);
    return { ...source, cacheKey: buildCacheKey(mediaId, size) };
  }

  function getVideoSource({ mediaId }) {
    return buildSource(`/media/${mediaId}`);
  }

  /** expo-image cannot evict one entry, so this clears the cache if it holds the image. */
  async function evictImage(mediaId) {
    const cachePaths = await Promise.all(
      IMAGE_SIZES.map((size) => Image.getCachePathAsync(buildCacheKey(mediaId, size))),
    );
    if (cachePaths.some(Boolean)) {
      await clearImageCache();
    }
  }

  return { getImageSource, getVideoSource, evictImage };
}
