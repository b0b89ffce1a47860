import { StyleSheet, View } from 'react-native';

import { radii, tones } from '../constants/theme';
import Text from './Text';

export default function SectionLabel({ label, count, style }) {
  return (
    <View style={[styles.row, style]}>
      <Text variant="sectionLabel" role="heading" style={styles.label}>
        {label}
      </Text>
      {count !== undefined && (
        <View style={styles.count}>
          <Text variant="chip" color={tones.neutral.text}>
            {count}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 20, flexDirection: 'row', alignItems: 'center', gap: 10 },
  label: { flexShrink: 1 },
  count: {
    paddingHorizontal: 8,
    paddingVertical: 1,
    borderRadius: radii.pill,
    backgroundColor: tones.neutral.fill,
  },
});
