import * as ImagePicker from 'expo-image-picker';

import { convertToJpeg } from './imageConversion';

/**
 * The system picker hands over only the chosen files, so the app never requests access to the
 * whole library. It still honours a denial that the settings or a device policy hold.
 */
async function isLibraryDenied() {
  const permission = await ImagePicker.getMediaLibraryPermissionsAsync();
  return permission.status === 'denied';
}

/** Resolves to `[{type, uri, mimeType, durationMs}]`, which is empty if the picker is cancelled. */
async function pickFromLibrary({ selectionLimit, allowsVideo }) {
  const result = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: allowsVideo ? ['images', 'videos'] : ['images'],
    allowsMultipleSelection: selectionLimit > 1,
    selectionLimit,
    orderedSelection: true,
    shouldDownloadFromNetwork: true,
    videoExportPreset: ImagePicker.VideoExportPreset.H264_1280x720,
  });
  if (result.canceled) {
    return [];
  }
  return result.assets.map((asset) => ({
    type: asset.type === 'video' ? 'video' : 'image',
    uri: asset.uri,
    mimeType: asset.mimeType,
    durationMs: asset.duration,
  }));
}

export const mediaPicker = { isLibraryDenied, pickFromLibrary, convertToJpeg };
