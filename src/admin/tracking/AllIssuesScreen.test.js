import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderAdminScreen } from '../../testing/adminScreens';
import {
  buildArea,
  buildIssue,
  buildIssueCounts,
  buildPage,
  buildStaffMember,
} from '../../testing/factories';
import { getRequests, mockFailure, mockResponse } from '../../testing/mockApi';
import { pressButton, pressControl } from '../../testing/screenSteps';
import { setTestOffline } from '../../testing/testSession';
import AllIssuesScreen from './AllIssuesScreen';

const SEARCH_LABEL = 'Search by number or words';
const issue = buildIssue();
const area = buildArea({ name: 'Main Entrance' });
const assignee = buildStaffMember();

function getFilters({ params: { cursor, limit, ...filters } }) {
  return filters;
}

/** Only the unfiltered list holds an issue. */
async function renderAllIssues() {
  mockResponse('GET /issues', (request) =>
    buildPage(Object.keys(getFilters(request)).length === 0 ? [issue] : []),
  );
  mockResponse('GET /issues/counts', buildIssueCounts({ open: 38, overdue: 4, workDone: 7 }));
  mockResponse('GET /areas', buildPage([area]));
  mockResponse('GET /staff', buildPage([assignee]));
  const result = renderAdminScreen(<AllIssuesScreen />);
  await screen.findByText(issue.description);
  return result;
}

async function selectFilter(filterName, optionName) {
  await pressButton(filterName);
  await pressControl('radio', optionName);
}

function expectRequestedFilters(expectedFilters) {
  return waitFor(() =>
    expect(getFilters(getRequests('GET /issues').at(-1))).toEqual(expectedFilters),
  );
}

test.each([
  ['38', { status: ['assigned', 'in_progress', 'new', 'work_done'] }],
  ['4', { overdue: true }],
  ['7', { status: ['work_done'] }],
])('the tile that counts %s filters by %j', async (count, expectedFilters) => {
  await renderAllIssues();

  await pressControl('checkbox', count);

  await expectRequestedFilters(expectedFilters);
});

test('a tile replaces the filter of the previous tile', async () => {
  await renderAllIssues();
  await pressControl('checkbox', 'Overdue');

  await pressControl('checkbox', 'To confirm');

  await expectRequestedFilters({ status: ['work_done'] });
});

test('pressing a selected tile clears its filter', async () => {
  await renderAllIssues();
  await pressControl('checkbox', 'Overdue');
  await screen.findByText('Nothing matches');

  await pressControl('checkbox', 'Overdue');

  expect(await screen.findByText(issue.description)).toBeOnTheScreen();
});

test('filters combine', async () => {
  await renderAllIssues();

  await selectFilter('Category', 'Noise');
  await selectFilter('Area', 'Main Entrance');
  await selectFilter('Assignee', 'Maya Rao');

  await expectRequestedFilters({ category: 'noise', areaId: area.id, assigneeId: assignee.id });
});

test('the status filter takes several statuses', async () => {
  await renderAllIssues();
  await pressButton('Status');

  await pressControl('checkbox', 'Rejected');
  await pressControl('checkbox', 'Cancelled');
  await pressButton('Apply');

  await expectRequestedFilters({ status: ['cancelled', 'rejected'] });
});

test('clearing one filter keeps the others', async () => {
  await renderAllIssues();
  await selectFilter('Category', 'Noise');
  await selectFilter('Area', 'Main Entrance');

  await pressButton('Clear the Category filter');

  await expectRequestedFilters({ areaId: area.id });
});

test('typing requests only the final search text', async () => {
  await renderAllIssues();

  ['s', 'si', 'sink'].forEach((text) =>
    fireEvent.changeText(screen.getByLabelText(SEARCH_LABEL), text),
  );

  await screen.findByText('Nothing matches');
  expect(getRequests('GET /issues').map(getFilters)).toEqual([{}, { search: 'sink' }]);
});

test('"Clear filters" also clears the search text', async () => {
  await renderAllIssues();
  fireEvent.changeText(screen.getByLabelText(SEARCH_LABEL), 'window');

  await pressButton('Clear filters');

  expect(await screen.findByText(issue.description)).toBeOnTheScreen();
  expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue('');
});

test('the export carries the filters', async () => {
  const { services } = await renderAllIssues();
  await selectFilter('Category', 'Noise');

  await pressButton('Export as CSV');

  expect(services.documents.shareDownload).toHaveBeenCalledWith(
    expect.objectContaining({ url: `${services.apiUrl}/issues/export?category=noise` }),
  );
});

test('a failed export is reported', async () => {
  const { services } = await renderAllIssues();
  services.documents.shareDownload.mockRejectedValue(new Error('download returned status 500'));

  await pressButton('Export as CSV');

  expect(await screen.findByText(/could not be exported/)).toBeOnTheScreen();
});

test('offline, the export says that it needs a connection', async () => {
  const { services } = await renderAllIssues();
  setTestOffline(true);

  await pressButton('Export as CSV');

  expect(await screen.findByText('You need a connection to do this.')).toBeOnTheScreen();
  expect(services.documents.shareDownload).not.toHaveBeenCalled();
});

test('a 403 shows "Not available."', async () => {
  mockFailure('GET /issues', 'forbidden');
  renderAdminScreen(<AllIssuesScreen />);

  expect(await screen.findByText('Not available.')).toBeOnTheScreen();
});
