import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { colors, spacing, tones } from '../../constants/theme';
import Chip from '../Chip';
import IconTile from '../IconTile';
import { formatVideoTime } from './formatVideoTime';

/** Covers a video tile with a play button and the duration. */
export default function PlayOverlay({ durationSec = 0, tone = tones.overlay, onPress }) {
  const { t } = useTranslation();
  const duration = formatVideoTime(durationSec);

  return (
    <Pressable
      role="button"
      aria-label={`${t('media:playVideo')}, ${duration}`}
      onPress={onPress}
      style={({ pressed }) => [styles.overlay, pressed && styles.pressed]}
    >
      <IconTile icon="play" tone={tone} size={56} round />
      <Chip icon="videocam" label={duration} tone={tones.overlay} style={styles.duration} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  pressed: { backgroundColor: colors.translucentWhite },
  duration: { position: 'absolute', left: spacing.sm, bottom: spacing.sm },
});
