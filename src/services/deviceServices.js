import { createAuthBrowser } from './authBrowser';
import { backgroundCheck } from './backgroundCheck';
import { createDocuments } from './documents';
import { fetchStream } from './fetchStream';
import { haptics } from './haptics';
import { mediaFiles } from './mediaFiles';
import { mediaPicker } from './mediaPicker';
import { createMediaSources } from './mediaSources';
import { createNetwork } from './network';
import { notificationCenter } from './notificationCenter';
import { createPushGateway } from './pushGateway';
import { systemSettings } from './systemSettings';
import { tokenStore } from './tokenStore';

/** Call it at the top level of the entry point, since it defines the background task. */
export function createDeviceServices({ apiUrl, crashReporter }) {
  return {
    apiUrl,
    tokenStore,
    authBrowser: createAuthBrowser({ apiUrl }),
    network: createNetwork({ apiUrl }),
    fetchStream,
    mediaFiles,
    mediaSources: createMediaSources({ apiUrl, tokenStore }),
    mediaPicker,
    documents: createDocuments({ tokenStore }),
    systemSettings,
    haptics,
    pushGateway: createPushGateway({ apiUrl, tokenStore, notificationCenter, backgroundCheck }),
    crashReporter,
  };
}
