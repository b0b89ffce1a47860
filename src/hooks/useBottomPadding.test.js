import { renderHook } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { useBottomPadding } from './useBottomPadding';

test.each([
  [0, { ios: 12, android: 12 }],
  [48, { ios: 48, android: 60 }],
])('leaves a gap above the system bar for an inset of %i', (bottom, expectedPaddings) => {
  const wrapper = ({ children }) => (
    <SafeAreaInsetsContext value={{ bottom }}>{children}</SafeAreaInsetsContext>
  );

  const { result } = renderHook(useBottomPadding, { wrapper });

  expect(result.current).toBe(expectedPaddings[Platform.OS]);
});
