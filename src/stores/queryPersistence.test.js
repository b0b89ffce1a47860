import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  advanceTime,
  disconnectServer,
  launchApp,
  listCachedIssues,
  restartApp,
  showIssueList,
} from '../testing/dataLayerHarness';
import { buildIssue, buildIssueDetail, buildPage, createTestId } from '../testing/factories';
import { mockFailure, mockResponse } from '../testing/mockApi';
import { getAccountKey } from '../utils/accountStorage';
import { createAreasQuery, createIssueQuery } from './queries';
import { queryClient } from './queryClient';

const issue = buildIssue();
const issueQuery = { ...createIssueQuery(issue.id), staleTime: 0 };

function readStoredCache(account) {
  return AsyncStorage.getItem(getAccountKey(account.id, 'queries'));
}

async function launchAndOpenIssue() {
  const app = await launchApp();
  mockResponse('GET /issues', buildPage([issue]));
  mockResponse('GET /issues/{id}', buildIssueDetail(issue));
  await queryClient.prefetchQuery(issueQuery);
  return { ...app, list: await showIssueList() };
}

it('restores an opened issue and the area list offline', async () => {
  const { services, account } = await launchAndOpenIssue();

  disconnectServer();
  await restartApp(services);

  expect(queryClient.getQueryData(issueQuery.queryKey)).toMatchObject(issue);
  expect(queryClient.getQueryData(createAreasQuery(account.hospitalId).queryKey)).toHaveLength(1);
});

it('keeps a list whose latest refetch failed', async () => {
  const { services, list } = await launchAndOpenIssue();
  disconnectServer();
  await list.refetch();
  await advanceTime();

  await restartApp(services);

  expect(listCachedIssues()).toEqual([issue]);
});

it('refetches a restored list when it is shown', async () => {
  const { services } = await launchAndOpenIssue();
  mockResponse('GET /issues', buildPage([]));

  await restartApp(services);
  await showIssueList();

  expect(listCachedIssues()).toEqual([]);
});

it('removes an issue from the stored detail and lists after a 403', async () => {
  const { account } = await launchAndOpenIssue();
  expect(await readStoredCache(account)).toContain(issue.description);

  mockFailure('GET /issues/{id}', 'forbidden');
  await queryClient.prefetchQuery(issueQuery);
  await advanceTime();

  expect(await readStoredCache(account)).not.toContain(issue.description);
});

it('discards a cache of another version', async () => {
  const { services, account } = await launchAndOpenIssue();
  const cache = { ...JSON.parse(await readStoredCache(account)), buster: '0' };
  await AsyncStorage.setItem(getAccountKey(account.id, 'queries'), JSON.stringify(cache));

  await restartApp(services);

  expect(listCachedIssues()).toEqual([]);
});

describe('after 20 pages and 400 opened issues with the longest descriptions', () => {
  async function browseManyIssues() {
    const app = await launchApp();
    const description = '😀'.repeat(1000);
    const buildRows = () => Array.from({ length: 30 }, () => buildIssue({ description }));
    mockResponse('GET /issues', () => buildPage(buildRows(), createTestId()));
    const list = await showIssueList();
    for (let index = 1; index < 20; index += 1) await list.fetchNextPage();
    for (const row of listCachedIssues().slice(0, 400)) {
      queryClient.setQueryData(createIssueQuery(row.id).queryKey, buildIssueDetail(row));
    }
    await advanceTime();
    return app;
  }

  it('the stored cache is below 1 MB', async () => {
    const { account } = await browseManyIssues();

    const storedBytes = new TextEncoder().encode(await readStoredCache(account)).length;
    expect(storedBytes).toBeLessThan(1_000_000);
  });

  it('the start of the list is still stored', async () => {
    const { services } = await browseManyIssues();
    const expectedIssues = listCachedIssues().slice(0, 60);

    await restartApp(services);

    expect(listCachedIssues()).toEqual(expectedIssues);
  });
});
