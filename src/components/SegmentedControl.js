import { Pressable, StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../constants/theme';
import Text from './Text';

export default function SegmentedControl({ options, value, onChange, label, style }) {
  return (
    <View role="tablist" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            {({ pressed }) => (
              <View
                style={[styles.segment, pressed && styles.pressed, isSelected && styles.selected]}
              >
                <Text
                  variant="labelStrong"
                  align="center"
                  color={isSelected ? colors.primary : colors.body}
                >
                  {option.label}
                </Text>
              </View>
            )}
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    paddingHorizontal: 2,
    borderRadius: radii.field,
    backgroundColor: colors.border,
  },
  target: {
    flex: 1,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 2,
    paddingVertical: spacing.xs,
  },
  segment: { flexGrow: 1, justifyContent: 'center', padding: spacing.xs, borderRadius: radii.tile },
  pressed: { backgroundColor: colors.fill },
  selected: { backgroundColor: colors.card },
});
