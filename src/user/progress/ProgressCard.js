import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Icon from '../../components/Icon';
import Text from '../../components/Text';
import { colors, gradients, radii, spacing, statusAppearance } from '../../constants/theme';
import { useServerTime } from '../../hooks/useServerTime';
import { describeProgress, PROGRESS_STATUSES } from './describeProgress';

const FINAL_STATUS_GRADIENTS = {
  resolved: gradients.success,
  rejected: gradients.neutral,
  cancelled: gradients.neutral,
};

export default function ProgressCard({ issue }) {
  const { t } = useTranslation();
  const { step, headline, detail, footnote } = describeProgress(t, issue, useServerTime());
  const gradient = FINAL_STATUS_GRADIENTS[issue.status] ?? gradients.primary;

  return (
    <LinearGradient colors={gradient} start={[0, 0]} end={[1, 1]} style={styles.card}>
      <Text variant="screenTitle" role="heading" color={colors.white}>
        {headline}
      </Text>
      <View style={styles.status}>
        <Icon name={statusAppearance[issue.status].icon} size={16} color={colors.white} />
        <Text color={colors.white} style={styles.detail}>
          {detail}
        </Text>
      </View>
      {step > 0 ? (
        <>
          <View style={styles.steps}>
            {PROGRESS_STATUSES.map((status, index) => (
              <View key={status} style={[styles.step, index < step && styles.reachedStep]} />
            ))}
          </View>
          <View style={styles.footer}>
            <Text variant="meta" color={colors.white}>
              {t('user:progress.step', { step, stepCount: PROGRESS_STATUSES.length })}
            </Text>
            <Text variant="meta" color={colors.white} style={styles.nextStep}>
              {footnote}
            </Text>
          </View>
        </>
      ) : (
        <View style={styles.closingNote}>
          <Text color={colors.white}>{footnote}</Text>
        </View>
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, padding: 18, borderRadius: radii.card },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  detail: { flex: 1 },
  steps: { flexDirection: 'row', gap: 5, marginTop: spacing.md, marginBottom: spacing.xs },
  step: {
    flex: 1,
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.translucentWhiteStrong,
  },
  reachedStep: { backgroundColor: colors.white },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  nextStep: { flexShrink: 1 },
  closingNote: {
    marginTop: 10,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.translucentWhiteStrong,
  },
});
