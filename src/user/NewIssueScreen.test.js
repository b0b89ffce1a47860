import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import Text from '../components/Text';
import { createFakeServices } from '../testing/createFakeServices';
import {
  buildArea,
  buildDraft,
  buildIssueDetail,
  buildPage,
  TEST_QR_TOKEN,
} from '../testing/factories';
import { getRequests, mockFailure, mockNetworkFailure, mockResponse } from '../testing/mockApi';
import { renderScreen } from '../testing/renderScreen';
import { pressButton, pressControl, simulateLiveRefresh } from '../testing/screenSteps';
import AreaPickerScreen from './AreaPickerScreen';
import NewIssueScreen from './NewIssueScreen';

// Records which texts render.
jest.mock('../components/Text', () => ({
  __esModule: true,
  default: jest.fn(jest.requireActual('../components/Text').default),
}));

const CREATE_ROUTE = 'POST /issues';
const LOOKUP_ROUTE = 'GET /areas/by-token/{qrToken}';
const PHRASE = 'Water is leaking.';
const area = buildArea();

function acceptReports() {
  mockResponse(CREATE_ROUTE, ({ body }) => buildIssueDetail(body));
}

async function renderNewIssue(options) {
  const screens = { AreaPicker: AreaPickerScreen, NewIssue: NewIssueScreen };
  const result = renderScreen(<NewIssueScreen />, { params: { area }, screens, ...options });
  await screen.findByText('New Issue');
  return result;
}

function getDescriptionField() {
  return screen.getByLabelText('What is wrong?');
}

async function fillReport() {
  await pressControl('radio', 'Maintenance');
  await pressButton('Water leak');
}

async function submitReport() {
  await fillReport();
  await pressButton('Submit');
}

function waitForRoutes(navigation, expectedRoutes) {
  return waitFor(() => expect(navigation.getRootState().routes).toMatchObject(expectedRoutes));
}

const MY_ISSUES_ROUTE = { name: 'Tabs', params: { screen: 'MyIssues' } };

test('warns about emergencies and medical details', async () => {
  await renderNewIssue();

  expect(screen.getByText(/^Press the call button.*not for emergencies/)).toBeOnTheScreen();
  expect(screen.getByText('Do not include medical details.')).toBeOnTheScreen();
});

test('three taps send the report and open it above My Issues', async () => {
  acceptReports();
  const { navigation } = await renderNewIssue();

  await submitReport();

  await waitForRoutes(navigation, [MY_ISSUES_ROUTE, { name: 'IssueDetail' }]);
  expect(getRequests(CREATE_ROUTE)).toMatchObject([
    { body: { areaId: area.id, category: 'maintenance', description: PHRASE } },
  ]);
});

test('offline, Submit opens My Issues', async () => {
  const { navigation } = await renderNewIssue({ isOffline: true });

  await submitReport();

  await waitForRoutes(navigation, [MY_ISSUES_ROUTE]);
});

test('an empty form shows each error and sends nothing', async () => {
  await renderNewIssue();

  await pressButton('Submit');

  expect(await screen.findByText('Choose the kind of problem.')).toBeOnTheScreen();
  expect(screen.getByText('Write at least 10 characters.')).toBeOnTheScreen();
  expect(getRequests(CREATE_ROUTE)).toEqual([]);
});

test('a phrase clears the length error', async () => {
  await renderNewIssue();
  await pressButton('Submit');
  await screen.findByText('Write at least 10 characters.');

  await fillReport();

  expect(screen.queryByText('Write at least 10 characters.')).toBeNull();
});

test('typing re-renders only its field', async () => {
  await renderNewIssue();
  await fillReport();
  Text.mockClear();

  await act(async () => fireEvent.changeText(screen.getByLabelText('Room or bed (optional)'), 'B'));

  const renderedTexts = new Set(Text.mock.calls.map(([{ children }]) => children));
  expect([...renderedTexts]).toEqual(['Room or bed (optional)']);
});

test('notification permission is requested after the report, not before', async () => {
  acceptReports();
  const services = createFakeServices();
  services.pushGateway.getPermissionStatus.mockResolvedValue('undetermined');
  await renderNewIssue({ services });
  await fillReport();
  expect(services.pushGateway.register).not.toHaveBeenCalled();

  await pressButton('Submit');

  await waitFor(() => expect(services.pushGateway.register).toHaveBeenCalledTimes(1));
});

test('a 409 shows its reason and keeps the input', async () => {
  mockFailure(CREATE_ROUTE, 'hospital_mismatch');
  await renderNewIssue();

  await submitReport();

  expect(await screen.findByText(/belongs to another hospital/)).toBeOnTheScreen();
  expect(getDescriptionField()).toHaveDisplayValue(PHRASE);
});

test('Retry repeats a failed report with the same id', async () => {
  mockFailure(CREATE_ROUTE, 'internal_error');
  const { navigation } = await renderNewIssue();
  await submitReport();
  await screen.findByRole('button', { name: 'Retry' });
  acceptReports();

  await pressButton('Retry');

  await waitForRoutes(navigation, [MY_ISSUES_ROUTE, { name: 'IssueDetail' }]);
  expect(new Set(getRequests(CREATE_ROUTE).map(({ body }) => body.id)).size).toBe(1);
});

test('leaving during a slow send asks nothing, and its result opens nothing', async () => {
  const { navigation } = await renderNewIssue();
  await submitReport();
  await screen.findByText(/You can leave this screen/);

  await pressButton('Back');
  acceptReports();

  await screen.findByText('Report sent. Thank you.');
  expect(navigation.getCurrentRoute().name).toBe('Tabs');
});

test('a failure after leaving is reported in a snackbar', async () => {
  await renderNewIssue();
  await submitReport();
  await screen.findByText(/You can leave this screen/);

  await pressButton('Back');
  mockFailure(CREATE_ROUTE, 'area_not_found');

  expect(await screen.findByText('Not sent. This code is not registered.')).toBeOnTheScreen();
});

test('leaving a filled form asks first', async () => {
  await renderNewIssue();
  await fillReport();

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('"Start again" empties a restored form', async () => {
  const { navigation } = await renderNewIssue();
  await fillReport();
  await act(async () => navigation.navigate('NewIssue', { area }));
  expect(getDescriptionField()).toHaveDisplayValue(PHRASE);

  await pressButton('Start again');
  await pressButton('Discard');

  await waitFor(() => expect(getDescriptionField()).toHaveDisplayValue(''));
});

test('submitting from a second form, opened by a link, also closes the first', async () => {
  acceptReports();
  const { navigation } = await renderNewIssue();
  await fillReport();
  await act(async () => navigation.navigate('NewIssue', { area }));

  await pressButton('Submit');

  await waitForRoutes(navigation, [MY_ISSUES_ROUTE, { name: 'IssueDetail' }]);
});

describe('opened with only a qrToken', () => {
  const params = { qrToken: TEST_QR_TOKEN };

  test('keeps the input when the area loads and refreshes', async () => {
    await renderNewIssue({ params });
    await fillReport();

    mockResponse(LOOKUP_ROUTE, area);
    await screen.findByText('Ward 3 Corridor · Floor 2');
    await simulateLiveRefresh();

    expect(getDescriptionField()).toHaveDisplayValue(PHRASE);
  });

  test('sends the token if the lookup could not be made', async () => {
    mockNetworkFailure(LOOKUP_ROUTE);
    acceptReports();
    await renderNewIssue({ params });

    await submitReport();

    await screen.findByText('Report sent. Thank you.');
    expect(getRequests(CREATE_ROUTE)).toMatchObject([{ body: params }]);
  });

  test('a refused draft is sent to the area chosen in place of its code', async () => {
    const error = { code: 'area_not_found' };
    const draft = buildDraft({ ...params, area: undefined, status: 'refused', error });
    mockFailure(LOOKUP_ROUTE, error.code);
    mockResponse('GET /areas', buildPage([area]));
    acceptReports();
    const { navigation } = await renderNewIssue({ drafts: [draft] });
    await act(async () => navigation.navigate('NewIssue', { ...params, draftId: draft.id }));
    await screen.findByText('This code is not registered.');

    await pressButton('Choose the area from a list');
    await pressButton(area.name);
    await pressButton('Submit');

    await screen.findByText('Report sent. Thank you.');
    const [{ body }] = getRequests(CREATE_ROUTE);
    expect(body).toMatchObject({ areaId: area.id, description: draft.values.description });
    expect(body).not.toHaveProperty('qrToken');
  });
});
