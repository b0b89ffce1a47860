import { StyleSheet, View } from 'react-native';

import Card from '../../../components/Card';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { colors, radii, spacing } from '../../../constants/theme';

/**
 * The card of an area or a staff member. Its button lies beneath the content, so that `control` is
 * not nested in it, and `label` must describe the whole card to a screen reader.
 */
export default function RecordCard({
  label,
  title,
  subtitle,
  leading,
  control,
  isActive,
  onPress,
  children,
}) {
  return (
    <Card style={styles.card}>
      <Touchable aria-label={label} onPress={onPress} style={styles.button} />
      <View style={styles.row}>
        <View aria-hidden style={[styles.identity, leading && styles.wideIdentity]}>
          {leading}
          <View style={styles.titles}>
            <Text variant="cardTitle" color={isActive ? colors.text : colors.meta}>
              {title}
            </Text>
            {Boolean(subtitle) && <Text variant="meta">{subtitle}</Text>}
          </View>
        </View>
        {control}
      </View>
      {children && (
        <View aria-hidden style={styles.footer}>
          {children}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  button: { position: 'absolute', inset: 0, borderRadius: radii.card },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    pointerEvents: 'box-none',
  },
  identity: {
    flexGrow: 1,
    flexBasis: 110,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    pointerEvents: 'none',
  },
  wideIdentity: { flexBasis: 166 },
  titles: { flex: 1 },
  footer: { paddingTop: 6, paddingBottom: 2, pointerEvents: 'none' },
});
