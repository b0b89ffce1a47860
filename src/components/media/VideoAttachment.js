import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../constants/theme';
import { useMediaSource } from '../../hooks/useMediaSource';
import PlayOverlay from './PlayOverlay';
import VideoSurface from './VideoSurface';

/** The first frame of an attached video. A tap plays it in the viewer. */
export default function VideoAttachment({ attachment, isUploading }) {
  const navigation = useNavigation();
  const { source, hasFailed, markFailed } = useMediaSource(attachment);

  return (
    <View style={styles.frame}>
      {source && !hasFailed && <VideoSurface isPreview source={source} onError={markFailed} />}
      {!isUploading && (
        <PlayOverlay
          durationSec={attachment.durationSec}
          onPress={() => navigation.navigate('MediaViewer', { items: [attachment] })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 16 / 9,
    overflow: 'hidden',
    borderRadius: radii.tile,
    backgroundColor: colors.body,
  },
});
