import { act, waitFor } from '@testing-library/react-native';

import {
  buildArea,
  buildAttachment,
  buildDraft,
  buildIssueDetail,
  buildPage,
  buildReportValues,
} from '../testing/factories';
import { mockNetworkFailure, mockResponse } from '../testing/mockApi';
import { renderDataHook } from '../testing/renderDataHook';
import { setTestOffline } from '../testing/testSession';
import { useDraftForm } from './useDraftForm';
import { useIssueList } from './useIssueList';

const REPORT = { kind: 'report', area: buildArea() };

it('does not render while typed text is saved', async () => {
  const draft = buildDraft({ status: 'refused', error: { code: 'area_not_found' } });
  const useCountedForm = jest.fn(useDraftForm);
  const { result } = renderDataHook(() => useCountedForm({ ...REPORT, draftId: draft.id }), {
    drafts: [draft],
  });

  await act(() => result.current.saveValues({ ...draft.values, description: 'The fl' }));

  expect(useCountedForm).toHaveBeenCalledTimes(1);
});

describe('during an upload', () => {
  async function startUpload() {
    const { result, services } = renderDataHook(() => useDraftForm(REPORT));
    services.mediaFiles.uploadFile.mockImplementation(({ onProgress }) => {
      onProgress(0.5);
      return new Promise(() => {});
    });
    const attachments = [buildAttachment({ bytes: 300 }), buildAttachment({ bytes: 100 })];
    let submission;
    await act(async () => {
      submission = result.current.submitValues(buildReportValues({ attachments }));
    });
    return { result, submission };
  }

  it('reports the share of all bytes that has been sent', async () => {
    const { result } = await startUpload();

    expect(result.current).toMatchObject({ isSubmitting: true, progress: 0.375 });
  });

  it('resolves to queued when the connection drops', async () => {
    const { submission } = await startUpload();

    setTestOffline(true);

    expect(await act(() => submission)).toEqual({ outcome: 'queued' });
  });
});

it('keeps a sent report in the list even if the refetch fails', async () => {
  const issue = buildIssueDetail();
  mockResponse('GET /issues', buildPage([]));
  mockResponse('POST /issues', issue);
  const { result } = renderDataHook(() => ({ list: useIssueList(), form: useDraftForm(REPORT) }));
  await waitFor(() => expect(result.current.list.isSuccess).toBe(true));
  mockNetworkFailure('GET /issues');

  await act(() => result.current.form.submitValues(buildReportValues()));

  await waitFor(() => expect(result.current.list.items).toMatchObject([{ id: issue.id }]));
});
