import { StyleSheet, View } from 'react-native';

import { radii, spacing, tones } from '../constants/theme';
import Icon from './Icon';
import Text from './Text';

export default function Chip({ label, icon, tone = tones.neutral, style }) {
  return (
    <View style={[styles.chip, { backgroundColor: tone.fill }, style]}>
      {icon && <Icon name={icon} size={14} color={tone.text} />}
      <Text variant="chip" color={tone.text} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 5,
    paddingHorizontal: 9,
    paddingVertical: spacing.xs,
    borderRadius: radii.chip,
  },
  label: { flexShrink: 1 },
});
