import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors } from '../../constants/theme';
import { useMediaSource } from '../../hooks/useMediaSource';
import Spinner from '../Spinner';
import MediaMessage from './MediaMessage';
import VideoSurface from './VideoSurface';

/** Loads and plays a video. It fills its parent, which has a dark background. */
export default function VideoPlayback({ media, onEnd }) {
  const { t } = useTranslation();
  const { source, hasFailed, markFailed, retryLoad } = useMediaSource(media);

  if (hasFailed) {
    return <MediaMessage message={t('media:loadFailed.video')} onRetry={retryLoad} />;
  }
  if (!source) {
    return <Spinner color={colors.white} style={StyleSheet.absoluteFill} />;
  }
  return <VideoSurface source={source} onError={markFailed} onEnd={onEnd} />;
}
