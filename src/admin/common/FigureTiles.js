import { StyleSheet, useWindowDimensions, View } from 'react-native';

import Card from '../../components/Card';
import Text from '../../components/Text';
import { colors, radii, spacing } from '../../constants/theme';

const NARROW_WINDOW_WIDTH = 375;
const STACKED_FONT_SCALE = 1.3;

/**
 * A row of headline figures. Each of `tiles` is `{label, value, color, onPress, isSelected}`.
 * An undefined `value` shows a dash.
 */
export default function FigureTiles({ tiles }) {
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < NARROW_WINDOW_WIDTH;
  const isStacked = fontScale > STACKED_FONT_SCALE;

  return (
    <View style={[styles.tiles, !isStacked && styles.row]}>
      {tiles.map(({ label, value, color = colors.text, onPress, isSelected }) => (
        <Card
          key={label}
          accessible
          {...(onPress && { onPress, role: 'checkbox', 'aria-checked': isSelected })}
          style={[
            styles.tile,
            isNarrow && styles.narrowTile,
            isStacked ? styles.stackedTile : styles.column,
          ]}
        >
          <Text
            variant={isNarrow ? 'screenTitle' : 'headline'}
            color={value === undefined ? colors.meta : color}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {value ?? '–'}
          </Text>
          <Text variant="caption" color={isSelected ? color : colors.meta} style={styles.label}>
            {label}
          </Text>
          {isSelected && <View style={[styles.ring, { borderColor: color }]} />}
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: 10 },
  row: { flexDirection: 'row' },
  tile: {
    borderWidth: 0,
    paddingLeft: 13,
    paddingRight: spacing.xs,
    paddingTop: 11,
    paddingBottom: 13,
  },
  narrowTile: { paddingLeft: 10 },
  column: { flex: 1 },
  stackedTile: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flexShrink: 1 },
  ring: { position: 'absolute', inset: 0, borderWidth: 2, borderRadius: radii.card },
});
