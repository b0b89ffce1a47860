import { StyleSheet, View } from 'react-native';

import { colors, shadows, spacing } from '../constants/theme';
import { useBottomBarLayout } from '../hooks/useBottomBar';
import { useBottomPadding } from '../hooks/useBottomPadding';
import ButtonRow from './ButtonRow';
import Text from './Text';

/** The bar of main actions at the bottom of a screen. `hint` says why they are disabled. */
export default function ActionBar({ hint, children }) {
  const bottomPadding = useBottomPadding();
  const handleLayout = useBottomBarLayout();

  return (
    <View onLayout={handleLayout} style={[styles.bar, { paddingBottom: bottomPadding }]}>
      {Boolean(hint) && (
        <Text variant="meta" align="center">
          {hint}
        </Text>
      )}
      <ButtonRow>{children}</ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    backgroundColor: colors.card,
    boxShadow: shadows.bar,
  },
});
