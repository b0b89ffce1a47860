import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../components/Button';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import IconTile from '../../components/IconTile';
import Text from '../../components/Text';
import { spacing, tones } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';

function describeResult(t, { outcome, location }) {
  switch (outcome) {
    case 'not_registered':
      return {
        icon: 'help-circle',
        title: t('errors:code.area_not_found'),
        message: t('user:scan.notRegisteredHint'),
      };
    case 'other_hospital':
      return {
        icon: 'business',
        title: t('user:scan.otherHospitalTitle'),
        message: t('user:scan.otherHospitalHint'),
      };
    default:
      return {
        icon: 'location',
        title: location.area?.name ?? t('issue:draft.scannedArea'),
        message: t('user:scan.repeatHint'),
      };
  }
}

/** Explains a refused code, or offers a code that has already opened New Issue once. */
export default function ScanResultCard({ result, onScanAgain, onReport, onDismiss }) {
  const { t } = useTranslation();
  const { icon, title, message } = describeResult(t, result);
  useAnnouncement(`${title} ${message}`);

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <IconTile icon={icon} tone={result.isRefused ? tones.warning : tones.info} />
        <View role="alert" style={styles.texts}>
          <Text variant="cardTitle">{title}</Text>
          <Text variant="bodySmall">{message}</Text>
        </View>
        {!result.isRefused && (
          <IconButton
            variant="plain"
            icon="close"
            label={t('common:close')}
            onPress={onDismiss}
            style={styles.closeButton}
          />
        )}
      </View>
      {result.isRefused ? (
        <Button compact variant="tonal" label={t('user:scan.scanAgain')} onPress={onScanAgain} />
      ) : (
        <Button label={t('user:scan.reportHere')} onPress={onReport} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  texts: { flex: 1 },
  closeButton: { margin: -spacing.md },
});
