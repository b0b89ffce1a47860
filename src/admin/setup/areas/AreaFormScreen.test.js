import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderAdminScreen } from '../../../testing/adminScreens';
import { buildArea, buildPage } from '../../../testing/factories';
import { getRequests, mockFailure, mockResponse } from '../../../testing/mockApi';
import { pressButton, simulateLiveRefresh } from '../../../testing/screenSteps';
import { setTestOffline } from '../../../testing/testSession';
import AreaFormScreen from './AreaFormScreen';

const area = buildArea();

function renderForm(params) {
  mockResponse('GET /areas', buildPage([area]));
  mockResponse('POST /areas', ({ body }) => buildArea(body));
  mockResponse('PATCH /areas/{id}', ({ body }) => ({ ...area, ...body }));
  return renderAdminScreen(<AreaFormScreen />, { params });
}

async function enterName(name) {
  const input = await screen.findByLabelText('Name');
  await act(async () => fireEvent.changeText(input, name));
}

test('adds an area on a suggested floor and closes', async () => {
  const { navigation } = renderForm();
  await enterName(' Pharmacy ');
  await pressButton('Floor 2');

  await pressButton('Save');

  await screen.findByText('Pharmacy was added');
  expect(getRequests('POST /areas')[0].body).toEqual({ name: 'Pharmacy', floor: '2' });
  expect(navigation.getCurrentRoute().name).toBe('Tabs');
});

test.each([
  ['a blank name', ' ', 'Enter a name.'],
  ['a name of 61 characters', 'a'.repeat(61), 'Use at most 60 characters.'],
])('refuses %s without a request', async (_description, name, expectedMessage) => {
  renderForm();
  await enterName(name);

  await pressButton('Save');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(getRequests('POST /areas')).toEqual([]);
});

test('a duplicate is the error of the name field until the next edit', async () => {
  renderForm();
  mockFailure('POST /areas', 'duplicate_area');
  await enterName(area.name);

  await pressButton('Save');
  expect(await screen.findByHintText(/already has an area/)).toHaveDisplayValue(area.name);

  await enterName('Ward 4 Corridor');
  expect(screen.queryByText(/already has an area/)).toBeNull();
});

test('a server failure keeps the input', async () => {
  renderForm();
  mockFailure('POST /areas', 'internal_error');
  await enterName('Pharmacy');

  await pressButton('Save');

  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Pharmacy');
});

test('an edit does not overwrite a field that another admin changed', async () => {
  renderForm({ areaId: area.id });
  await enterName('Ward 3 Hall');
  mockResponse('GET /areas', buildPage([{ ...area, floor: '5' }]));
  await simulateLiveRefresh();

  await pressButton('Save');

  await screen.findByText('Ward 3 Hall was saved');
  expect(getRequests('PATCH /areas/{id}')[0].body).toEqual({ name: 'Ward 3 Hall' });
});

test('offline, Save is disabled and says why', async () => {
  renderForm();
  await enterName('Pharmacy');

  setTestOffline(true);

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  expect(screen.getByText('You need a connection to do this.')).toBeOnTheScreen();
});

test('leaving a filled form asks first', async () => {
  renderForm();
  await enterName('Pharmacy');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('deactivates only after confirmation', async () => {
  renderForm({ areaId: area.id });
  await pressButton('Deactivate this area');
  expect(getRequests('PATCH /areas/{id}')).toEqual([]);

  await pressButton('Deactivate');

  await screen.findByText('Ward 3 Corridor was deactivated');
  expect(getRequests('PATCH /areas/{id}')[0].body).toEqual({ active: false });
});
