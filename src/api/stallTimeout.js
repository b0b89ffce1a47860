import { ApiError } from './ApiError';
import { reportNetworkFailure } from './client';

// Longer than two of the event stream's 20 s heartbeats.
export const STALL_TIMEOUT_MS = 45_000;

/**
 * Runs `transferData({signal, reportActivity})` for as long as it keeps reporting activity.
 * Rejects with an ApiError only: `timeout` if it stalls, `aborted` if `callerSignal` aborts.
 */
export async function runUntilStalled(transferData, callerSignal) {
  if (callerSignal.aborted) throw new ApiError('aborted');

  const controller = new AbortController();
  const { signal } = controller;
  const abortTransfer = () => controller.abort();
  const abortPromise = new Promise((_, reject) => signal.addEventListener('abort', reject));
  let timer;

  function reportActivity() {
    clearTimeout(timer);
    timer = setTimeout(abortTransfer, STALL_TIMEOUT_MS);
  }

  callerSignal.addEventListener('abort', abortTransfer);
  reportActivity();
  try {
    return await Promise.race([transferData({ signal, reportActivity }), abortPromise]);
  } catch (error) {
    if (callerSignal.aborted) throw new ApiError('aborted');
    if (error instanceof ApiError) throw error;
    throw reportNetworkFailure(signal.aborted ? 'timeout' : 'network_error');
  } finally {
    clearTimeout(timer);
    callerSignal.removeEventListener('abort', abortTransfer);
  }
}
