import { act, screen, waitFor } from '@testing-library/react-native';

import Button from '../components/Button';
import Text from '../components/Text';
import { createIssueListQuery } from '../stores/queries';
import { refreshQueries } from '../stores/queryClient';
import { buildIssue, buildPage } from '../testing/factories';
import { getRequests, mockResponse } from '../testing/mockApi';
import { renderScreen } from '../testing/renderScreen';
import { pressButton } from '../testing/screenSteps';
import { usePagedIssues } from './usePagedIssues';

const LIST_ROUTE = 'GET /issues';

function ListScreen() {
  const { items, fetchNextPage, dropLaterPages } = usePagedIssues(createIssueListQuery());
  return (
    <>
      <Text>Pages: {items.length}</Text>
      <Button label="Next page" onPress={fetchNextPage} />
      <Button label="Drop pages" onPress={dropLaterPages} />
    </>
  );
}

async function renderList({ pageCount }) {
  mockResponse(LIST_ROUTE, () => buildPage([buildIssue()], 'next-cursor'));
  const { navigation } = renderScreen(<ListScreen />);
  await screen.findByText('Pages: 1');
  for (let pageNumber = 2; pageNumber <= pageCount; pageNumber += 1) {
    await pressButton('Next page');
    await screen.findByText(`Pages: ${pageNumber}`);
  }
  return { navigation, getRefetchCount: () => getRequests(LIST_ROUTE).length - pageCount };
}

async function refreshWhileCovered(navigation) {
  act(() => navigation.navigate('IssueDetail'));
  await act(() => refreshQueries());
}

test('a short list is refetched while its screen is covered', async () => {
  const { navigation, getRefetchCount } = await renderList({ pageCount: 2 });

  await refreshWhileCovered(navigation);

  expect(getRefetchCount()).toBe(2);
});

test('a long list is refetched only once its screen is focused again', async () => {
  const { navigation, getRefetchCount } = await renderList({ pageCount: 4 });

  await refreshWhileCovered(navigation);
  expect(getRefetchCount()).toBe(0);

  act(() => navigation.goBack());
  await waitFor(() => expect(getRefetchCount()).toBe(4));
});

test('dropLaterPages keeps the first 2 pages', async () => {
  await renderList({ pageCount: 4 });

  await pressButton('Drop pages');

  expect(await screen.findByText('Pages: 2')).toBeOnTheScreen();
});
