import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { Platform } from 'react-native';

import App from '../src/App';
import { parseApiUrl } from '../src/services/apiUrl';
import { recordingCrashReporter as crashReporter } from './services/recordingCrashReporter';

const API_PORT = 8080;

function getApiUrl(hostname) {
  return parseApiUrl(process.env.EXPO_PUBLIC_API_URL || `http://${hostname}:${API_PORT}`);
}

// Each set of services is loaded only on its own platform, since both have import side effects.
function createServices() {
  if (Platform.OS === 'web') {
    const { createBrowserServices } = require('./services/browserServices');
    return createBrowserServices({ apiUrl: getApiUrl(window.location.hostname), crashReporter });
  }
  const { createDeviceServices } = require('../src/services/deviceServices');
  const metroUrl = new URL(`http://${Constants.expoConfig.hostUri}`);
  return createDeviceServices({ apiUrl: getApiUrl(metroUrl.hostname), crashReporter });
}

// In a browser, sign-in ends in a pop-up window that only passes the redirect to its opener.
const isSignInWindow = maybeCompleteAuthSession().type === 'success';

if (!isSignInWindow) {
  const services = createServices();
  registerRootComponent(() => <App services={services} />);
}
