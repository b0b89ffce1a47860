import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { renderScreen } from '../testing/renderScreen';
import Sheet from './Sheet';
import Text from './Text';

function TestScreen({ visible = true, onClose }) {
  return (
    <>
      <Text>Behind</Text>
      <Sheet visible={visible} title="Assign" onClose={onClose} />
    </>
  );
}

test('renders nothing while not visible', () => {
  renderScreen(<TestScreen visible={false} />);
  expect(screen.queryByText('Assign')).toBeNull();
});

test('hides the screen behind it from screen readers', async () => {
  renderScreen(<TestScreen />);
  await screen.findByText('Assign');
  expect(screen.queryByText('Behind')).toBeNull();
});

test("consumes Android's back press to close", async () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  renderScreen(<TestScreen onClose={onClose} />);
  await screen.findByText('Assign');
  // The listener that was added last runs first.
  const [, handleBackPress] = addBackListener.mock.lastCall;

  expect(handleBackPress()).toBe(true);
  expect(onClose).toHaveBeenCalled();
});

test('does not cover a screen that opens above its own', async () => {
  const { navigation } = renderScreen(<TestScreen />);
  await screen.findByText('Assign');

  act(() => navigation.navigate('IssueDetail'));

  expect(screen.queryByText('Assign')).toBeNull();
});
