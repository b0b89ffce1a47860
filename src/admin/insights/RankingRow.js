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
      <View style={styles.figures}>
        <Text variant="bodySmall" color={colors.text} style={styles.label}>
          {label}
          {Boolean(detail) && <Text variant="meta"> · {detail}</Text>}
        </Text>
        <Text variant="labelStrong">{t('admin:number', { value: count })}</Text>
      </View>
      <View style={styles.track}>
        <View
          style={[styles.bar, { width: `${(100 * count) / maxCount}%`, backgroundColor: color }]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    gap: 5,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.sm,
  },
  figures: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  label: { flex: 1 },
  track: { height: 8, borderRadius: radii.pill, backgroundColor: colors.fill },
  bar: { height: '100%', borderRadius: radii.pill },
});
