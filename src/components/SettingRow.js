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
        <Text variant="rowTitle">{label}</Text>
        {Boolean(description) && <Text variant="meta">{description}</Text>}
      </View>
      {Boolean(value) && <Text style={styles.value}>{value}</Text>}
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
  value: { maxWidth: '35%', textAlign: 'right' },
});
