import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ButtonRow from '../../../components/ButtonRow';
import Text from '../../../components/Text';
import { colors, spacing } from '../../../constants/theme';
import StepMarker from './StepMarker';

/** Only the current step has `actions`. */
export default function GuideStep({ step, stepNumber, isComplete, actions }) {
  const { t } = useTranslation();
  const isCurrent = Boolean(actions);

  return (
    <View style={styles.step}>
      <StepMarker stepNumber={stepNumber} isCurrent={isCurrent} isComplete={isComplete} />
      <View style={styles.content}>
        <Text
          variant={isCurrent ? 'cardTitle' : 'rowTitle'}
          color={isCurrent ? colors.text : colors.meta}
        >
          {t(`setup:guide.${step}.title`)}
        </Text>
        {isCurrent && (
          <>
            <Text variant="bodySmall">{t(`setup:guide.${step}.message`)}</Text>
            <ButtonRow style={styles.actions}>{actions}</ButtonRow>
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.md },
  content: { flex: 1, gap: 2, paddingTop: 3 },
  actions: { rowGap: 0, marginTop: spacing.xs },
});
