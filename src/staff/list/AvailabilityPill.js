import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AvailabilitySwitch from '../../components/AvailabilitySwitch';
import Card from '../../components/Card';
import Text from '../../components/Text';
import { radii } from '../../constants/theme';

export default function AvailabilityPill() {
  const { t } = useTranslation();

  return (
    <Card style={styles.pill}>
      <Text variant="label" maxFontSizeMultiplier={1.4} aria-hidden>
        {t('staff:list.available')}
      </Text>
      <AvailabilitySwitch label={t('account:available')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 14,
    paddingRight: 9,
    paddingVertical: 0,
    borderRadius: radii.pill,
  },
});
