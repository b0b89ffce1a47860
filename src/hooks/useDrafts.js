import { useShallow } from 'zustand/react/shallow';

import { useDraftStore } from '../stores/draftStore';

/** Lists the unsent drafts, oldest first, in the shape that summarizeDraft returns. */
export function useDrafts({ issueId } = {}) {
  return useDraftStore(
    useShallow((state) => state.drafts.filter((draft) => !issueId || draft.issueId === issueId)),
  );
}
