import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsWindowShort } from '../hooks/useIsWindowShort';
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
  const hasSmallIcon = useIsWindowShort() || compact;
  useAnnouncement(announce && title);

  return (
    <View style={[styles.state, !compact && styles.fullHeight]}>
      <View style={[styles.outerCircle, hasSmallIcon && styles.smallOuterCircle]}>
        <View style={[styles.innerCircle, hasSmallIcon && styles.smallInnerCircle]}>
          <Icon name={icon} size={hasSmallIcon ? 30 : 50} color={colors.primary} />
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
  state: {
    width: '100%',
    maxWidth: 322,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.card,
  },
  // The bottom padding lifts the content to the optical centre.
  fullHeight: { flexGrow: 1, justifyContent: 'center', paddingBottom: 48 },
  outerCircle: {
    alignSelf: 'center',
    marginBottom: 14,
    padding: 22,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint,
  },
  smallOuterCircle: { marginBottom: spacing.xs, padding: spacing.md },
  innerCircle: {
    width: 104,
    height: 104,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTintStrong,
  },
  smallInnerCircle: { width: 64, height: 64 },
  actions: { gap: 10, marginTop: spacing.card },
});
