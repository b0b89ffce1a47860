import { AxiosError, create } from 'axios';

import { ApiError, isSessionError } from './ApiError';
import { getAccountDefaultResponse as errorSchema } from './generated/schemas';

const REQUEST_TIMEOUT_MS = 15_000;

export const httpClient = create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
  // Writes an array as `status=new&status=assigned`.
  paramsSerializer: { indexes: null },
  // parseResponse judges every status.
  validateStatus: () => true,
});

let listeners = {};
let session = { token: null, controller: new AbortController() };

/**
 * Sets the server's address and the optional listeners `onServerResponse(dateHeader)`,
 * `onNetworkFailure()` and `onSessionFailure({token, code})`.
 */
export function configureApiClient({ baseUrl, ...newListeners }) {
  httpClient.defaults.baseURL = baseUrl;
  listeners = newListeners;
}

/** Aborts the previous session's requests, so that no response reaches another account. */
export function setSessionToken(token) {
  session.controller.abort();
  session = { token, controller: new AbortController() };
}

export function buildApiUrl(path, params) {
  return httpClient.getUri({ url: path, params });
}

export function buildAuthHeaders(token) {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

/** Notifies `onNetworkFailure` and returns the error to throw. */
export function reportNetworkFailure(code = 'network_error') {
  listeners.onNetworkFailure?.();
  return new ApiError(code);
}

/**
 * Returns the body parsed with `schema` (omitted for a 204 route), or throws an ApiError.
 * A response that does not match the contract came from a captive portal or a proxy, so it is a
 * network failure whatever its status.
 */
function parseResponse({ status, data, headers = {} }, { schema, token }) {
  const isFailure = status >= 400;
  const bodySchema = isFailure ? errorSchema : schema;
  const parsed = bodySchema ? bodySchema.safeParse(data) : { success: status === 204 };
  if (!parsed.success) throw reportNetworkFailure();

  listeners.onServerResponse?.(headers.date);
  if (!isFailure) return parsed.data;

  const { code, fields } = parsed.data;
  const retryAfterMs = Number(headers['retry-after']) * 1000 || undefined;
  const error = new ApiError(code, { status, fields, retryAfterMs });
  if (isSessionError(error)) listeners.onSessionFailure?.({ token, code });
  throw error;
}

/** Like parseResponse, for the transports other than axios, which return `body` as text. */
export function parseTextResponse({ status, body }, options) {
  let data;
  try {
    data = JSON.parse(body);
  } catch {
    throw reportNetworkFailure();
  }
  return parseResponse({ status, data }, options);
}

/** Android reports an expired timeout as an ordinary network error, so `durationMs` counts too. */
function getFailureCode(error, durationMs, timeoutMs = REQUEST_TIMEOUT_MS) {
  const hasTimedOut = error.code === AxiosError.ETIMEDOUT || durationMs >= timeoutMs;
  return hasTimedOut ? 'timeout' : 'network_error';
}

/**
 * Takes an axios request plus `schema`, `baseUrl` and `token`. Without `token`, the request belongs
 * to the current session and is aborted with it. `token: null` sends it anonymously.
 */
export async function sendRequest({ schema, baseUrl, token, signal, headers, ...request }) {
  const scope =
    token === undefined
      ? { token: session.token, signal: session.controller.signal }
      : { token, signal };

  const startTime = Date.now();
  let response;
  try {
    response = await httpClient.request({
      ...request,
      baseURL: baseUrl,
      headers: { ...headers, ...buildAuthHeaders(scope.token) },
      signal: scope.signal,
    });
  } catch (error) {
    if (scope.signal?.aborted) throw new ApiError('aborted');
    throw reportNetworkFailure(getFailureCode(error, Date.now() - startTime, request.timeout));
  }
  return parseResponse(response, { schema, token: scope.token });
}
