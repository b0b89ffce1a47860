import { mediaPicker } from '../../src/services/mediaPicker';
import { devControls } from './devControls';

export const browserMediaPicker = {
  ...mediaPicker,
  isLibraryDenied: async () => devControls.permissions.library === 'denied',
  async pickFromLibrary(options) {
    const assets = await mediaPicker.pickFromLibrary(options);
    // In a browser expo-image-picker reports the duration in seconds.
    return assets.map((asset) => ({ ...asset, durationMs: (asset.durationMs ?? 0) * 1000 }));
  },
};
