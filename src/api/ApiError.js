/**
 * The one error type of the data layer. `code` is an `ErrorCode` of the contract, in which case
 * `status` is the HTTP status, or a code that the app raises itself: `network_error`, `timeout`,
 * `aborted`, `file_missing`, `csv_too_large`, `already_sent` or `device_storage_failed`.
 *
 * It keeps no reference to the request, so it is safe to pass to the crash reporter.
 */
export class ApiError extends Error {
  constructor(code, { status, fields, retryAfterMs } = {}) {
    super(`Request failed with code=${code} status=${status ?? 'none'}`);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.fields = fields;
    this.retryAfterMs = retryAfterMs;
  }
}

/** No response that matches the contract arrived. The request may still have been committed. */
export function isNetworkError(error) {
  return error?.code === 'network_error' || error?.code === 'timeout';
}

/** Someone else changed the issue after the caller read it. */
export function isConflictError(error) {
  return error?.code === 'version_conflict' || error?.code === 'illegal_transition';
}

export function isSessionError(error) {
  return error?.code === 'unauthenticated' || error?.code === 'account_deactivated';
}
