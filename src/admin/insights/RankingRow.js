import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { joinDetails } from '../../utils/labels';

const LABEL_WIDTH = 114;
const DIGIT_WIDTH = 10;

export default function RankingRow({ label, detail, count, maxCount, color, onPress }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  // Equal label and count widths keep all the tracks of a card at one scale.
  const digitCount = Math.max(t('admin:number', { value: maxCount }).length, 3);

  return (
    <Touchable
      aria-label={t('admin:insights.rankingRow', { label: joinDetails(label, detail), count })}
      disabled={count === 0}
      onPress={onPress}
      style={styles.row}
    >
      <View style={[styles.labels, { width: LABEL_WIDTH * fontScale }]}>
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
        style={{ minWidth: digitCount * DIGIT_WIDTH * fontScale }}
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
  labels: { flexShrink: 1 },
  track: { flex: 1, height: 10, borderRadius: radii.pill, backgroundColor: colors.fill },
  bar: { height: '100%', borderRadius: radii.pill },
});
