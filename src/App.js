import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import DataProvider from './components/DataProvider';
import DoubleTapGuard from './components/DoubleTapGuard';
import ErrorBoundary from './components/ErrorBoundary';
import SnackbarProvider from './components/feedback/SnackbarProvider';
import ThemeProvider from './components/ThemeProvider';
import { useAppResources } from './hooks/useAppResources';
import { ServicesProvider } from './hooks/useServices';
import RootNavigator from './navigation/RootNavigator';

// RootNavigator hides the splash screen once the session is restored.
preventAutoHideAsync();

export default function App({ services }) {
  const areResourcesSettled = useAppResources(services.crashReporter);

  return (
    <GestureHandlerRootView>
      <ServicesProvider services={services}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar style="dark" />
          <ErrorBoundary>
            <KeyboardProvider>
              <ThemeProvider>
                <DataProvider>
                  <SnackbarProvider>{areResourcesSettled && <RootNavigator />}</SnackbarProvider>
                </DataProvider>
              </ThemeProvider>
            </KeyboardProvider>
          </ErrorBoundary>
        </SafeAreaProvider>
      </ServicesProvider>
      <DoubleTapGuard />
    </GestureHandlerRootView>
  );
}
