import { buildAccount, buildImportResult, buildPage } from '../testing/factories';
import {
  getRequests,
  mockFailure,
  mockRawResponse,
  mockResponse,
  mockTimeout,
} from '../testing/mockApi';
import { deleteAccount, getAccount } from './account';
import { configureApiClient, setSessionToken } from './client';
import { LIMITS } from './contract';
import { importCsv } from './csvImport';
import { getIssueExportUrl, listIssues } from './issues';
import { listNotifications } from './notifications';

const onSessionFailure = jest.fn();

beforeEach(() => {
  configureApiClient({ baseUrl: 'https://wardwell.example', onSessionFailure });
  setSessionToken('first-token');
});

it('sends the session token', async () => {
  mockResponse('GET /me', buildAccount());

  await getAccount();

  expect(getRequests('GET /me')).toMatchObject([{ token: 'first-token' }]);
});

it('uses an explicit address and token instead of the session', async () => {
  mockResponse('GET /notifications', buildPage([]));

  await listNotifications({ baseUrl: 'https://other.example', token: 'task-token' });

  expect(getRequests('GET /notifications')).toMatchObject([
    { url: 'https://other.example/notifications', token: 'task-token' },
  ]);
});

it('repeats the status parameter and omits empty filters', async () => {
  mockResponse('GET /issues', buildPage([]));

  await listIssues({ status: ['new', 'assigned'], search: ' ', overdue: false, areaId: null });

  expect(getRequests('GET /issues')[0].url).toBe(
    'https://wardwell.example/issues?status=assigned&status=new&limit=30',
  );
});

it('encodes the search text in the export address', () => {
  expect(getIssueExportUrl({ search: '#12&a=b' })).toBe(
    'https://wardwell.example/issues/export?search=%2312%26a%3Db',
  );
});

it("rejects with the server's code and fields", async () => {
  mockFailure('GET /me', 'validation_failed', { name: 'required' });

  await expect(getAccount()).rejects.toMatchObject({
    code: 'validation_failed',
    status: 422,
    fields: { name: 'required' },
  });
});

it('rejects a slow request with timeout', async () => {
  mockTimeout('GET /me');

  await expect(getAccount()).rejects.toMatchObject({ code: 'timeout' });
});

it.each([
  [14_999, 'network_error'],
  [15_000, 'timeout'],
])('rejects a connection error after %i ms with %s', async (durationMs, expectedCode) => {
  const clock = jest.spyOn(Date, 'now').mockReturnValue(0);
  mockRawResponse('GET /me', () => {
    clock.mockReturnValue(durationMs);
    return Promise.reject(new Error('Network Error'));
  });

  const error = await getAccount().catch((reason) => reason);
  clock.mockRestore();

  expect(error.code).toBe(expectedCode);
});

it('reports an ended session with the token that was refused', async () => {
  mockFailure('GET /me', 'unauthenticated');

  await expect(getAccount()).rejects.toThrow();

  expect(onSessionFailure).toHaveBeenCalledWith({ token: 'first-token', code: 'unauthenticated' });
});

it('drops the response to a request of the previous session', async () => {
  mockResponse('GET /me', () => {
    setSessionToken('second-token');
    return buildAccount();
  });

  await expect(getAccount()).rejects.toMatchObject({ code: 'aborted' });
});

describe.each([200, 401, 403, 502])("a captive portal's %i page", (status) => {
  const createPage = () => ({ status, data: '<html>Accept the Wi-Fi terms</html>' });

  it('is a network failure and does not end the session', async () => {
    mockRawResponse('GET /me', createPage);

    await expect(getAccount()).rejects.toMatchObject({ code: 'network_error' });
    expect(onSessionFailure).not.toHaveBeenCalled();
  });

  it('does not count as a 204', async () => {
    mockRawResponse('DELETE /me', createPage);

    await expect(deleteAccount()).rejects.toMatchObject({ code: 'network_error' });
  });
});

describe('a CSV import', () => {
  it('sends exactly the bytes of the file', async () => {
    mockResponse('POST /staff/import', buildImportResult());
    const bytes = new Uint8Array([0, 0xff, 0xfe, 0x6e, 0x00, 0]).subarray(1, 5);

    await importCsv({ resource: 'staff', bytes, dryRun: true });

    const [{ body }] = getRequests('POST /staff/import');
    expect([...new Uint8Array(body)]).toEqual([0xff, 0xfe, 0x6e, 0x00]);
  });

  it('refuses a file over the size limit', async () => {
    const bytes = new Uint8Array(LIMITS.importMaxBytes + 1);

    await expect(importCsv({ resource: 'areas', bytes })).rejects.toMatchObject({
      code: 'csv_too_large',
    });
  });
});
