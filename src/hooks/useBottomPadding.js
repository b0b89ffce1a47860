import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../constants/theme';

/**
 * Returns the padding beneath buttons at the bottom edge of the window. The inset on iOS includes a
 * gap above the home indicator. On Android it ends at the edge of the navigation bar.
 */
export function useBottomPadding() {
  const { bottom } = useSafeAreaInsets();
  return Platform.OS === 'android' ? bottom + spacing.md : Math.max(bottom, spacing.md);
}
