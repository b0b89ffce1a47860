import AsyncStorage from '@react-native-async-storage/async-storage';

import { createDraftHarness } from '../testing/draftHarness';
import { createTestId } from '../testing/factories';
import { readStoredDrafts, writeStoredDraft } from './draftStorage';
import version1Records from './storedDraftsVersion1.fixture.json';

// The key and the fixture are what installed apps hold on disk. Neither may be edited.
function getVersion1Key(accountId, draftId) {
  return `wardwell:account:${accountId}:draft:${draftId}`;
}

describe.each(version1Records)('a $draft.status $draft.kind in format version 1', (record) => {
  it('is read whole', async () => {
    const accountId = createTestId();
    await AsyncStorage.setItem(getVersion1Key(accountId, record.draft.id), JSON.stringify(record));

    expect(await readStoredDrafts(accountId)).toEqual({ drafts: [record.draft], isComplete: true });
  });

  it('is what this release writes', async () => {
    const accountId = createTestId();

    await writeStoredDraft(accountId, record.draft);

    const text = await AsyncStorage.getItem(getVersion1Key(accountId, record.draft.id));
    expect(JSON.parse(text)).toEqual(record);
  });
});

describe.each([
  ['truncated JSON', '{"version":1,"draft":{"id":'],
  ['a later format version', JSON.stringify({ ...version1Records[0], version: 2 })],
])('a record with %s', (_name, text) => {
  async function startWithUnreadableRecord() {
    const harness = await createDraftHarness();
    const key = getVersion1Key(harness.accountId, 'unreadable');
    await AsyncStorage.setItem(key, text);
    await harness.storePhotos(1);
    await harness.restartApp();
    return { harness, key };
  }

  it('is left unchanged while other drafts are sent', async () => {
    const { harness, key } = await startWithUnreadableRecord();

    const result = await harness.submitReport();

    expect(result.outcome).toBe('sent');
    expect(await AsyncStorage.getItem(key)).toBe(text);
  });

  it('keeps the files that it may refer to', async () => {
    const { harness } = await startWithUnreadableRecord();

    expect(await harness.listFileNames()).toHaveLength(1);
  });
});

it('loses no draft to a start at which storage cannot be read', async () => {
  const harness = await createDraftHarness({ isOnline: false });
  const attachments = await harness.storePhotos(1);
  await harness.submitReport({ description: 'Before the failure', attachments });

  AsyncStorage.multiGet.mockRejectedValueOnce(new Error('Database is locked'));
  await harness.restartApp();
  await harness.submitReport({ description: 'After the failure' });
  await harness.restartApp();
  await harness.setOnline(true);

  expect(harness.listCommittedTexts().sort()).toEqual(['After the failure', 'Before the failure']);
});

it('deletes at start the files that no draft refers to', async () => {
  const harness = await createDraftHarness({ isOnline: false });
  const [attachedPhoto] = await harness.storePhotos(2);
  await harness.submitReport({ attachments: [attachedPhoto] });

  await harness.restartApp();

  expect(await harness.listFileNames()).toEqual([attachedPhoto.fileName]);
});
