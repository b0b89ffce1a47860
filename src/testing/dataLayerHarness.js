// Runs the whole data layer without React, on fake timers.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { InfiniteQueryObserver } from '@tanstack/react-query';

import { startDataLayer } from '../stores/dataLayer';
import { useDraftStore } from '../stores/draftStore';
import { createIssueListQuery, flattenPages } from '../stores/queries';
import { queryClient } from '../stores/queryClient';
import { useSessionStore } from '../stores/sessionStore';
import { createFakeServices } from './createFakeServices';
import { buildAccount, buildArea, buildPage, buildReportValues } from './factories';
import { createFakeEventStream } from './fakeEventStream';
import { EVERY_ROUTE, mockNetworkFailure, mockResponse } from './mockApi';

let stopDataLayer;

beforeEach(() => jest.useFakeTimers());

afterEach(async () => {
  stopDataLayer?.();
  jest.clearAllTimers();
  jest.useRealTimers();
  await AsyncStorage.clear();
});

/** The default covers a batch of refetches and the throttled write of the cache. */
export function advanceTime(durationMs = 3000) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

export const getSession = useSessionStore.getState;

/** Starts from what is on disk, as after a kill. */
export async function restartApp(services) {
  stopDataLayer?.();
  stopDataLayer = startDataLayer(services);
  await advanceTime(0);
}

export function getTokenOf(account) {
  return `token-${account.id}`;
}

export async function signInAs(account) {
  mockResponse('POST /auth/session', { token: getTokenOf(account) });
  mockResponse('GET /me', account);
  await getSession().controller.signIn();
  await advanceTime(0);
}

/** Starts a fresh install and signs `account` in, unless it is null. */
export async function launchApp(account = buildAccount()) {
  const services = createFakeServices();
  const stream = createFakeEventStream(services);
  mockResponse('GET /healthz', { status: 'ok' });
  mockResponse('GET /hospitals', buildPage([]));
  mockResponse('GET /areas', buildPage([buildArea()]));
  await restartApp(services);
  if (account) await signInAs(account);
  return { services, stream, account };
}

export function disconnectServer() {
  mockNetworkFailure(EVERY_ROUTE);
}

/** Keeps the issue list on screen, as a mounted useIssueList does. */
export async function showIssueList(filters) {
  const observer = new InfiniteQueryObserver(queryClient, createIssueListQuery(filters));
  observer.subscribe(() => {});
  await advanceTime();
  return observer;
}

export function listCachedIssues() {
  return flattenPages(queryClient.getQueryData(createIssueListQuery().queryKey));
}

export async function submitReport() {
  const editor = useDraftStore.getState().service.openEditor({ kind: 'report' });
  editor.submitValues(buildReportValues(), { area: buildArea() });
  await advanceTime(0);
}
