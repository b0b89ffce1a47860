import { useCallback, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing, statusAppearance } from '../../constants/theme';
import { useBottomBarHeight } from '../../hooks/useBottomBar';
import { useServices } from '../../hooks/useServices';
import { SnackbarContext } from '../../hooks/useSnackbar';
import Icon from '../Icon';
import Text from '../Text';

const variants = {
  success: { icon: 'checkmark-circle', color: statusAppearance.resolved.stripe, durationMs: 4000 },
  error: { icon: 'alert-circle', color: statusAppearance.overdue.stripe, durationMs: 7000 },
  info: { icon: 'information-circle', color: colors.primaryBorder, durationMs: 6000 },
};

export default function SnackbarProvider({ children }) {
  const { haptics } = useServices();
  const bottomOffset = Math.max(useBottomBarHeight(), useSafeAreaInsets().bottom);
  const [snackbar, setSnackbar] = useState({ key: 0, isVisible: false, variant: 'success' });
  const { icon, color, durationMs } = variants[snackbar.variant];

  const showSnackbar = useCallback(
    (message, { variant = 'success' } = {}) => {
      // A new key remounts the snackbar, which restarts its timeout.
      setSnackbar(({ key }) => ({ key: key + 1, isVisible: true, variant, message }));
      AccessibilityInfo.announceForAccessibility(message);
      if (variant === 'success') {
        haptics.notifySuccess();
      } else if (variant === 'error') {
        haptics.notifyError();
      }
    },
    [haptics],
  );

  return (
    <SnackbarContext value={showSnackbar}>
      {children}
      <KeyboardStickyView style={styles.overlay}>
        <Snackbar
          key={snackbar.key}
          visible={snackbar.isVisible}
          duration={durationMs}
          onDismiss={() => setSnackbar((current) => ({ ...current, isVisible: false }))}
          pointerEvents="none"
          wrapperStyle={{ paddingBottom: bottomOffset }}
          style={styles.snackbar}
        >
          <View role="status" style={styles.content}>
            <Icon name={icon} color={color} />
            <Text variant="label" color={colors.white} style={styles.message}>
              {snackbar.message}
            </Text>
          </View>
        </Snackbar>
      </KeyboardStickyView>
    </SnackbarContext>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  snackbar: {
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.md,
    borderRadius: radii.field,
  },
  content: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  message: { flex: 1 },
});
