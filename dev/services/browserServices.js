import { prepareZXingModule } from 'barcode-detector';
import { Asset } from 'expo-asset';
import decoderAsset from 'zxing-wasm/reader/zxing_reader.wasm';

import { createAuthBrowser } from '../../src/services/authBrowser';
import { createBrowserDocuments } from './browserDocuments';
import { browserMediaFiles } from './browserMediaFiles';
import { browserMediaPicker } from './browserMediaPicker';
import { createBrowserMediaSources } from './browserMediaSources';
import { browserNetwork } from './browserNetwork';
import { preserveCoveredScreenLayout } from './browserScreenLayout';
import { browserTokenStore as tokenStore } from './browserTokenStore';
import { devControls } from './devControls';
import { createRecordingPushGateway } from './recordingPushGateway';

// expo-camera's QR decoder would otherwise download its WebAssembly module from a CDN.
prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(decoderAsset).uri } });
preserveCoveredScreenLayout();

export function createBrowserServices({ apiUrl, crashReporter }) {
  return {
    apiUrl,
    tokenStore,
    authBrowser: createAuthBrowser({ apiUrl }),
    network: browserNetwork,
    fetchStream: (url, options) => fetch(url, options),
    mediaFiles: browserMediaFiles,
    mediaSources: createBrowserMediaSources({ apiUrl, tokenStore }),
    mediaPicker: browserMediaPicker,
    documents: createBrowserDocuments({ tokenStore }),
    systemSettings: {
      async openAppSettings() {
        devControls.openedSettingsCount += 1;
      },
    },
    haptics: { notifySuccess() {}, notifyError() {}, notifySelection() {} },
    pushGateway: createRecordingPushGateway({ apiUrl, tokenStore }),
    crashReporter,
  };
}
