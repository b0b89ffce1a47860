import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';

import { LIMITS } from '../api/contract';
import { appendAssets, findCountRefusal } from '../drafts/attachments';
import { useAccount } from './useAccount';
import { useCameraPermission } from './useCameraPermission';
import { useForegroundListener } from './useForegroundListener';
import { useServices } from './useServices';

/** Calls `onCapture(asset)` once for each asset that CaptureScreen returns to this route. */
function useCapturedAsset(onCapture) {
  const navigation = useNavigation();
  const capturedAsset = useRoute().params?.capturedAsset;
  const handleCapture = useEffectEvent(onCapture);

  useEffect(() => {
    if (capturedAsset) {
      navigation.setParams({ capturedAsset: undefined });
      handleCapture(capturedAsset);
    }
  }, [capturedAsset, navigation]);
}

/** Adds and removes a form's attachments. `refusal` is null or a key of `media:refusal`. */
export function useAttachmentPicker({ attachments, allowsVideo, onChange, onPreparingChange }) {
  const { haptics, mediaFiles, mediaPicker } = useServices();
  const accountId = useAccount()?.id;
  const navigation = useNavigation();
  const route = useRoute();
  const cameraPermission = useCameraPermission();
  const [refusal, setRefusal] = useState(null);
  const [isPreparing, setIsPreparing] = useState(false);
  const canAddVideo = allowsVideo && attachments.length === 0;
  const countRefusal = findCountRefusal(attachments, 'image');

  function showRefusal(reason) {
    setRefusal(reason);
    if (reason) {
      haptics.notifyError();
    }
  }

  function reportPreparing(value) {
    setIsPreparing(value);
    onPreparingChange?.(value);
  }

  async function addAssets(loadAssets) {
    reportPreparing(true);
    try {
      const storage = { accountId, mediaFiles, mediaPicker };
      const result = await appendAssets(attachments, await loadAssets(), storage);
      showRefusal(result.refusal);
      if (result.attachments.length > attachments.length) {
        onChange(result.attachments);
      }
    } catch {
      showRefusal('unreadable');
    }
    reportPreparing(false);
  }

  async function openCamera() {
    const reason =
      countRefusal ?? ((await cameraPermission.requestPermission()) ? null : 'cameraDenied');
    showRefusal(reason);
    if (!reason) {
      Keyboard.dismiss();
      navigation.navigate('Capture', { allowsVideo: canAddVideo, returnRouteName: route.name });
    }
  }

  async function openLibrary() {
    const reason = countRefusal ?? ((await mediaPicker.isLibraryDenied()) ? 'libraryDenied' : null);
    showRefusal(reason);
    if (!reason) {
      const selectionLimit = LIMITS.photoMaxCount - attachments.length;
      await addAssets(() =>
        mediaPicker.pickFromLibrary({ selectionLimit, allowsVideo: canAddVideo }),
      );
    }
  }

  function removeAttachment(attachmentId) {
    setRefusal(null);
    onChange(attachments.filter(({ id }) => id !== attachmentId));
  }

  useCapturedAsset((asset) => addAssets(() => [asset]));

  useForegroundListener(async () => {
    if (refusal === 'libraryDenied' && !(await mediaPicker.isLibraryDenied())) {
      setRefusal(null);
    }
  });

  const hasCameraRecovered = refusal === 'cameraDenied' && cameraPermission.status === 'granted';
  return {
    refusal: hasCameraRecovered ? null : refusal,
    isPreparing,
    openCamera,
    openLibrary,
    removeAttachment,
  };
}
