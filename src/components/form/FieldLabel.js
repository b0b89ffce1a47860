import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import Text from '../Text';

export default function FieldLabel({ label, detail }) {
  return (
    <View style={styles.row}>
      <Text variant="cardTitle" style={styles.text}>
        {label}
      </Text>
      {Boolean(detail) && (
        <Text variant="meta" style={styles.text}>
          {detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  text: { flexShrink: 1 },
});
