/** Formats whole seconds as `m:ss`. */
export function formatVideoTime(totalSeconds) {
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return `${Math.floor(totalSeconds / 60)}:${seconds}`;
}
