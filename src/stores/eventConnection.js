import { readEventStream } from '../api/events';
import { calculateBackoffDelay, waitForDelay } from '../utils/backoff';

const MAX_RECONNECT_DELAY_MS = 30_000;
const STABLE_CONNECTION_MS = 10_000;

/** Keeps the event stream open until `signal` aborts. */
export async function maintainEventStream({ fetchStream, token, signal }) {
  let failureCount = 0;
  while (!signal.aborted) {
    const startTime = Date.now();
    // The API client has already told its listeners of a network failure or an ended session.
    await readEventStream({ fetchStream, token, signal }).catch(() => {});
    if (Date.now() - startTime > STABLE_CONNECTION_MS) failureCount = 0;
    await waitForDelay(calculateBackoffDelay(failureCount, MAX_RECONNECT_DELAY_MS), signal);
    failureCount += 1;
  }
}
