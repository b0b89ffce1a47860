import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import Icon from './Icon';
import Text from './Text';

/** Explains a state without content. `children` are the buttons that lead out of it. */
export default function EmptyState({
  icon,
  title,
  message,
  compact = false,
  announce = false,
  children,
}) {
  useAnnouncement(announce && title);

  return (
    <View style={[styles.state, !compact && styles.fullHeight]}>
      <View style={[styles.outerCircle, compact && styles.compactOuterCircle]}>
        <View style={[styles.innerCircle, compact && styles.compactInnerCircle]}>
          <Icon name={icon} size={compact ? 30 : 50} color={colors.primary} />
        </View>
      </View>
      <Text variant={compact ? 'cardTitle' : 'screenTitle'} role="heading" align="center">
        {title}
      </Text>
      {Boolean(message) && (
        <Text variant={compact ? 'body' : 'bodyLarge'} color={colors.body} align="center">
          {message}
        </Text>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { gap: spacing.sm, paddingHorizontal: 14, paddingVertical: spacing.card },
  // The bottom padding lifts the content to the optical centre.
  fullHeight: { flexGrow: 1, justifyContent: 'center', paddingBottom: 48 },
  outerCircle: {
    alignSelf: 'center',
    marginBottom: 14,
    padding: 22,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint,
  },
  compactOuterCircle: { marginBottom: spacing.xs, padding: spacing.md },
  innerCircle: {
    width: 104,
    height: 104,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTintStrong,
  },
  compactInnerCircle: { width: 64, height: 64 },
  actions: { gap: 10, marginTop: spacing.card },
});
