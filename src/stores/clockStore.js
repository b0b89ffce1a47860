const TICK_INTERVAL_MS = 5000;
// The Date header has whole seconds and arrives with the network's latency.
const OFFSET_TOLERANCE_MS = 3000;

const listeners = new Set();
let offsetMs = 0;
let tickTime = Date.now();
let tickTimer;

export function getServerTime() {
  return Date.now() + offsetMs;
}

function publishTick() {
  tickTime = getServerTime();
  listeners.forEach((listener) => listener());
}

export function recordServerDate(dateHeader) {
  const measuredOffsetMs = Date.parse(dateHeader) - Date.now();
  if (Math.abs(measuredOffsetMs - offsetMs) > OFFSET_TOLERANCE_MS) {
    offsetMs = measuredOffsetMs;
    publishTick();
  }
}

/** Returns the server time of the latest tick. It is stable between ticks, as React requires. */
export function getTickTime() {
  const isOutdated = Math.abs(getServerTime() - tickTime) > TICK_INTERVAL_MS;
  if (listeners.size === 0 && isOutdated) tickTime = getServerTime();
  return tickTime;
}

/** All subscribers share one timer. */
export function subscribeToTicks(listener) {
  if (listeners.size === 0) tickTimer = setInterval(publishTick, TICK_INTERVAL_MS);
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(tickTimer);
  };
}
