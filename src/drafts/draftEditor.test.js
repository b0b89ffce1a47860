import AsyncStorage from '@react-native-async-storage/async-storage';

import { createDraftHarness } from '../testing/draftHarness';
import {
  buildArea,
  buildNoteValues,
  buildReportValues,
  createTestId,
  TEST_QR_TOKEN,
} from '../testing/factories';

const REPORT = { kind: 'report' };

describe('a half-written form', () => {
  async function typeReport() {
    const harness = await createDraftHarness();
    const values = buildReportValues({ attachments: await harness.storePhotos(1) });
    const editor = harness.service.openEditor(REPORT);
    await editor.saveValues(values, { qrToken: TEST_QR_TOKEN });
    return { harness, editor, values };
  }

  it('is restored with its photo after a kill', async () => {
    const { harness, values } = await typeReport();

    await harness.restartApp();

    expect(harness.service.openEditor(REPORT).initialValues).toEqual(values);
    expect(await harness.listFileNames()).toEqual([values.attachments[0].fileName]);
  });

  it('is offered as an unfinished report instead of being sent', async () => {
    const { harness } = await typeReport();

    await harness.restartApp();

    const expectedSnapshot = { drafts: [], unfinishedReport: { qrToken: TEST_QR_TOKEN } };
    expect(harness.service.getSnapshot()).toEqual(expectedSnapshot);
    expect(harness.server.commits).toEqual([]);
  });

  it('is sent with the token that was scanned', async () => {
    const { harness, editor, values } = await typeReport();

    await editor.submitValues(values);

    expect(harness.server.commits).toMatchObject([{ qrToken: TEST_QR_TOKEN }]);
  });

  it('does not come back if a change is saved after Submit', async () => {
    const { harness, editor, values } = await typeReport();

    await editor.submitValues(values);
    await editor.saveValues(values);

    expect(harness.service.openEditor(REPORT).isRestored).toBe(false);
  });

  it('is sent once if Submit is pressed twice', async () => {
    const { harness, editor, values } = await typeReport();

    await Promise.all([editor.submitValues(values), editor.submitValues(values)]);

    expect(harness.server.commits).toHaveLength(1);
  });

  it('does not overwrite the draft that a second open form submitted', async () => {
    const { harness, editor, values } = await typeReport();
    await harness.setOnline(false);

    await harness.submitReport({ ...values, description: 'From the second form' });
    await editor.submitValues(values, { qrToken: TEST_QR_TOKEN });
    await harness.setOnline(true);

    expect(harness.listCommittedTexts()).toEqual(['From the second form', values.description]);
  });

  it('deletes the file of a removed photo', async () => {
    const { harness, editor, values } = await typeReport();

    await editor.saveValues({ ...values, attachments: [] });

    expect(await harness.listFileNames()).toEqual([]);
  });

  it('is deleted with its files when discarded', async () => {
    const { harness, editor } = await typeReport();

    await editor.discardValues();

    expect(harness.service.openEditor(REPORT).isRestored).toBe(false);
    expect(await harness.listFileNames()).toEqual([]);
  });

  it('is not queued if it cannot be written to disk', async () => {
    const { harness, editor, values } = await typeReport();
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk is full'));

    const result = await editor.submitValues(values);

    expect(result).toMatchObject({ outcome: 'failed', error: { code: 'device_storage_failed' } });
    expect(harness.listDrafts()).toEqual([]);
  });

  it('is not shown for another issue', async () => {
    const { service } = await createDraftHarness();
    await service
      .openEditor({ kind: 'note', issueId: createTestId() })
      .saveValues(buildNoteValues());

    expect(service.openEditor({ kind: 'note', issueId: createTestId() }).isRestored).toBe(false);
  });
});

describe('editing a refused draft', () => {
  async function openRefusedDraft() {
    const harness = await createDraftHarness();
    harness.server.injectFault = ({ type }) => type === 'post' && 'area_not_found';
    await harness.submitReport({ attachments: await harness.storePhotos(1) });
    harness.server.injectFault = () => undefined;
    const editor = harness.service.openEditor({ ...REPORT, draftId: harness.listDrafts()[0].id });
    return { harness, editor };
  }

  it('sends it to the newly chosen area', async () => {
    const { harness, editor } = await openRefusedDraft();
    const area = buildArea();

    await editor.submitValues(editor.initialValues, { area });

    expect(harness.server.commits).toMatchObject([{ areaId: area.id }]);
    expect(harness.listDrafts()).toEqual([]);
  });

  it('keeps the original photo if the edits are discarded', async () => {
    const { harness, editor } = await openRefusedDraft();

    await editor.saveValues({ ...editor.initialValues, attachments: [] });
    await editor.discardValues();

    expect(harness.listDrafts()[0].values).toEqual(editor.initialValues);
    expect(await harness.listFileNames()).toHaveLength(1);
  });
});

describe('editing a failed draft', () => {
  async function submitWithFault(fault) {
    const harness = await createDraftHarness();
    harness.server.injectFault = () => fault;
    await harness.submitReport({ description: 'First version' });
    harness.server.injectFault = () => undefined;
    await harness.restartApp();
    return { harness, draftId: harness.listDrafts()[0].id };
  }

  it('sends the edit if the first version never arrived', async () => {
    const { harness, draftId } = await submitWithFault('lose_request');

    const result = await harness.submitReport({ description: 'Second version' }, draftId);

    expect(result.outcome).toBe('sent');
    expect(harness.listCommittedTexts()).toEqual(['Second version']);
  });

  it('counts as sent if the first version arrived and nothing changed', async () => {
    const { harness, draftId } = await submitWithFault('lose_response');

    const result = await harness.submitReport({ description: 'First version' }, draftId);

    expect(result.outcome).toBe('sent');
    expect(harness.listCommittedTexts()).toEqual(['First version']);
  });

  it.each([{ description: 'Second version' }, { category: 'noise' }, { roomLabel: 'Bed 4' }])(
    'keeps the edit %j and adds no issue if the first version arrived',
    async (edit) => {
      const { harness, draftId } = await submitWithFault('lose_response');

      await harness.submitReport({ description: 'First version', ...edit }, draftId);

      expect(harness.listCommittedTexts()).toEqual(['First version']);
      expect(harness.listDrafts()).toMatchObject([
        { status: 'refused', error: { code: 'already_sent' }, values: edit },
      ]);
    },
  );

  it('sends the kept edit as a new report when it is submitted again', async () => {
    const { harness, draftId } = await submitWithFault('lose_response');
    await harness.submitReport({ description: 'Second version' }, draftId);

    await harness.submitReport({ description: 'Second version' }, draftId);

    expect(harness.listCommittedTexts()).toEqual(['First version', 'Second version']);
  });

  it('keeps an edit to a draft that was delivered while its form was open', async () => {
    const harness = await createDraftHarness();
    harness.server.injectFault = () => 'lose_request';
    await harness.submitReport({ attachments: await harness.storePhotos(1) });
    harness.server.injectFault = () => undefined;
    const draftId = harness.listDrafts()[0].id;
    const editor = harness.service.openEditor({ ...REPORT, draftId });
    await harness.service.retryDraft(draftId);

    await editor.submitValues(buildReportValues({ description: 'Second version' }));

    expect(harness.listDrafts()).toMatchObject([
      { error: { code: 'already_sent' }, values: { description: 'Second version' } },
    ]);
  });

  it('keeps a photo added to a note that had arrived', async () => {
    const harness = await createDraftHarness();
    const issueId = createTestId();
    harness.server.injectFault = () => 'lose_response';
    await harness.submitNote({ issueId });
    harness.server.injectFault = () => undefined;
    const draftId = harness.listDrafts()[0].id;

    const attachments = await harness.storePhotos(1);
    const result = await harness.submitNote({ issueId, draftId, attachments });

    expect(result.error.code).toBe('already_sent');
    expect(await harness.listFileNames()).toHaveLength(1);
  });
});
