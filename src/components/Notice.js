import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing, tones } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const variants = {
  info: { fill: colors.primaryTint, text: colors.primaryDark, icon: 'information-circle' },
  warning: { ...tones.warningSoft, icon: 'warning' },
  danger: { ...tones.dangerSoft, icon: 'alert-circle' },
  success: { ...tones.success, icon: 'checkmark-circle' },
  neutral: { ...tones.neutral, icon: 'information-circle' },
  dark: { ...tones.dark, icon: 'information-circle' },
};

/** A banner. `title` is a bold lead-in to `message`; `announce` has the screen reader speak both. */
export default function Notice({
  variant = 'info',
  icon,
  title,
  message,
  actionLabel,
  onAction,
  announce = false,
  style,
}) {
  const { fill, text: color, icon: defaultIcon } = variants[variant];
  useAnnouncement(announce && [title, message].filter(Boolean).join(' '));

  return (
    <View style={[styles.notice, { backgroundColor: fill }, style]}>
      <View style={styles.content}>
        <Icon name={icon ?? defaultIcon} color={color} />
        <Text
          variant="bodySmall"
          role={announce ? 'alert' : undefined}
          color={color}
          style={styles.message}
        >
          {Boolean(title) && (
            <Text variant="labelStrong" color={color}>
              {title}
            </Text>
          )}
          {Boolean(title && message) && ' '}
          {Boolean(message) && (
            <Text variant="bodySmall" color={color}>
              {message}
            </Text>
          )}
        </Text>
      </View>
      {Boolean(actionLabel) && (
        <Touchable onPress={onAction} style={styles.action}>
          <Text variant="labelStrong" color={color} style={styles.actionLabel}>
            {actionLabel}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: radii.field,
  },
  // With `flexShrink`, Yoga would ignore `flexBasis` and never wrap the action.
  content: {
    flexGrow: 1,
    flexBasis: 174,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  message: { flex: 1 },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: radii.field,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
