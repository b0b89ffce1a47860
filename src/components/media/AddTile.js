import { Pressable, StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import { preventDoubleTap } from '../../stores/tapStore';
import Icon from '../Icon';
import Text from '../Text';

export default function AddTile({ icon, label, size, disabled, onPress }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={preventDoubleTap(onPress)}
      style={({ pressed }) => [
        styles.tile,
        { minWidth: size, minHeight: size },
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={24} color={colors.primaryPressed} />
      <Text variant="metaStrong" color={colors.primaryPressed}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: spacing.sm,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.primaryBorder,
    borderRadius: radii.tile,
    backgroundColor: colors.primaryTint,
  },
  pressed: { backgroundColor: colors.primaryTintStrong },
  disabled: { opacity: 0.45 },
});
