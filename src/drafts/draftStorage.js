import AsyncStorage from '@react-native-async-storage/async-storage';

import { getAccountKey, listAccountKeys } from '../utils/accountStorage';
import { parseDraft, serializeDraft } from './draftFormat';

// Each draft has its own key, so no write can replace a record that could not be read.
const KEY_PREFIX = 'draft:';

/** Returns the readable drafts. `isComplete` is false if others exist. */
export async function readStoredDrafts(accountId) {
  const entries = await AsyncStorage.multiGet(await listAccountKeys(accountId, KEY_PREFIX));
  const drafts = entries.map(([, text]) => parseDraft(text)).filter(Boolean);
  return { drafts, isComplete: drafts.length === entries.length };
}

export function writeStoredDraft(accountId, draft) {
  const key = getAccountKey(accountId, KEY_PREFIX + draft.id);
  return AsyncStorage.setItem(key, serializeDraft(draft));
}

export function deleteStoredDraft(accountId, draftId) {
  return AsyncStorage.removeItem(getAccountKey(accountId, KEY_PREFIX + draftId));
}
