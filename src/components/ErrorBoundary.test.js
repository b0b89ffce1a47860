import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../testing/renderScreen';
import ErrorBoundary from './ErrorBoundary';
import Text from './Text';

const renderError = new Error('rendering failed');
let shouldThrow;

function FaultyComponent() {
  if (shouldThrow) {
    throw renderError;
  }
  return <Text>Content</Text>;
}

function renderCrashedApp() {
  shouldThrow = true;
  return renderWithProviders(
    <ErrorBoundary>
      <FaultyComponent />
    </ErrorBoundary>,
  );
}

beforeEach(() => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

test('replaces the app with an explanation', () => {
  renderCrashedApp();

  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
});

test('reports the error once', () => {
  const { services } = renderCrashedApp();

  expect(services.crashReporter.recordError.mock.calls).toEqual([[renderError]]);
});

test('Restart mounts the app again', () => {
  renderCrashedApp();
  shouldThrow = false;

  fireEvent.press(screen.getByRole('button', { name: 'Restart Wardwell' }));

  expect(screen.getByText('Content')).toBeOnTheScreen();
});
