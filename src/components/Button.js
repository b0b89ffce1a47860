import { useContext } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors, radii, shadows, sizes, spacing } from '../constants/theme';
import { preventDoubleTap } from '../stores/tapStore';
import { ButtonLayoutContext } from './ButtonLayoutContext';
import Icon from './Icon';
import Spinner from './Spinner';
import Text from './Text';

const variants = {
  primary: {
    fill: colors.primary,
    pressedFill: colors.primaryPressed,
    text: colors.white,
    style: { boxShadow: shadows.button },
  },
  outlined: {
    fill: colors.card,
    pressedFill: colors.fill,
    text: colors.text,
    style: { borderWidth: 1, borderColor: colors.fieldBorder },
  },
  tonal: {
    fill: colors.primaryTint,
    pressedFill: colors.primaryTintStrong,
    text: colors.primaryPressed,
  },
  text: { pressedFill: colors.primaryTint, text: colors.primaryPressed },
  destructive: { fill: colors.danger, pressedFill: colors.dangerText, text: colors.white },
  destructiveText: { pressedFill: colors.dangerTint, text: colors.dangerText },
  translucent: {
    fill: colors.translucentWhite,
    pressedFill: colors.translucentWhiteStrong,
    text: colors.white,
  },
};

function getAppearance(variant, isDisabled) {
  if (!isDisabled) {
    return variants[variant];
  }
  return { fill: variants[variant].fill && colors.border, text: colors.meta };
}

function getLabelVariant(variant, compact) {
  if (compact) {
    return 'labelStrong';
  }
  return variants[variant].fill ? 'button' : 'rowTitle';
}

/** A `disabledReason` disables the button and is shown beneath it. */
export default function Button({
  label,
  variant = 'primary',
  compact = false,
  icon,
  loading = false,
  disabled = false,
  disabledReason,
  onPress,
  style,
  ...pressableProps
}) {
  const layoutStyle = useContext(ButtonLayoutContext);
  const isDisabled = Boolean(disabled || disabledReason);
  const appearance = getAppearance(variant, isDisabled && !loading);

  return (
    <View style={[layoutStyle, style]}>
      <Pressable
        role="button"
        aria-busy={loading}
        accessibilityHint={disabledReason || undefined}
        disabled={isDisabled || loading}
        onPress={preventDoubleTap(onPress)}
        style={compact && styles.compactTarget}
        {...pressableProps}
      >
        {({ pressed }) => (
          <View
            style={[
              styles.surface,
              !appearance.fill && styles.textSurface,
              compact && styles.compactSurface,
              appearance.style,
              { backgroundColor: pressed ? appearance.pressedFill : appearance.fill },
            ]}
          >
            {loading && <Spinner color={appearance.text} aria-hidden />}
            {icon && !loading && (
              <Icon name={icon} size={compact ? 17 : 21} color={appearance.text} />
            )}
            <Text
              variant={getLabelVariant(variant, compact)}
              color={appearance.text}
              style={styles.label}
            >
              {label}
            </Text>
          </View>
        )}
      </Pressable>
      {Boolean(disabledReason) && (
        <Text variant="meta" align="center" style={appearance.fill && !compact && styles.reason}>
          {disabledReason}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  textSurface: { minHeight: sizes.touchTarget },
  compactTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  compactSurface: { minHeight: 40, gap: 6, paddingHorizontal: 14, borderRadius: radii.tile },
  label: { flexShrink: 1, textAlign: 'center' },
  reason: { marginTop: 6 },
});
