import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  advanceTime,
  disconnectServer,
  getSession,
  getTokenOf,
  launchApp,
  listCachedIssues,
  restartApp,
  showIssueList,
  signInAs,
  submitReport,
} from '../testing/dataLayerHarness';
import { buildAccount, buildIssue, buildPage } from '../testing/factories';
import { EVERY_ROUTE, getRequests, mockFailure, mockResponse } from '../testing/mockApi';
import { useDraftStore } from './draftStore';
import { refreshAccount } from './sessionStore';

const issue = buildIssue();

beforeEach(() => mockResponse('GET /issues', buildPage([issue])));

async function endSessionOnServer(code = 'unauthenticated') {
  mockFailure('GET /me', code);
  await refreshAccount();
}

describe('signing in', () => {
  it('stores the token and publishes the account', async () => {
    const { services, account } = await launchApp();

    expect(getSession()).toMatchObject({ status: 'signedIn', account });
    expect(await services.tokenStore.readToken()).toBe(getTokenOf(account));
  });

  it('is waiting while the browser is open', async () => {
    const { services } = await launchApp(null);
    services.authBrowser.requestAuthorizationCode.mockReturnValue(new Promise(() => {}));

    getSession().controller.signIn();

    expect(getSession().signInState).toBe('waiting');
  });

  it.each([
    [{ type: 'cancelled' }, 'cancelled'],
    [{ type: 'error', errorCode: 'access_denied' }, 'cancelled'],
    [{ type: 'error', errorCode: 'account_deactivated' }, 'deactivated'],
    [{ type: 'error', errorCode: 'server_error' }, 'failed'],
  ])('maps the browser result %j to %s', async (result, signInState) => {
    const { services } = await launchApp(null);
    services.authBrowser.requestAuthorizationCode.mockResolvedValue(result);

    await getSession().controller.signIn();

    expect(getSession()).toMatchObject({ status: 'signedOut', signInState });
  });

  it('fails if the server is unreachable', async () => {
    await launchApp(null);
    disconnectServer();

    await getSession().controller.signIn();

    expect(getSession()).toMatchObject({ status: 'signedOut', signInState: 'failed' });
  });
});

describe('a cold start', () => {
  it('shows the account and the cached list before any response', async () => {
    const { services, account } = await launchApp();
    await showIssueList();
    mockResponse(EVERY_ROUTE, () => new Promise(() => {}));

    await restartApp(services);

    expect(getSession()).toMatchObject({ status: 'signedIn', account });
    expect(listCachedIssues()).toEqual([issue]);
  });

  it("does not pair the stored account with another account's token", async () => {
    const { services } = await launchApp();
    const otherAccount = buildAccount();
    await services.tokenStore.writeToken(getTokenOf(otherAccount));
    mockResponse('GET /me', otherAccount);

    await restartApp(services);

    expect(getSession().account).toEqual(otherAccount);
  });
});

it.each([
  ['unauthenticated', 'expired'],
  ['account_deactivated', 'deactivated'],
])('returns to sign-in after the error %s', async (code, signInState) => {
  const { services } = await launchApp();

  await endSessionOnServer(code);

  expect(getSession()).toMatchObject({ status: 'signedOut', signInState, account: null });
  expect(await services.tokenStore.readToken()).toBeNull();
});

it('stays signed in through a database outage', async () => {
  await launchApp();
  mockFailure('GET /me', 'service_unavailable');

  await refreshAccount();

  expect(getSession().status).toBe('signedIn');
});

it("applies a new role and drops the previous role's cache", async () => {
  const { stream, account } = await launchApp(buildAccount({ role: 'admin' }));
  await showIssueList();
  mockResponse('GET /me', { ...account, role: 'staff' });

  stream.sendEvent('account');
  await advanceTime();

  expect(getSession().account.role).toBe('staff');
  expect(listCachedIssues()).toEqual([]);
});

describe('after a session with a draft and a cache expires', () => {
  async function expireSessionWithData() {
    const { services, account } = await launchApp();
    await showIssueList();
    services.network.setConnected(false);
    await submitReport();
    await endSessionOnServer();
    services.network.setConnected(true);
    return account;
  }

  it('the same account gets its cache back and sends its draft', async () => {
    const account = await expireSessionWithData();

    await signInAs(account);

    expect(listCachedIssues()).toEqual([issue]);
    expect(getRequests('POST /issues')).toMatchObject([{ token: getTokenOf(account) }]);
  });

  it('a second account neither sees nor sends them', async () => {
    await expireSessionWithData();

    await signInAs(buildAccount());
    await advanceTime();

    expect(listCachedIssues()).toEqual([]);
    expect(useDraftStore.getState().drafts).toEqual([]);
    expect(getRequests('POST /issues')).toEqual([]);
  });
});

it('does not retry a draft once a second account has signed in', async () => {
  const { account } = await launchApp();
  mockFailure('POST /issues', 'service_unavailable');
  await submitReport();

  await endSessionOnServer();
  await signInAs(buildAccount());
  await advanceTime(10_000);

  expect(getRequests('POST /issues')).toMatchObject([{ token: getTokenOf(account) }]);
});

describe('signing out', () => {
  it('ends the session on the server', async () => {
    const { account } = await launchApp();

    await getSession().controller.signOut();

    expect(getRequests('DELETE /auth/session')).toMatchObject([{ token: getTokenOf(account) }]);
  });

  it('leaves nothing in storage, also offline and with a cache write pending', async () => {
    const { services } = await launchApp();
    const list = await showIssueList();
    disconnectServer();
    await list.refetch();
    await submitReport();

    await getSession().controller.signOut();
    await advanceTime();

    expect(getSession().status).toBe('signedOut');
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
    expect(await services.tokenStore.readToken()).toBeNull();
  });

  it('erases files, caches and notifications even if the token cannot be deleted', async () => {
    const { services, account } = await launchApp();
    services.tokenStore.deleteToken.mockRejectedValue(new Error('Keychain is locked'));

    await getSession().controller.signOut();

    expect(services.mediaFiles.deleteAccountFiles).toHaveBeenCalledWith(account.id);
    expect(services.mediaFiles.clearCaches).toHaveBeenCalled();
    expect(services.pushGateway.unregister).toHaveBeenCalled();
  });
});
