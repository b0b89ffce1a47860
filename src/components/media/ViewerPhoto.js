import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors } from '../../constants/theme';
import { useMediaSource } from '../../hooks/useMediaSource';
import Spinner from '../Spinner';
import MediaMessage from './MediaMessage';
import ZoomableView from './ZoomableView';
import { fitInside } from './zoomGeometry';

/** A photo at full resolution, with its cached thumbnail while it loads. */
export default function ViewerPhoto({ media, frame, isZoomed, onLoad, onZoomChange }) {
  const { t } = useTranslation();
  const { source, hasFailed, markFailed, retryLoad } = useMediaSource(media, 'full');
  const { source: thumbnailSource } = useMediaSource(media, 'thumbnail');
  const [aspectRatio, setAspectRatio] = useState(null);

  function handleLoad({ source: { width, height } }) {
    setAspectRatio(width / height);
    onLoad();
  }

  if (hasFailed) {
    return (
      <MediaMessage
        icon="cloud-offline-outline"
        message={t('media:loadFailed.image')}
        onRetry={retryLoad}
      />
    );
  }
  return (
    <ZoomableView
      frame={frame}
      content={aspectRatio ? fitInside(frame, aspectRatio) : frame}
      isZoomed={isZoomed}
      onZoomChange={onZoomChange}
    >
      {!aspectRatio && (
        <>
          <Image
            accessibilityLabel=""
            source={thumbnailSource}
            contentFit="contain"
            style={StyleSheet.absoluteFill}
          />
          <Spinner color={colors.white} style={styles.spinner} />
        </>
      )}
      <Image
        testID="viewer-image"
        accessible
        accessibilityLabel={t('media:photo')}
        source={source}
        contentFit="contain"
        // Zooming needs every pixel.
        allowDownscaling={false}
        onLoad={handleLoad}
        onError={markFailed}
        style={StyleSheet.absoluteFill}
      />
    </ZoomableView>
  );
}

const styles = StyleSheet.create({
  spinner: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
});
