import { BaseNavigationContainer } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';

import '../locales';
import { createFakeServices } from './createFakeServices';
import TestDataProvider from './TestDataProvider';
import { startTestSession } from './testSession';

function HookProviders({ children }) {
  return (
    <TestDataProvider>
      <BaseNavigationContainer>{children}</BaseNavigationContainer>
    </TestDataProvider>
  );
}

/** Renders `useHook` in a test session. `sessionOptions` are those of startTestSession. */
export function renderDataHook(useHook, sessionOptions) {
  const services = createFakeServices();
  const controller = startTestSession({ services, ...sessionOptions });
  return { services, controller, ...renderHook(useHook, { wrapper: HookProviders }) };
}

/** Resolves to the mutation's result, or to its error. */
export function runMutation(mutation, variables) {
  return act(() => mutation.mutateAsync(variables).catch((error) => error));
}
