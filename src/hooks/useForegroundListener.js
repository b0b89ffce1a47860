import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `listener` each time the app returns to the foreground, as from the phone's settings. */
export function useForegroundListener(listener) {
  const handleForeground = useEffectEvent(listener);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') {
        handleForeground();
      }
    });
    return () => subscription.remove();
  }, []);
}
