import { useEffect, useState } from 'react';

import { useAccount } from './useAccount';
import { useIsOffline } from './useIsOffline';
import { useServices } from './useServices';

async function loadSource({ mediaFiles, mediaSources }, { accountId, id, type, fileName, size }) {
  if (!fileName) {
    return type === 'video'
      ? mediaSources.getVideoSource({ mediaId: id })
      : mediaSources.getImageSource({ mediaId: id, size });
  }
  const uri = await mediaFiles.getFileUri({ accountId, fileName });
  if (!uri) {
    throw new Error(`no stored file has fileName ${fileName}`);
  }
  return { uri };
}

/**
 * Resolves the source of `media`, which is a Media object of the API or an unsent attachment.
 * `size` is `thumbnail` or `full`. The view calls `markFailed` if it cannot load the source.
 */
export function useMediaSource({ id, type, fileName }, size) {
  const services = useServices();
  const accountId = useAccount()?.id;
  const isOffline = useIsOffline();
  const [source, setSource] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);
  const [wasOffline, setWasOffline] = useState(isOffline);

  // A change of connectivity retries a failed load.
  if (wasOffline !== isOffline) {
    setWasOffline(isOffline);
    setHasFailed(false);
  }

  useEffect(() => {
    if (hasFailed) {
      return undefined;
    }
    let isCurrent = true;
    loadSource(services, { accountId, id, type, fileName, size }).then(
      (loadedSource) => isCurrent && setSource(loadedSource),
      () => isCurrent && setHasFailed(true),
    );
    return () => {
      isCurrent = false;
    };
  }, [services, accountId, id, type, fileName, size, hasFailed]);

  return {
    source,
    hasFailed,
    markFailed: () => setHasFailed(true),
    retryLoad: () => setHasFailed(false),
  };
}
