import { Pressable, StyleSheet, View } from 'react-native';

import { colors, radii, sizes } from '../constants/theme';
import { preventDoubleTap } from '../stores/tapStore';
import Icon from './Icon';
import Spinner from './Spinner';

const variants = {
  outlined: { fill: colors.card, pressedFill: colors.fill, icon: colors.text },
  primary: { fill: colors.primary, pressedFill: colors.primaryPressed, icon: colors.white },
  plain: { fill: colors.transparent, pressedFill: colors.fill, icon: colors.meta },
  translucent: {
    fill: colors.translucentWhite,
    pressedFill: colors.translucentWhiteStrong,
    icon: colors.white,
  },
};

/** A `repeatable` button accepts taps in quick succession. */
export default function IconButton({
  icon,
  label,
  variant = 'outlined',
  size = sizes.tile,
  loading = false,
  disabled = false,
  repeatable = false,
  onPress,
  style,
  ...pressableProps
}) {
  const appearance = variants[variant];

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={repeatable ? onPress : preventDoubleTap(onPress)}
      style={[styles.target, disabled && styles.disabled, style]}
      {...pressableProps}
    >
      {({ pressed }) => (
        <View
          style={[
            styles.circle,
            variant === 'outlined' && styles.outline,
            { width: size, height: size },
            { backgroundColor: pressed ? appearance.pressedFill : appearance.fill },
          ]}
        >
          {loading ? (
            <Spinner color={appearance.icon} aria-hidden />
          ) : (
            <Icon name={icon} size={size / 2} color={appearance.icon} />
          )}
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  outline: { borderWidth: 1, borderColor: colors.border },
  disabled: { opacity: 0.45 },
});
