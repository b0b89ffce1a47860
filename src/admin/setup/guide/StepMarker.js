import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import { radii, tones } from '../../../constants/theme';

export default function StepMarker({ stepNumber, isCurrent, isComplete }) {
  const { t } = useTranslation();

  if (isComplete) {
    return (
      <View
        accessible
        role="img"
        aria-label={t('common:done')}
        style={[styles.marker, styles.complete]}
      >
        <Icon name="checkmark" size={17} color={tones.success.text} />
      </View>
    );
  }

  const tone = isCurrent ? tones.solid : tones.neutral;
  return (
    <View style={[styles.marker, { backgroundColor: tone.fill }]}>
      <Text variant="labelStrong" color={tone.text} allowFontScaling={false}>
        {stepNumber}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  complete: { backgroundColor: tones.success.fill },
});
