import { Image } from 'expo-image';

import { createFakeServices } from '../testing/createFakeServices';
import { createMediaSources } from './mediaSources';

jest.mock('expo-image', () => ({
  Image: { getCachePathAsync: jest.fn(), clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));

const mediaSources = createMediaSources(createFakeServices({ token: 'session-token' }));
const headers = { Authorization: 'Bearer session-token' };

test.each([
  ['thumbnail', 'http://localhost:8080/media/media-1?size=thumbnail'],
  ['full', 'http://localhost:8080/media/media-1'],
])('builds the %s image source with the token in a header', async (size, uri) => {
  const actual = await mediaSources.getImageSource({ mediaId: 'media-1', size });

  expect(actual).toEqual({ uri, headers, cacheKey: `media-1-${size}` });
});

test('builds the video source with the token in a header', async () => {
  const actual = await mediaSources.getVideoSource({ mediaId: 'media-1' });

  expect(actual).toEqual({ uri: 'http://localhost:8080/media/media-1', headers });
});

describe('evictImage', () => {
  beforeEach(() => {
    Image.getCachePathAsync.mockImplementation(async (key) =>
      key === 'media-1-thumbnail' ? '/cache/entry' : null,
    );
  });

  test('clears the cache if it holds the image', async () => {
    await mediaSources.evictImage('media-1');

    expect(Image.clearDiskCache).toHaveBeenCalled();
    expect(Image.clearMemoryCache).toHaveBeenCalled();
  });

  test('keeps the cache if it does not hold the image', async () => {
    await mediaSources.evictImage('media-2');

    expect(Image.clearDiskCache).not.toHaveBeenCalled();
  });
});
