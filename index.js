import { registerRootComponent } from 'expo';

import App from './src/App';
import { parseApiUrl } from './src/services/apiUrl';
import { createCrashReporter } from './src/services/crashReporter';
import { createDeviceServices } from './src/services/deviceServices';

const services = createDeviceServices({
  apiUrl: parseApiUrl(process.env.EXPO_PUBLIC_API_URL),
  crashReporter: createCrashReporter(),
});

registerRootComponent(() => <App services={services} />);
