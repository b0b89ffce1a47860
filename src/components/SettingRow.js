import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../constants/theme';
import Icon from './Icon';
import IconTile from './IconTile';
import Text from './Text';
import Touchable from './Touchable';

/** A row of a `SettingGroup`: a button with `onPress`, or the label of the control in `children`. */
export default function SettingRow({ icon, label, description, value, onPress, children }) {
  const content = (
    <>
      {icon && <IconTile icon={icon} />}
      <View style={styles.labels}>
        <View style={styles.titleRow}>
          <Text variant="rowTitle">{label}</Text>
          {Boolean(value) && <Text>{value}</Text>}
        </View>
        {Boolean(description) && <Text variant="meta">{description}</Text>}
      </View>
      {children}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
      <Icon name="chevron-forward" size={18} color={colors.meta} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 66,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.sm,
  },
  labels: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
