import { useIsFocused } from '@react-navigation/native';
import { CameraView } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { LIMITS } from '../api/contract';
import IconButton from '../components/IconButton';
import CaptureModeSwitch from '../components/media/CaptureModeSwitch';
import MediaScreenFrame from '../components/media/MediaScreenFrame';
import RecordingTimer from '../components/media/RecordingTimer';
import ShutterButton from '../components/media/ShutterButton';
import { fitInside } from '../components/media/zoomGeometry';
import Notice from '../components/Notice';
import Text from '../components/Text';
import { colors, sizes, spacing } from '../constants/theme';
import { useCameraCapture } from '../hooks/useCameraCapture';

// The preview has the shape of the result, so that nobody outside it ends up in the file.
const ASPECT_RATIOS = { picture: 3 / 4, video: 9 / 16 };
const VIDEO_BITS_PER_SECOND = 3_000_000;

/** Takes one photo or video and returns it to `returnRouteName` as the param `capturedAsset`. */
export default function CaptureScreen({ navigation, route }) {
  const { allowsVideo, returnRouteName } = route.params;
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const [mode, setMode] = useState('picture');
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [previewArea, setPreviewArea] = useState(useWindowDimensions());
  const { cameraRef, startedAt, isCapturing, isRecording, hasFailed, markFailed, pressShutter } =
    useCameraCapture({ mode, onCapture: returnAsset });
  // A recording can outlast the screen timeout, and locking the screen ends it.
  useKeepAwake(route.key, { suppressDeactivateWarnings: true });

  function returnAsset(capturedAsset) {
    // Android also completes a recording that was abandoned by closing the screen.
    if (navigation.isFocused()) {
      navigation.popTo(returnRouteName, { capturedAsset }, { merge: true });
    }
  }

  const torchButton = (
    <IconButton
      icon="flashlight"
      variant={isTorchOn ? 'outlined' : 'translucent'}
      label={t(isTorchOn ? 'media:capture.torchOff' : 'media:capture.torchOn')}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );

  return (
    <MediaScreenFrame title={t('media:camera')} action={torchButton} onClose={navigation.goBack}>
      <View
        onLayout={(event) => setPreviewArea(event.nativeEvent.layout)}
        style={styles.previewArea}
      >
        {isFocused && (
          <View style={[styles.preview, fitInside(previewArea, ASPECT_RATIOS[mode])]}>
            <CameraView
              ref={cameraRef}
              mode={mode}
              mute
              videoQuality="720p"
              videoBitrate={VIDEO_BITS_PER_SECOND}
              enableTorch={isTorchOn}
              responsiveOrientationWhenOrientationLocked
              onCameraReady={() => setIsReady(true)}
              onMountError={markFailed}
              style={StyleSheet.absoluteFill}
            />
          </View>
        )}
        {hasFailed && (
          <Notice
            announce
            variant="danger"
            message={t('media:capture.failed')}
            style={styles.failure}
          />
        )}
      </View>
      <View style={styles.controls}>
        <Text variant="bodySmall" color={colors.darkBody} align="center">
          {t('media:capture.privacyHint')}
          {mode === 'video' &&
            `\n${t('media:capture.videoHint', { maxSeconds: LIMITS.videoMaxSeconds })}`}
        </Text>
        <ShutterButton
          mode={mode}
          isRecording={isRecording}
          disabled={!isReady || (isCapturing && !isRecording)}
          onPress={pressShutter}
        />
        {allowsVideo && (
          <View style={styles.modeRow}>
            {isRecording ? (
              <RecordingTimer startedAt={startedAt} />
            ) : (
              <CaptureModeSwitch mode={mode} disabled={isCapturing} onChange={setMode} />
            )}
          </View>
        )}
      </View>
    </MediaScreenFrame>
  );
}

const styles = StyleSheet.create({
  previewArea: { flex: 1, overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
  preview: { position: 'absolute', backgroundColor: colors.black },
  failure: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    bottom: spacing.md,
  },
  controls: {
    alignItems: 'center',
    gap: spacing.card,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  modeRow: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
