import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ProgressBar from '../../../components/ProgressBar';
import Text from '../../../components/Text';
import { spacing } from '../../../constants/theme';

/** Fills one row of an `ActionBar`. */
export default function PdfProgress({ builtCount, signCount }) {
  const { t } = useTranslation();
  const label =
    builtCount < signCount
      ? t('setup:print.progress', { builtCount, signCount })
      : t('setup:print.finishing');

  return (
    <View style={styles.progress}>
      <Text variant="metaStrong" align="center">
        {label}
      </Text>
      <ProgressBar progress={builtCount / signCount} label={label} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { width: '100%', gap: spacing.sm, paddingBottom: spacing.xs },
});
