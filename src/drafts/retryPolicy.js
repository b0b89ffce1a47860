import { ApiError, isNetworkError } from '../api/ApiError';
import { calculateBackoffDelay, waitForDelay } from '../utils/backoff';

const MAX_RETRY_COUNT = 3;
const MAX_RETRY_DELAY_MS = 60_000;

/** The same request may succeed later. */
export function isTransientError(error) {
  return isNetworkError(error) || [408, 429].includes(error.status) || error.status >= 500;
}

function calculateRetryDelay(retryIndex, error) {
  return error.retryAfterMs
    ? Math.min(error.retryAfterMs, MAX_RETRY_DELAY_MS)
    : calculateBackoffDelay(retryIndex, MAX_RETRY_DELAY_MS);
}

/**
 * Calls `sendAttempt` and retries a transient failure 3 times. Rejects with `aborted` if `signal`
 * aborts or `confirmOnline` finds the server unreachable, so that time offline uses no retry.
 */
export async function sendWithRetries(
  sendAttempt,
  { signal, confirmOnline, getRetryDelay = calculateRetryDelay },
) {
  for (let retryIndex = 0; !signal.aborted; retryIndex += 1) {
    try {
      return await sendAttempt();
    } catch (error) {
      if (isNetworkError(error) && !(await confirmOnline())) break;
      if (!isTransientError(error) || retryIndex === MAX_RETRY_COUNT) throw error;
      await waitForDelay(getRetryDelay(retryIndex, error), signal);
    }
  }
  throw new ApiError('aborted');
}
