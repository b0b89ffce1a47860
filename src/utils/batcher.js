import { waitForDelay } from './backoff';

const COLLECT_DELAY_MS = 150;
const BATCH_INTERVAL_MS = 1000;

/** Returns a function that collects values for `processBatch`. Batches never overlap. */
export function createBatcher(processBatch, signal) {
  const pendingValues = [];
  let isRunning = false;

  async function processPendingValues() {
    isRunning = true;
    await waitForDelay(COLLECT_DELAY_MS, signal);
    while (pendingValues.length > 0 && !signal.aborted) {
      await processBatch(pendingValues.splice(0));
      await waitForDelay(BATCH_INTERVAL_MS, signal);
    }
    isRunning = false;
  }

  return function addValue(value) {
    pendingValues.push(value);
    if (!isRunning) processPendingValues();
  };
}
