import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_HEIGHT = 700;

/** Reports whether the phone is so short that illustrations should give way to text and actions. */
export function useIsWindowShort() {
  return useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
}
