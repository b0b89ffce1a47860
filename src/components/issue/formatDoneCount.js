import { LIMITS } from '../../api/contract';

/** Returns `resolved + workDone`, with a plus sign if the server stopped counting `resolved`. */
export function formatDoneCount({ resolved = 0, workDone = 0 }) {
  return `${resolved + workDone}${resolved >= LIMITS.resolvedCountMax ? '+' : ''}`;
}
