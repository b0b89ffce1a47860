import { fireEvent, screen } from '@testing-library/react-native';

import { useIssueList } from '../hooks/useIssueList';
import { buildIssue, buildPage } from '../testing/factories';
import {
  buildFailureResponse,
  mockFailure,
  mockNetworkFailure,
  mockRawResponse,
  mockResponse,
} from '../testing/mockApi';
import { pullToRefresh } from '../testing/pullToRefresh';
import { renderScreen } from '../testing/renderScreen';
import { setTestOffline } from '../testing/testSession';
import QueryList from './QueryList';
import Text from './Text';

const firstIssue = buildIssue({ areaName: 'Ward 1' });
const secondIssue = buildIssue({ areaName: 'Ward 2' });

function TestList({ isFiltered, onClearFilters }) {
  const query = useIssueList();
  return (
    <QueryList
      query={query}
      items={query.items}
      renderItem={({ item }) => <Text>{item.areaName}</Text>}
      emptyState={<Text>No issues</Text>}
      isFiltered={isFiltered}
      onClearFilters={onClearFilters}
    />
  );
}

async function renderLoadedList() {
  mockResponse('GET /issues', buildPage([firstIssue]));
  renderScreen(<TestList />);
  await screen.findByText('Ward 1');
}

test('shows a skeleton until the first page arrives', () => {
  renderScreen(<TestList />);
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('shows the empty state', async () => {
  mockResponse('GET /issues', buildPage([]));
  renderScreen(<TestList />);
  expect(await screen.findByText('No issues')).toBeOnTheScreen();
});

test('offers to clear filters that match nothing', async () => {
  const onClearFilters = jest.fn();
  mockResponse('GET /issues', buildPage([]));
  renderScreen(<TestList isFiltered onClearFilters={onClearFilters} />);

  fireEvent.press(await screen.findByRole('button', { name: 'Clear filters' }));

  expect(onClearFilters).toHaveBeenCalled();
});

test('Retry loads the list after an error', async () => {
  mockFailure('GET /issues', 'internal_error');
  renderScreen(<TestList />);
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  mockResponse('GET /issues', buildPage([firstIssue]));

  fireEvent.press(retryButton);

  expect(await screen.findByText('Ward 1')).toBeOnTheScreen();
});

test('explains being offline without a cache', async () => {
  mockNetworkFailure('GET /issues');
  renderScreen(<TestList />, { isOffline: true });
  expect(await screen.findByText('You are offline')).toBeOnTheScreen();
});

test('keeps cached rows under the Offline banner', async () => {
  await renderLoadedList();

  setTestOffline(true);

  expect(screen.getByRole('alert')).toHaveTextContent(/^Offline\. Showing what was saved at \d/);
  expect(screen.getByText('Ward 1')).toBeOnTheScreen();
});

test('keeps its rows when a refresh fails', async () => {
  await renderLoadedList();
  mockFailure('GET /issues', 'internal_error');

  await pullToRefresh();

  expect(await screen.findByRole('alert')).toHaveTextContent(/could not be refreshed/);
  expect(screen.getByText('Ward 1')).toBeOnTheScreen();
});

test('loads the next page at the end of the list', async () => {
  mockResponse('GET /issues', ({ params }) =>
    params.cursor ? buildPage([secondIssue]) : buildPage([firstIssue], 'next'),
  );
  renderScreen(<TestList />);
  expect(await screen.findByText('Ward 2')).toBeOnTheScreen();
});

test('Retry loads a next page that failed', async () => {
  mockRawResponse('GET /issues', ({ params }) =>
    params.cursor
      ? buildFailureResponse('internal_error')
      : { status: 200, data: buildPage([firstIssue], 'next') },
  );
  renderScreen(<TestList />);
  await screen.findByText('The rest could not be loaded.');
  mockResponse('GET /issues', buildPage([secondIssue]));

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Ward 2')).toBeOnTheScreen();
});
