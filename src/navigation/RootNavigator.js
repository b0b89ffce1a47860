import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

import { useAccount } from '../hooks/useAccount';
import { useSessionStatus } from '../hooks/useSessionStatus';
import LaunchScreen from '../screens/LaunchScreen';
import SignInScreen from '../screens/SignInScreen';
import NavigationRoot from './NavigationRoot';
import { screenOptions, Stack } from './navigators';
import SignedInNavigator from './SignedInNavigator';
import { usePendingAreaLink } from './usePendingAreaLink';

// A slower restore is waiting for the server, so the splash screen gives way to a spinner.
const MAX_SPLASH_DURATION_MS = 1000;

export default function RootNavigator() {
  const sessionStatus = useSessionStatus();
  const account = useAccount();
  const { qrToken, clearLink } = usePendingAreaLink();
  const isRestoring = sessionStatus === 'restoring';

  useEffect(() => {
    const timeoutId = setTimeout(hideSplashScreen, isRestoring ? MAX_SPLASH_DURATION_MS : 0);
    return () => clearTimeout(timeoutId);
  }, [isRestoring]);

  if (isRestoring) {
    return <LaunchScreen />;
  }
  if (sessionStatus === 'signedOut') {
    return (
      <NavigationRoot>
        <Stack.Navigator screenOptions={screenOptions}>
          <Stack.Screen name="SignIn" component={SignInScreen} />
        </Stack.Navigator>
      </NavigationRoot>
    );
  }
  return (
    <SignedInNavigator
      key={`${account.id}:${account.role}`}
      role={account.role}
      linkedQrToken={qrToken}
      onLinkHandled={clearLink}
    />
  );
}
