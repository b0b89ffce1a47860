import { createNavigationContainerRef } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import { cloneElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import SnackbarProvider from '../components/feedback/SnackbarProvider';
import ThemeProvider from '../components/ThemeProvider';
import { ServicesProvider } from '../hooks/useServices';
import '../locales';
import NavigationRoot from '../navigation/NavigationRoot';
import { screenOptions, Stack } from '../navigation/navigators';
import { createFakeServices } from './createFakeServices';
import TestDataProvider from './TestDataProvider';
import { startTestSession } from './testSession';

export const TEST_ROUTE_NAME = 'ScreenUnderTest';

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

// prettier-ignore
const APP_ROUTE_NAMES = [
  'Tabs', 'IssueDetail', 'MediaViewer', 'Capture', 'Profile',
  'Report', 'MyIssues', 'AreaPicker', 'NewIssue',
  'Tasks', 'AddUpdate',
  'Inbox', 'AllIssues', 'Insights', 'FilteredIssues',
  'Setup', 'AreaForm', 'AreaSign', 'PrintSigns', 'StaffForm', 'CsvImport',
];

function BlankScreen() {
  return null;
}

/**
 * Renders `element` inside the app's providers, without a navigator. `options` are those of
 * `startTestSession`. The result adds `services` and the `session` mocks.
 */
export function renderWithProviders(
  element,
  { services = createFakeServices(), ...sessionOptions } = {},
) {
  const session = startTestSession({ services, ...sessionOptions });
  const result = render(
    <ServicesProvider services={services}>
      <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
        <ThemeProvider>
          <TestDataProvider>
            <SnackbarProvider>{element}</SnackbarProvider>
          </TestDataProvider>
        </ThemeProvider>
      </SafeAreaProvider>
    </ServicesProvider>,
  );
  return { ...result, services, session };
}

/**
 * Renders `element` as the top route of a real stack, above `Tabs`, and passes it `navigation` and
 * a `route` with `params`. Every other route is blank unless `screens` maps its name to a
 * component. The result adds `navigation`, so `navigation.getCurrentRoute()` is where a press led.
 */
export function renderScreen(element, { params, screens = {}, ...options } = {}) {
  const navigation = createNavigationContainerRef();
  const initialState = { routes: [{ name: 'Tabs' }, { name: TEST_ROUTE_NAME, params }] };

  const result = renderWithProviders(
    <NavigationRoot ref={navigation} initialState={initialState}>
      <Stack.Navigator screenOptions={screenOptions}>
        {APP_ROUTE_NAMES.map((name) => (
          <Stack.Screen key={name} name={name} component={screens[name] ?? BlankScreen} />
        ))}
        <Stack.Screen name={TEST_ROUTE_NAME}>
          {(screenProps) => cloneElement(element, screenProps)}
        </Stack.Screen>
      </Stack.Navigator>
    </NavigationRoot>,
    options,
  );
  return { ...result, navigation };
}
