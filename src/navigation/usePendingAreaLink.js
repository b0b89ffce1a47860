import { useCallback, useEffect, useState } from 'react';
import { Linking } from 'react-native';

import { parseAreaLink } from '../utils/qrPayload';

/** Holds the `qrToken` of the latest area link until it is cleared, so that it survives sign-in. */
export function usePendingAreaLink() {
  const [qrToken, setQrToken] = useState(null);
  const clearLink = useCallback(() => setQrToken(null), []);

  useEffect(() => {
    // Other links, such as the sign-in redirect, leave a pending token in place.
    function handleUrl(url) {
      const linkedToken = parseAreaLink(url);
      if (linkedToken) {
        setQrToken(linkedToken);
      }
    }

    Linking.getInitialURL().then(handleUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, []);

  return { qrToken, clearLink };
}
