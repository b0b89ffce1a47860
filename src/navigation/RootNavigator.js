import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

import { useAccount } from '../hooks/useAccount';
import { useSessionStatus } from '../hooks/useSessionStatus';
import SignInScreen from '../screens/SignInScreen';
import NavigationRoot from './NavigationRoot';
import { screenOptions, Stack } from './navigators';
import SignedInNavigator from './SignedInNavigator';
import { usePendingAreaLink } from './usePendingAreaLink';

export default function RootNavigator() {
  const sessionStatus = useSessionStatus();
  const account = useAccount();
  const { qrToken, clearLink } = usePendingAreaLink();
  const isRestoring = sessionStatus === 'restoring';

  useEffect(() => {
    if (!isRestoring) {
      hideSplashScreen();
    }
  }, [isRestoring]);

  if (isRestoring) {
    return null;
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
