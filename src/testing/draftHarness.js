import { loadDrafts } from '../drafts/draftRepository';
import { createDraftService } from '../drafts/draftService';
import { createFakeServices } from './createFakeServices';
import {
  buildArea,
  buildAttachment,
  buildNoteValues,
  buildReportValues,
  createTestId,
} from './factories';
import { createFakeDraftServer } from './fakeDraftServer';

/** Runs the real draft service, without React, for a new account against a fake server. */
export async function createDraftHarness({ isOnline = true } = {}) {
  const accountId = createTestId();
  const { mediaFiles } = createFakeServices();
  const server = createFakeDraftServer(mediaFiles);
  const area = buildArea();
  const storageOptions = { accountId, mediaFiles, onError: jest.fn() };

  const harness = {
    ...storageOptions,
    server,
    service: null,

    /** Starts again from what is on disk, as after a kill, and waits until the queue is idle. */
    async restartApp() {
      harness.service?.stopService();
      harness.service = createDraftService({
        ...storageOptions,
        token: 'test-token',
        drafts: await loadDrafts(storageOptions),
        isOnline: () => isOnline,
        confirmOnline: async () => isOnline,
        getRetryDelay: () => 0,
        getTimestamp: () => '2027-01-09T10:00:00.000Z',
        onChange: () => {},
        onIssueReceived: () => {},
      });
      await harness.service.applyConnectivity();
    },

    setOnline(value) {
      isOnline = value;
      return harness.service.applyConnectivity();
    },

    async storePhotos(photoCount) {
      const attachments = Array.from({ length: photoCount }, () => buildAttachment());
      for (const { fileName } of attachments) await mediaFiles.storeFile({ accountId, fileName });
      return attachments;
    },

    submitReport(values, draftId) {
      const editor = harness.service.openEditor({ kind: 'report', draftId });
      return editor.submitValues(buildReportValues(values), { area });
    },

    submitNote({ kind = 'note', issueId, draftId, ...values }) {
      const editor = harness.service.openEditor({ kind, issueId, draftId });
      return editor.submitValues(buildNoteValues(values));
    },

    listDrafts: () => harness.service.getSnapshot().drafts,
    listFileNames: () => mediaFiles.listFileNames(accountId),
    listCommittedTexts: () => server.commits.map((body) => body.description ?? body.note),
  };

  await harness.restartApp();
  return harness;
}
