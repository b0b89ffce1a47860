import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager } from '@tanstack/react-query';
import { act, cleanup } from '@testing-library/react-native';

import { configureApiClient, setSessionToken } from '../api/client';
import { isOnline, useConnectivityStore } from '../stores/connectivityStore';
import { startDraftStore } from '../stores/draftStore';
import { queryClient } from '../stores/queryClient';
import { useSessionStore } from '../stores/sessionStore';
import { buildAccount, createTestId } from './factories';
import './mockApi';

export const TEST_TOKEN = 'test-token';

let stopDraftStore;

// Query results arrive on a timer, outside the test's own act() calls.
notifyManager.setNotifyFunction((notifyObserver) => {
  act(notifyObserver);
});

function toStoredDraft(draft, index) {
  const { kind, status, error, values } = draft;
  return {
    ...draft,
    status: status === 'sending' ? 'waiting' : status,
    errorCode: error?.code,
    sequence: index + 1,
    updateId: kind === 'report' ? undefined : createTestId(),
    uploads: values.attachments.map(({ fileName }) => ({
      fileName,
      mediaId: createTestId(),
      isUploaded: false,
    })),
    mayBeCommitted: false,
    isEdited: false,
  };
}

function stopTestSession() {
  stopDraftStore?.();
  stopDraftStore = undefined;
  setSessionToken(null);
  queryClient.clear();
  useSessionStore.setState(useSessionStore.getInitialState());
  useConnectivityStore.setState(useConnectivityStore.getInitialState());
}

afterEach(async () => {
  cleanup();
  stopTestSession();
  await AsyncStorage.clear();
});

/**
 * Signs `account` in synchronously, with the real draft queue but without the stored cache, the
 * event stream or probing. `drafts` come from buildDraft. Returns the Jest mocks that useSignIn,
 * useSignOut and useAccountDeletion call: `{signIn, signOut, eraseSession}`.
 */
export function startTestSession({
  services,
  account = buildAccount(),
  isOffline = false,
  drafts = [],
  signInState = 'idle',
}) {
  stopTestSession();
  const createAsyncMock = () => jest.fn(async () => {});
  const controller = {
    signIn: createAsyncMock(),
    signOut: createAsyncMock(),
    eraseSession: createAsyncMock(),
  };
  const status = account ? 'signedIn' : 'signedOut';
  configureApiClient({ baseUrl: services.apiUrl });
  useConnectivityStore.setState({ isDeviceConnected: !isOffline });
  useSessionStore.setState({ status, signInState, account, controller });
  if (!account) return controller;

  setSessionToken(TEST_TOKEN);
  stopDraftStore = startDraftStore({
    accountId: account.id,
    token: TEST_TOKEN,
    drafts: drafts.map(toStoredDraft),
    mediaFiles: services.mediaFiles,
    confirmOnline: async () => isOnline(),
    getRetryDelay: () => 0,
    onError: services.crashReporter.recordError,
  });
  return controller;
}

export function setTestOffline(isOffline) {
  act(() => useConnectivityStore.setState({ isDeviceConnected: !isOffline }));
}
