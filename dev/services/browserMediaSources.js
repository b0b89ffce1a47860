import { createMediaSources } from '../../src/services/mediaSources';
import { fetchBlob } from './fetchBlob';

// A media element cannot send headers, so the file is downloaded first.
async function downloadSource({ uri, headers }) {
  return { uri: URL.createObjectURL(await fetchBlob(uri, headers)) };
}

export function createBrowserMediaSources({ apiUrl, tokenStore }) {
  const mediaSources = createMediaSources({ apiUrl, tokenStore });
  return {
    getImageSource: (options) => mediaSources.getImageSource(options).then(downloadSource),
    getVideoSource: (options) => mediaSources.getVideoSource(options).then(downloadSource),
    evictImage: async () => {},
  };
}
