import { useDraftStore } from '../stores/draftStore';

const draftActions = {
  retryDraft: (draftId) => useDraftStore.getState().service?.retryDraft(draftId),
  discardDraft: (draftId) => useDraftStore.getState().service?.discardDraft(draftId),
};

export function useDraftActions() {
  return draftActions;
}
