const INITIAL_DELAY_MS = 1000;

/** Doubles with each attempt. The jitter keeps a hospital's phones from retrying in step. */
export function calculateBackoffDelay(attemptIndex, maxDelayMs) {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** attemptIndex, maxDelayMs);
  return delayMs * (0.5 + Math.random() / 2);
}

/** Resolves after `delayMs`, or as soon as `signal` aborts. */
export function waitForDelay(delayMs, signal) {
  if (signal.aborted) return Promise.resolve();
  return new Promise((resolve) => {
    const timer = setTimeout(finishWaiting, delayMs);
    signal.addEventListener('abort', finishWaiting);

    function finishWaiting() {
      clearTimeout(timer);
      signal.removeEventListener('abort', finishWaiting);
      resolve();
    }
  });
}
