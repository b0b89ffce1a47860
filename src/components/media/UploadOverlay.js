import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import Icon from '../Icon';
import ProgressBar from '../ProgressBar';
import Text from '../Text';

/** Covers a tile while its file uploads. `progress` is 0 to 1, or undefined before it starts. */
export default function UploadOverlay({ progress }) {
  const { t } = useTranslation();

  if (progress === undefined) {
    return null;
  }
  return (
    <View style={styles.overlay}>
      {progress < 1 ? (
        <Text variant="labelStrong" color={colors.white} aria-hidden>
          {Math.round(progress * 100)}%
        </Text>
      ) : (
        <Icon name="checkmark-circle" color={colors.white} />
      )}
      <ProgressBar
        progress={progress}
        label={t('media:uploading')}
        color={colors.white}
        style={styles.bar}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.translucentDark,
    pointerEvents: 'none',
  },
  bar: { alignSelf: 'stretch', backgroundColor: colors.translucentWhiteStrong },
});
