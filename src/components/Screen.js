import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing } from '../constants/theme';
import LightStatusBar from './LightStatusBar';

/** The frame of a route. `dark` also makes the status bar's content light. */
export default function Screen({ dark = false, edgeToEdge = false, style, children }) {
  const insets = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;

  return (
    <View
      style={[
        styles.screen,
        dark && styles.dark,
        isTab && styles.tab,
        !edgeToEdge && { paddingTop: Math.max(insets.top, spacing.card) },
        style,
      ]}
    >
      {dark && <LightStatusBar />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  dark: { backgroundColor: colors.darkPage },
  // The tab bar overlaps the screen so that the background shows beside its rounded corners.
  tab: { paddingBottom: radii.sheet },
});
