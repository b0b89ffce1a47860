import { useDraftStore } from '../stores/draftStore';

/** Returns `{area?, qrToken?}` of a report that was typed but never submitted, or null. */
export function useUnfinishedReport() {
  return useDraftStore((state) => state.unfinishedReport);
}
