import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '../testing/renderScreen';
import OptionSheet from './OptionSheet';

const options = [
  { value: 'cafe', label: 'Café' },
  { value: 'lobby', label: 'Lobby' },
];

async function renderSheet(sheetProps) {
  const callbacks = { onChange: jest.fn(), onClose: jest.fn() };
  renderScreen(
    <OptionSheet visible title="Area" options={options} {...callbacks} {...sheetProps} />,
  );
  await screen.findByText('Area');
  return callbacks;
}

test('reports the chosen value and closes', async () => {
  const { onChange, onClose } = await renderSheet();

  fireEvent.press(screen.getByRole('radio', { name: 'Lobby' }));

  expect(onChange).toHaveBeenCalledWith('lobby');
  expect(onClose).toHaveBeenCalled();
});

test('reports several values only on Apply', async () => {
  const { onChange } = await renderSheet({ multiple: true, value: ['cafe'] });

  fireEvent.press(screen.getByRole('checkbox', { name: 'Lobby' }));
  fireEvent.press(screen.getByRole('button', { name: 'Apply' }));

  expect(onChange.mock.calls).toEqual([[['cafe', 'lobby']]]);
});

test('lists only the options that match the search', async () => {
  await renderSheet({ searchPlaceholder: 'Search' });

  fireEvent.changeText(screen.getByLabelText('Search'), 'cafe');

  expect(screen.getByRole('radio')).toHaveAccessibleName(/Café/);
});

test('says when nothing matches the search', async () => {
  await renderSheet({ searchPlaceholder: 'Search' });

  fireEvent.changeText(screen.getByLabelText('Search'), 'roof');

  expect(screen.getByText('Nothing matches')).toBeOnTheScreen();
});
