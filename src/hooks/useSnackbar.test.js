import { fireEvent, screen } from '@testing-library/react-native';

import Button from '../components/Button';
import { renderWithProviders } from '../testing/renderScreen';
import { useSnackbar } from './useSnackbar';

function TestButton({ variant }) {
  const showSnackbar = useSnackbar();
  return <Button label="Show" onPress={() => showSnackbar('Finished.', { variant })} />;
}

test.each([
  ['success', 'notifySuccess'],
  ['error', 'notifyError'],
])('shows a message of variant %s with its haptic', (variant, hapticName) => {
  const { services } = renderWithProviders(<TestButton variant={variant} />);

  fireEvent.press(screen.getByRole('button'));

  expect(screen.getByText('Finished.')).toBeOnTheScreen();
  expect(services.haptics[hapticName]).toHaveBeenCalledTimes(1);
});
