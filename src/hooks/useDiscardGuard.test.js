import { act, fireEvent, screen } from '@testing-library/react-native';

import Button from '../components/Button';
import { renderScreen, TEST_ROUTE_NAME } from '../testing/renderScreen';
import { useDiscardGuard } from './useDiscardGuard';

function TestForm({ navigation, hasChanges, onDiscard }) {
  const allowLeaving = useDiscardGuard(hasChanges, { onDiscard });

  function saveForm() {
    allowLeaving();
    navigation.goBack();
  }

  return (
    <>
      <Button label="Leave" onPress={() => navigation.goBack()} />
      <Button label="Save" onPress={saveForm} />
    </>
  );
}

function pressButton(name) {
  return act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

test('leaves an unchanged form without asking', async () => {
  const { navigation } = renderScreen(<TestForm hasChanges={false} />);
  await pressButton('Leave');
  expect(navigation.getCurrentRoute().name).toBe('Tabs');
});

test('stays on a changed form after "Keep editing"', async () => {
  const { navigation } = renderScreen(<TestForm hasChanges />);

  await pressButton('Leave');
  await pressButton('Keep editing');

  expect(navigation.getCurrentRoute().name).toBe(TEST_ROUTE_NAME);
});

test('discards and leaves a changed form after "Discard"', async () => {
  const onDiscard = jest.fn();
  const { navigation } = renderScreen(<TestForm hasChanges onDiscard={onDiscard} />);

  await pressButton('Leave');
  await pressButton('Discard');

  expect(navigation.getCurrentRoute().name).toBe('Tabs');
  expect(onDiscard).toHaveBeenCalled();
});

test('leaves a saved form without asking', async () => {
  const { navigation } = renderScreen(<TestForm hasChanges />);
  await pressButton('Save');
  expect(navigation.getCurrentRoute().name).toBe('Tabs');
});
