import { Pressable, StyleSheet, View } from 'react-native';

import { colors, radii, sizes, tones } from '../constants/theme';
import { preventDoubleTap } from '../stores/tapStore';
import Icon from './Icon';
import Text from './Text';

export default function Pill({
  label,
  icon,
  trailingIcon,
  selected = false,
  onPress,
  ...pressableProps
}) {
  const color = selected ? colors.white : tones.neutral.text;

  return (
    <Pressable
      role="button"
      onPress={preventDoubleTap(onPress)}
      style={styles.target}
      {...pressableProps}
    >
      {({ pressed }) => (
        <View
          style={[
            styles.pill,
            pressed && styles.pressed,
            selected && styles.selected,
            selected && pressed && styles.selectedPressed,
          ]}
        >
          {icon && <Icon name={icon} size={15} color={color} />}
          <Text variant="label" color={color} style={styles.label}>
            {label}
          </Text>
          {trailingIcon && <Icon name={trailingIcon} size={15} color={color} />}
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', minHeight: sizes.touchTarget, paddingVertical: 5 },
  pill: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 13,
    paddingVertical: 6,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  pressed: { backgroundColor: colors.fill },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  selectedPressed: { backgroundColor: colors.primaryPressed },
  label: { flexShrink: 1 },
});
