import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../testing/renderScreen';
import Button from './Button';

test.each([
  ['enabled', {}, 1],
  ['loading', { loading: true }, 0],
  ['disabled with a reason', { disabledReason: 'You are offline.' }, 0],
])('a press while %s', (state, buttonProps, expectedCallCount) => {
  const onPress = jest.fn();
  renderWithProviders(<Button label="Resolve" onPress={onPress} {...buttonProps} />);

  fireEvent.press(screen.getByRole('button', { name: 'Resolve' }));

  expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
});

test('shows why it is disabled', () => {
  renderWithProviders(<Button label="Resolve" disabledReason="You are offline." />);
  expect(screen.getByText('You are offline.')).toBeOnTheScreen();
});
