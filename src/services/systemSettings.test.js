import { Linking } from 'react-native';

import { systemSettings } from './systemSettings';

test("opens the app's page in the phone's settings", async () => {
  await systemSettings.openAppSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
