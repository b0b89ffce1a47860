import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildAccount,
  buildArea,
  buildHospital,
  buildPage,
  createTestId,
} from '../testing/factories';
import { getRequests, mockResponse } from '../testing/mockApi';
import { renderScreen } from '../testing/renderScreen';
import { pressButton } from '../testing/screenSteps';
import AreaPickerScreen from './AreaPickerScreen';

const corridor = buildArea();
const cafe = buildArea({ name: 'Café', floor: 'Ground' });
const carPark = buildArea({ name: 'Car Park', floor: undefined });
const otherHospital = buildHospital({ id: createTestId(), name: 'Hillcrest Infirmary' });
const unlinkedAccount = buildAccount({ hospitalId: undefined, hospitalName: undefined });

function renderPicker({ hospitals = [buildHospital()], ...options } = {}) {
  mockResponse('GET /hospitals', buildPage(hospitals));
  mockResponse('GET /areas', buildPage([cafe, carPark, corridor]));
  return renderScreen(<AreaPickerScreen />, options);
}

test('lists the areas under their floors', async () => {
  renderPicker();
  await screen.findByText(corridor.name);

  const headings = screen.getAllByRole('heading').map(({ props }) => props.children);

  expect(headings).toEqual(['Where is the problem?', 'Ground', 'Floor 2', 'Other areas']);
});

test.each([
  ['cafe', cafe],
  ['floor 2', corridor],
])('searching for "%s" leaves only its area', async (searchText, expectedArea) => {
  renderPicker();
  await screen.findByText(corridor.name);

  fireEvent.changeText(screen.getByLabelText('Search by name or floor'), searchText);

  const listedAreas = [cafe, carPark, corridor].filter(({ name }) => screen.queryByText(name));
  expect(listedAreas).toEqual([expectedArea]);
});

test('choosing an area opens New Issue', async () => {
  const { navigation } = renderPicker();

  await pressButton(corridor.name);

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'NewIssue',
    params: { area: corridor },
  });
});

test('an unlinked user chooses the hospital first', async () => {
  renderPicker({ account: unlinkedAccount, hospitals: [buildHospital(), otherHospital] });

  await pressButton(otherHospital.name);

  await screen.findByText(corridor.name);
  expect(getRequests('GET /areas')).toMatchObject([{ params: { hospitalId: otherHospital.id } }]);
});

test('an unlinked user skips the only hospital', async () => {
  renderPicker({ account: unlinkedAccount });

  expect(await screen.findByText(corridor.name)).toBeOnTheScreen();
  expect(screen.queryByText('Change hospital')).toBeNull();
});

test('a user who is offered several hospitals can change the linked one', async () => {
  renderPicker({ hospitals: [buildHospital(), otherHospital] });

  await pressButton('Change hospital');

  expect(screen.getByText(otherHospital.name)).toBeOnTheScreen();
});
