import { fireEvent, screen } from '@testing-library/react-native';

import { renderAdminScreen } from '../../testing/adminScreens';
import { buildArea, buildPage, buildStaffMember } from '../../testing/factories';
import { getRequests, mockFailure, mockResponse } from '../../testing/mockApi';
import { pressButton, pressControl, simulateLiveRefresh } from '../../testing/screenSteps';
import SetupScreen from './SetupScreen';

const corridor = buildArea();
const cafe = buildArea({ name: 'Café', floor: 'Ground' });
const inactiveArea = buildArea({ name: 'Old Wing', floor: 'Ground', active: false });
const admin = buildStaffMember({ displayName: 'Grace Adeyemi', role: 'admin' });
const maya = buildStaffMember();
const omar = buildStaffMember({ displayName: 'Omar Haddad', skills: ['noise'], available: false });

function mockRecords({ areas = [cafe, inactiveArea, corridor], staff = [admin, maya, omar] } = {}) {
  mockResponse('GET /areas', buildPage(areas));
  mockResponse('GET /staff', buildPage(staff));
}

function renderSetup({ section, ...records } = {}) {
  mockRecords(records);
  return renderAdminScreen(<SetupScreen />, { params: { section } });
}

async function findRecordNames() {
  const cards = await screen.findAllByRole('button', { name: /^Edit / });
  return cards.map((card) => card.props.accessibilityLabel.replace('Edit ', '').split(' · ')[0]);
}

describe('Areas', () => {
  test('lists areas by floor, with inactive areas last', async () => {
    renderSetup();

    expect(await findRecordNames()).toEqual(['Café', 'Ward 3 Corridor', 'Old Wing']);
  });

  test('search ignores accents', async () => {
    renderSetup();

    fireEvent.changeText(await screen.findByLabelText('Search areas'), 'cafe');

    expect(await findRecordNames()).toEqual(['Café']);
  });

  test('Show QR opens the sign of its area', async () => {
    const { navigation } = renderSetup();

    await pressButton('Show QR for Café');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'AreaSign',
      params: { areaId: cafe.id },
    });
  });

  test('Reactivate patches only the active state', async () => {
    mockResponse('PATCH /areas/{id}', { ...inactiveArea, active: true });
    renderSetup();

    await pressButton('Reactivate Old Wing');

    expect(await screen.findByText('Old Wing is active again')).toBeOnTheScreen();
    expect(getRequests('PATCH /areas/{id}')[0].body).toEqual({ active: true });
  });
});

describe('Staff', () => {
  test('the counts exclude admins and inactive staff', async () => {
    renderSetup({
      section: 'staff',
      staff: [admin, maya, omar, buildStaffMember({ active: false })],
    });

    expect(await screen.findByText('2 staff · 1 available')).toBeOnTheScreen();
  });

  test('search matches a skill', async () => {
    renderSetup({ section: 'staff' });

    fireEvent.changeText(await screen.findByLabelText('Search staff'), 'noise');

    expect(await findRecordNames()).toEqual(['Omar Haddad']);
  });

  test('a failed availability change is reported and reverted', async () => {
    mockFailure('PATCH /staff/{id}', 'service_unavailable');
    renderSetup({ section: 'staff' });

    await pressControl('switch', 'Maya Rao is available');

    expect(await screen.findByText(/unavailable just now/)).toBeOnTheScreen();
    expect(await screen.findByRole('switch', { name: /Maya/, checked: true })).toBeOnTheScreen();
  });
});

describe('first-run guide', () => {
  async function renderLastStep() {
    const result = renderSetup({ staff: [admin] });
    await screen.findByText('Step 2 of 3');
    mockRecords();
    await simulateLiveRefresh();
    return result;
  }

  test('starts with areas in a new hospital', async () => {
    const { navigation } = renderSetup({ areas: [], staff: [admin] });

    await pressButton('Import a list');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'CsvImport',
      params: { resource: 'areas' },
    });
  });

  test('leads to the signs once areas and staff exist', async () => {
    const { navigation } = await renderLastStep();

    await pressButton('Print signs');

    expect(navigation.getCurrentRoute().name).toBe('PrintSigns');
  });

  test('Later closes it', async () => {
    await renderLastStep();

    await pressButton('Later');

    expect(screen.queryByText('Set up your hospital')).toBeNull();
  });

  test('is absent in a hospital that has areas and staff', async () => {
    renderSetup();
    await findRecordNames();

    expect(screen.queryByText('Set up your hospital')).toBeNull();
  });
});
