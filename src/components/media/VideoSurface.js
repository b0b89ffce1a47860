import { useEvent, useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { colors } from '../../constants/theme';
import Spinner from '../Spinner';

/** Plays `source` with the system's controls. With `isPreview` it shows only the first frame. */
export default function VideoSurface({ source, isPreview = false, onError, onEnd }) {
  const player = useVideoPlayer(source);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  useEventListener(player, 'playToEnd', () => onEnd?.());

  useEffect(() => {
    if (status === 'error') {
      onError();
    }
  }, [status, onError]);

  useEffect(() => {
    if (!isPreview) {
      player.play();
    }
  }, [player, isPreview]);

  return (
    <>
      <VideoView
        player={player}
        nativeControls={!isPreview}
        contentFit={isPreview ? 'cover' : 'contain'}
        // Android cannot clip the default SurfaceView to rounded corners.
        surfaceType="textureView"
        style={styles.video}
      />
      {status === 'loading' && !isPreview && (
        <Spinner color={colors.white} style={styles.spinner} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  video: { position: 'absolute', width: '100%', height: '100%' },
  spinner: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
