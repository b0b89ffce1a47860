import { useTranslation } from 'react-i18next';

import { useDraftStore } from '../stores/draftStore';
import { useIsOffline } from './useIsOffline';

/** Returns `{reason, message}` if the issue's status actions have to wait, otherwise null. */
export function useActionBlock(issueId) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const hasUnsentNotes = useDraftStore((state) =>
    state.drafts.some(
      (draft) => draft.issueId === issueId && draft.kind !== 'report' && draft.status !== 'refused',
    ),
  );

  if (isOffline) return { reason: 'offline', message: t('drafts:blockedOffline') };
  if (hasUnsentNotes) return { reason: 'unsent_notes', message: t('drafts:blockedByNotes') };
  return null;
}
