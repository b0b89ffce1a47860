import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Icon from '../../components/Icon';
import Text from '../../components/Text';
import { colors } from '../../constants/theme';
import { joinDetails } from '../../utils/labels';

function describeAvailability(t, { available, hasSignedIn }) {
  const signInLabel = !hasSignedIn && t('admin:assign.neverSignedIn');
  if (!available) {
    const label = joinDetails(t('admin:assign.unavailable'), signInLabel);
    return { icon: 'moon', color: colors.body, label };
  }
  if (!hasSignedIn) {
    return { icon: 'time', color: colors.warningText, label: signInLabel };
  }
  return { icon: 'ellipse', color: colors.successText, label: t('admin:assign.available') };
}

export default function CandidateAvailability({ candidate }) {
  const { t } = useTranslation();
  const { icon, color, label } = describeAvailability(t, candidate);

  return (
    <View style={styles.row}>
      <Icon name={icon} size={10} color={color} />
      <Text variant="metaStrong" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  label: { flexShrink: 1 },
});
