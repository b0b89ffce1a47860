import { useRef, useState } from 'react';

import { LIMITS } from '../api/contract';
import { useServices } from './useServices';

const RECORDING_OPTIONS = {
  codec: 'avc1',
  maxDuration: LIMITS.videoMaxSeconds,
  // The recorder appends the container's index after it reaches this size.
  maxFileSize: Math.floor(LIMITS.videoMaxBytes * 0.95),
};

/** Drives the CameraView of `cameraRef`. `mode` is `picture` or `video`. */
export function useCameraCapture({ mode, onCapture }) {
  const { haptics } = useServices();
  const cameraRef = useRef(null);
  const [startedAt, setStartedAt] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);
  const isCapturing = startedAt !== null;
  const isRecording = isCapturing && mode === 'video';

  async function capturePicture() {
    const { uri } = await cameraRef.current.takePictureAsync({ quality: 0.9, shutterSound: false });
    return { type: 'image', uri };
  }

  async function recordVideo() {
    const startTime = Date.now();
    const { uri } = await cameraRef.current.recordAsync(RECORDING_OPTIONS);
    if (!uri) {
      throw new Error('recordAsync returned no uri');
    }
    return {
      type: 'video',
      uri,
      mimeType: uri.endsWith('.mov') ? 'video/quicktime' : 'video/mp4',
      durationMs: Math.min(Date.now() - startTime, LIMITS.videoMaxSeconds * 1000),
    };
  }

  async function pressShutter() {
    haptics.notifySelection();
    if (isRecording) {
      cameraRef.current.stopRecording();
      return;
    }
    setHasFailed(false);
    setStartedAt(Date.now());
    try {
      onCapture(await (mode === 'video' ? recordVideo() : capturePicture()));
    } catch {
      setHasFailed(true);
    }
    setStartedAt(null);
  }

  return {
    cameraRef,
    startedAt,
    isCapturing,
    isRecording,
    hasFailed,
    markFailed: () => setHasFailed(true),
    pressShutter,
  };
}
