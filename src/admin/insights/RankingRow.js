import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { joinDetails } from '../../utils/labels';

export default function RankingRow({ label, detail, count, maxCount, color, onPress }) {
  const { t } = useTranslation();

  return (
    <Touchable
      aria-label={t('admin:insights.rankingRow', { label: joinDetails(label, detail), count })}
      disabled={count === 0}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.labels}>
        <Text variant="bodySmall" color={colors.text}>
          {label}
        </Text>
        {Boolean(detail) && <Text variant="meta">{detail}</Text>}
      </View>
      <View style={styles.track}>
        <View
          style={[styles.bar, { width: `${(100 * count) / maxCount}%`, backgroundColor: color }]}
        />
      </View>
      <Text
        variant="labelStrong"
        align="right"
        style={maxCount > 999 ? styles.wideCount : styles.count}
      >
        {t('admin:number', { value: count })}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.xs,
  },
  labels: { width: '44%' },
  track: { flex: 1, height: 10, borderRadius: radii.pill, backgroundColor: colors.fill },
  bar: { height: '100%', borderRadius: radii.pill },
  // Equal count widths keep the tracks of a card at one scale.
  count: { minWidth: 28 },
  wideCount: { minWidth: 52 },
});
