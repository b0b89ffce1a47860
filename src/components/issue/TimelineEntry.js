import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import IconTile from '../IconTile';
import Text from '../Text';

export default function TimelineEntry({ appearance, title, detail, note, isLast, children }) {
  return (
    <View role="listitem" testID="timeline-entry" style={styles.entry}>
      <View style={styles.rail}>
        <IconTile round size={30} icon={appearance.icon} tone={appearance} />
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={[styles.content, !isLast && styles.spacedContent]}>
        <View accessible>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="meta">{detail}</Text>
        </View>
        {Boolean(note) && (
          <View style={styles.note}>
            <Text selectable>{note}</Text>
          </View>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  connector: { flex: 1, width: 2, backgroundColor: colors.border },
  content: { flex: 1, gap: spacing.sm },
  spacedContent: { paddingBottom: spacing.md },
  note: {
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.page,
  },
});
