import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import IconTile from '../../components/IconTile';
import Text from '../../components/Text';
import { colors, spacing } from '../../constants/theme';

const stepIcons = { scan: 'qr-code', describe: 'camera', follow: 'checkmark-done' };
const tileTone = { fill: colors.primaryTintStrong, text: colors.primary };

export default function ReportingSteps({ compact }) {
  const { t } = useTranslation();

  return (
    <View style={[styles.steps, compact && styles.compactSteps]}>
      {Object.entries(stepIcons).map(([step, icon]) => (
        <View key={step} accessible style={styles.step}>
          <IconTile icon={icon} tone={tileTone} />
          <View style={styles.labels}>
            <Text variant="cardTitle">{t(`account:signIn.steps.${step}.title`)}</Text>
            <Text variant={compact ? 'bodySmall' : 'body'}>
              {t(`account:signIn.steps.${step}.message`)}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: {
    gap: spacing.lg,
    paddingHorizontal: 28,
    paddingTop: spacing.xl,
    paddingBottom: spacing.card,
  },
  compactSteps: {
    gap: spacing.card,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.gutter,
  },
  step: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  labels: { flex: 1 },
});
