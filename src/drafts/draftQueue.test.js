import { createDraftHarness } from '../testing/draftHarness';
import { createTestId } from '../testing/factories';
import { listAccountKeys } from '../utils/accountStorage';

const issueId = createTestId();

function failUploads({ type }) {
  return type === 'upload' ? 'lose_request' : undefined;
}

describe('a report submitted online', () => {
  it('resolves to the created issue', async () => {
    const harness = await createDraftHarness();

    const result = await harness.submitReport({ description: '  The floor is wet.  ' });

    expect(result).toMatchObject({ outcome: 'sent', issue: { description: 'The floor is wet.' } });
  });

  it('leaves no record or file on the device', async () => {
    const harness = await createDraftHarness();

    await harness.submitReport({ attachments: await harness.storePhotos(2) });

    expect(await listAccountKeys(harness.accountId)).toEqual([]);
    expect(await harness.listFileNames()).toEqual([]);
  });
});

describe('a response lost after the commit', () => {
  function loseFirstResponses() {
    return jest
      .fn()
      .mockReturnValueOnce('lose_response')
      .mockReturnValueOnce(undefined)
      .mockReturnValueOnce('lose_response');
  }

  it('gives one issue and one file', async () => {
    const harness = await createDraftHarness();
    harness.server.injectFault = loseFirstResponses();

    const result = await harness.submitReport({ attachments: await harness.storePhotos(1) });

    expect(result.outcome).toBe('sent');
    expect(harness.server.commits).toHaveLength(1);
    expect(harness.server.mediaIds.size).toBe(1);
  });

  it('gives one update', async () => {
    const harness = await createDraftHarness();
    harness.server.injectFault = loseFirstResponses();

    const { issue } = await harness.submitNote({ issueId });

    expect(issue.updates.filter((update) => update.kind === 'note')).toHaveLength(1);
  });
});

describe('offline', () => {
  it('queues a report without a request', async () => {
    const harness = await createDraftHarness({ isOnline: false });
    harness.server.injectFault = jest.fn();

    expect(await harness.submitReport()).toEqual({ outcome: 'queued' });
    expect(harness.server.injectFault).not.toHaveBeenCalled();
  });

  it('delivers a draft with 4 photos whole after a restart and a cleared cache', async () => {
    const harness = await createDraftHarness({ isOnline: false });
    await harness.submitReport({ roomLabel: 'Bed 12', attachments: await harness.storePhotos(4) });

    await harness.mediaFiles.clearCaches();
    await harness.restartApp();
    await harness.setOnline(true);

    expect(harness.server.mediaIds.size).toBe(4);
    expect(harness.server.commits).toMatchObject([
      { roomLabel: 'Bed 12', mediaIds: [...harness.server.mediaIds] },
    ]);
  });

  it('sends drafts oldest first after a restart', async () => {
    const harness = await createDraftHarness({ isOnline: false });
    const expectedTexts = ['First report', 'Second report', 'Third report'];
    for (const description of expectedTexts) await harness.submitReport({ description });

    await harness.restartApp();
    await harness.setOnline(true);

    expect(harness.listCommittedTexts()).toEqual(expectedTexts);
  });

  it('uses no retry however often the connection drops', async () => {
    const harness = await createDraftHarness();
    harness.server.injectFault = () => harness.setOnline(false).then(() => 'lose_request');

    await harness.submitReport({ attachments: await harness.storePhotos(1) });
    for (let index = 0; index < 5; index += 1) await harness.setOnline(true);

    expect(harness.listDrafts()).toMatchObject([{ status: 'waiting' }]);
  });
});

describe('a failing upload', () => {
  async function submitFailingReport() {
    const harness = await createDraftHarness();
    harness.server.injectFault = failUploads;
    const result = await harness.submitReport({ attachments: await harness.storePhotos(1) });
    return { harness, result };
  }

  it('is retried 3 times and then fails', async () => {
    const { harness, result } = await submitFailingReport();

    expect(harness.mediaFiles.uploadFile).toHaveBeenCalledTimes(4);
    expect(result).toMatchObject({ outcome: 'failed', error: { code: 'network_error' } });
  });

  it('creates no issue', async () => {
    const { harness } = await submitFailingReport();

    expect(harness.server.commits).toEqual([]);
  });

  it('is sent by Retry', async () => {
    const { harness } = await submitFailingReport();
    harness.server.injectFault = () => undefined;

    await harness.service.retryDraft(harness.listDrafts()[0].id);

    expect(harness.server.commits).toHaveLength(1);
  });

  it('does not block a report without photos', async () => {
    const { harness } = await submitFailingReport();

    expect(await harness.submitReport()).toMatchObject({ outcome: 'sent' });
  });
});

describe('uploads before an interruption', () => {
  async function uploadWithoutPosting() {
    const harness = await createDraftHarness();
    harness.server.injectFault = ({ type }) => type === 'post' && 'service_unavailable';
    await harness.submitReport({ attachments: await harness.storePhotos(2) });
    harness.server.injectFault = () => undefined;
    await harness.restartApp();
    return harness;
  }

  it('are not repeated', async () => {
    const harness = await uploadWithoutPosting();

    await harness.service.retryDraft(harness.listDrafts()[0].id);

    expect(harness.server.commits).toHaveLength(1);
    expect(harness.mediaFiles.uploadFile).toHaveBeenCalledTimes(2);
  });

  it('are repeated if the server has deleted them', async () => {
    const harness = await uploadWithoutPosting();
    harness.server.mediaIds.clear();

    await harness.service.retryDraft(harness.listDrafts()[0].id);

    expect(harness.server.commits).toHaveLength(1);
    expect(harness.server.mediaIds.size).toBe(2);
  });
});

describe('a refused draft', () => {
  async function refuseFirstOfTwoReports() {
    const harness = await createDraftHarness({ isOnline: false });
    await harness.submitReport({ description: 'Refused report' });
    await harness.submitReport({ description: 'Accepted report' });
    harness.server.injectFault = jest.fn().mockReturnValueOnce('area_not_found');
    await harness.setOnline(true);
    return harness;
  }

  it('keeps its content and reason after a restart', async () => {
    const harness = await refuseFirstOfTwoReports();

    await harness.restartApp();

    expect(harness.listDrafts()).toMatchObject([
      {
        status: 'refused',
        error: { code: 'area_not_found' },
        values: { description: 'Refused report' },
      },
    ]);
  });

  it('does not block later drafts', async () => {
    const harness = await refuseFirstOfTwoReports();

    expect(harness.listCommittedTexts()).toEqual(['Accepted report']);
  });

  it('names a file that is no longer on the device', async () => {
    const harness = await createDraftHarness();
    const attachments = await harness.storePhotos(1);
    await harness.mediaFiles.deleteAccountFiles(harness.accountId);

    const result = await harness.submitReport({ attachments });

    expect(result).toMatchObject({ outcome: 'refused', error: { code: 'file_missing' } });
  });
});

describe('Mark work done', () => {
  async function submitFailingNote() {
    const harness = await createDraftHarness();
    harness.server.injectFault = failUploads;
    await harness.submitNote({ issueId, note: 'Note', attachments: await harness.storePhotos(1) });
    return harness;
  }

  it('cannot overtake a note whose upload fails', async () => {
    const harness = await submitFailingNote();

    const result = await harness.submitNote({ kind: 'work_done', issueId });

    expect(result.outcome).toBe('failed');
    expect(harness.server.commits).toEqual([]);
  });

  it('sends a failed note of its issue first', async () => {
    const harness = await submitFailingNote();
    harness.server.injectFault = () => undefined;

    await harness.submitNote({ kind: 'work_done', issueId, note: 'Done' });

    expect(harness.listCommittedTexts()).toEqual(['Note', 'Done']);
  });
});

it('keeps a draft waiting when the session has expired', async () => {
  const harness = await createDraftHarness();
  harness.server.injectFault = () => 'unauthenticated';

  await harness.submitReport();

  expect(harness.listDrafts()).toMatchObject([{ status: 'waiting' }]);
});

it('creates no issue for a draft that is discarded during its upload', async () => {
  const harness = await createDraftHarness();
  harness.server.injectFault = () => harness.service.discardDraft(harness.listDrafts()[0].id);

  await harness.submitReport({ attachments: await harness.storePhotos(1) });

  expect(harness.server.commits).toEqual([]);
  expect(harness.listDrafts()).toEqual([]);
});
