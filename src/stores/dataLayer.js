import { configureApiClient } from '../api/client';
import { recordServerDate } from './clockStore';
import { startConnectivityMonitor } from './connectivityStore';
import { createSessionController } from './sessionController';
import { useSessionStore } from './sessionStore';

/** Connects the API client and the stores to the device's services, and restores the session. */
export function startDataLayer(services) {
  const monitor = startConnectivityMonitor(services.network);
  const controller = createSessionController({ services, confirmOnline: monitor.probeServer });

  configureApiClient({
    baseUrl: services.apiUrl,
    onServerResponse(dateHeader) {
      monitor.markServerReachable();
      recordServerDate(dateHeader);
    },
    onNetworkFailure: monitor.probeServer,
    onSessionFailure: controller.expireSession,
  });
  useSessionStore.setState({ controller });
  controller.restoreSession();

  return function stopDataLayer() {
    controller.stopController();
    monitor.stopMonitor();
    configureApiClient({ baseUrl: services.apiUrl });
    useSessionStore.setState(useSessionStore.getInitialState());
  };
}
