import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

const STORAGE_KEY = 'wardwell:session';
const FORMAT_VERSION = 1;
const TOKEN_SUFFIX_LENGTH = 8;

const recordSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  // The token is in secure storage, so the two cannot be written atomically. Its last characters
  // pair them, so that one account's drafts are never opened with another's token.
  tokenSuffix: z.string(),
  account: z.looseObject({ id: z.string(), role: z.string() }),
});

/** Returns the account last stored with `token`, or null if the server has to be asked. */
export async function readStoredAccount(token) {
  try {
    const record = recordSchema.parse(JSON.parse(await AsyncStorage.getItem(STORAGE_KEY)));
    return token.endsWith(record.tokenSuffix) ? record.account : null;
  } catch {
    return null;
  }
}

export function writeStoredAccount(token, account) {
  const tokenSuffix = token.slice(-TOKEN_SUFFIX_LENGTH);
  const record = { version: FORMAT_VERSION, tokenSuffix, account };
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(record));
}

export function deleteStoredAccount() {
  return AsyncStorage.removeItem(STORAGE_KEY);
}
