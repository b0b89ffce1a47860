import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

import './mockBottomSheet';
import './mockMediaModules';

// A screen's first render can exceed the default of one second on a loaded machine.
configure({ asyncUtilTimeout: 10_000 });

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// Without native layout FlashList renders no row. This viewport holds 20 rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 390, height: 2000 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 100 }),
  };
});

jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: require('node:crypto').randomUUID,
}));

// This hook only times the first draw, and sets state on a frame outside the test's act() calls.
jest.mock('@shopify/flash-list/dist/recyclerview/hooks/useOnLoad', () => ({
  useOnListLoad: () => ({ isLoaded: true }),
}));
