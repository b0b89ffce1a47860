import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, tones } from '../../constants/theme';
import IconButton from '../IconButton';
import PlayOverlay from './PlayOverlay';
import VideoPlayback from './VideoPlayback';

/** A timeline video. It downloads nothing until it is tapped, and stops when the screen is left. */
export default function InlineVideo({ issueId, media }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isStarted, setIsStarted] = useState(false);

  useEffect(() => navigation.addListener('blur', () => setIsStarted(false)), [navigation]);

  if (isStarted) {
    return (
      <View style={styles.frame}>
        <VideoPlayback media={media} onEnd={() => setIsStarted(false)} />
      </View>
    );
  }
  return (
    <LinearGradient colors={[colors.body, colors.text]} style={styles.frame}>
      <PlayOverlay
        durationSec={media.durationSec}
        tone={tones.solid}
        onPress={() => setIsStarted(true)}
      />
      <IconButton
        icon="expand"
        variant="translucent"
        size={34}
        label={t('media:openFullScreen')}
        onPress={() => navigation.navigate('MediaViewer', { issueId, items: [media] })}
        style={styles.cornerButton}
      />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    aspectRatio: 16 / 10,
    overflow: 'hidden',
    borderRadius: radii.tile,
    backgroundColor: colors.darkPage,
  },
  cornerButton: { position: 'absolute', top: 0, right: 0 },
});
