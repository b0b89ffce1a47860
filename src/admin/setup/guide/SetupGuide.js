import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Text from '../../../components/Text';
import { colors, spacing } from '../../../constants/theme';
import GuideStep from './GuideStep';

const STEPS = ['areas', 'staff', 'signs'];

export default function SetupGuide({ completedSteps, onAdd, onImport, onFinish }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentIndex = STEPS.findIndex((step) => !completedSteps[step]);

  function openSignPrinting() {
    navigation.navigate('PrintSigns');
    onFinish();
  }

  function renderActions(step) {
    if (step === 'signs') {
      return (
        <>
          <Button compact label={t('setup:guide.print')} onPress={openSignPrinting} />
          <Button compact variant="tonal" label={t('setup:guide.later')} onPress={onFinish} />
        </>
      );
    }
    return (
      <>
        <Button compact label={t(`setup:guide.${step}.add`)} onPress={() => onAdd(step)} />
        <Button
          compact
          variant="tonal"
          label={t('setup:guide.import')}
          onPress={() => onImport(step)}
        />
      </>
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.titles}>
        <Text variant="sectionLabel" color={colors.primary}>
          {t('setup:guide.progress', { stepNumber: currentIndex + 1, stepCount: STEPS.length })}
        </Text>
        <Text variant="screenTitle" role="heading">
          {t('setup:guide.title')}
        </Text>
      </View>
      {STEPS.map((step, index) => (
        <GuideStep
          key={step}
          step={step}
          stepNumber={index + 1}
          isComplete={completedSteps[step]}
          actions={index === currentIndex && renderActions(step)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  titles: { gap: 2 },
});
