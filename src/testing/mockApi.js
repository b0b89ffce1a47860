// Replaces the HTTP transport. Requests still pass through the real client and its schemas.
// A route is written as in openapi.yaml, such as 'GET /issues/{id}'. The latest mock of a route
// wins, and a request waits until its route has one.
import { AxiosError, CanceledError } from 'axios';

import { httpClient } from '../api/client';

export const EVERY_ROUTE = '.*';

const STATUS_BY_ERROR_CODE = {
  unauthenticated: 401,
  account_deactivated: 401,
  forbidden: 403,
  area_not_found: 404,
  illegal_transition: 409,
  version_conflict: 409,
  hospital_mismatch: 409,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
  storage_full: 507,
};
const DEFAULT_ERROR_STATUS = 422;

let mocks = [];
let requests = [];
let waitingCallbacks = [];

function matchesRoute(route, { method, path }) {
  const pattern = route.replace('{id}', '[0-9a-f-]{36}').replace('{qrToken}', '[^/]+');
  return new RegExp(`^${pattern}$`).test(`${method} ${path}`);
}

async function answerRequest(config) {
  const request = {
    method: config.method.toUpperCase(),
    path: config.url,
    url: httpClient.getUri(config),
    params: config.params,
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    token: config.headers.Authorization?.replace('Bearer ', ''),
  };
  requests.push(request);
  for (;;) {
    const mock = mocks.findLast(({ route }) => matchesRoute(route, request));
    if (mock) return { headers: {}, config, ...(await mock.createResponse(request)) };
    await new Promise((resolve) => waitingCallbacks.push(resolve));
  }
}

httpClient.defaults.adapter = (config) =>
  new Promise((resolve, reject) => {
    const cancelRequest = () => reject(new CanceledError());
    config.signal?.addEventListener('abort', cancelRequest);
    answerRequest(config)
      .then(resolve, reject)
      .finally(() => config.signal?.removeEventListener('abort', cancelRequest));
  });

afterEach(() => {
  mocks = [];
  requests = [];
  waitingCallbacks = [];
});

/** `createResponse(request)` returns `{status, data, headers?}`, or a promise of it. */
export function mockRawResponse(route, createResponse) {
  mocks.push({ route, createResponse });
  waitingCallbacks.splice(0).forEach((resumeRequest) => resumeRequest());
}

/** `body` is a value, or a function of the request that may be async. Without one it is a 204. */
export function mockResponse(route, body) {
  mockRawResponse(route, async (request) => {
    const data = await (typeof body === 'function' ? body(request) : body);
    return { status: data ? 200 : 204, data };
  });
}

export function buildFailureResponse(code, fields) {
  const status = STATUS_BY_ERROR_CODE[code] ?? DEFAULT_ERROR_STATUS;
  return { status, data: { code, message: code, fields } };
}

export function mockFailure(route, code, fields) {
  mockRawResponse(route, () => buildFailureResponse(code, fields));
}

export function mockNetworkFailure(route) {
  mockRawResponse(route, () => Promise.reject(new AxiosError('', AxiosError.ERR_NETWORK)));
}

export function mockTimeout(route) {
  mockRawResponse(route, () => Promise.reject(new AxiosError('', AxiosError.ETIMEDOUT)));
}

/** Returns `{path, url, params, body, token}` for each request to `route`, oldest first. */
export function getRequests(route) {
  return requests.filter((request) => matchesRoute(route, request));
}
