import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { defineTask } from 'expo-task-manager';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-notifications', () => ({ setNotificationHandler() {} }));
jest.mock('expo-secure-store', () => ({ getItemAsync: async () => null }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

let RootComponent;
let definedTaskNames;

beforeAll(() => {
  process.env.EXPO_PUBLIC_API_URL = 'http://localhost:8080';
  require('./index');
  [RootComponent] = registerRootComponent.mock.lastCall;
  definedTaskNames = defineTask.mock.calls.map(([taskName]) => taskName);
});

test('defines the background task before any component mounts', () => {
  expect(definedTaskNames).toEqual(['check-notifications']);
});

test('starts on the sign-in screen in a build without Firebase', async () => {
  render(<RootComponent />);

  expect(
    await screen.findByRole('button', { name: 'Sign in' }, { timeout: 30_000 }),
  ).toBeOnTheScreen();
});
