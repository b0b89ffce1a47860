import { getErrorMessage } from '../api/errorMessages';

/** Returns one sentence on the state of a draft from useDrafts. */
export function getDraftMessage(t, draft) {
  if (draft.error) return getErrorMessage(t, draft.error);
  if (draft.status === 'waiting') return t(draft.isOffline ? 'drafts:offline' : 'drafts:waiting');
  if (draft.values.attachments.length === 0) return t('drafts:sending');
  return t('drafts:uploading', { percent: Math.round(draft.progress * 100) });
}
