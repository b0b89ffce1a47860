import { buildDraft, createTestId } from '../testing/factories';
import { renderDataHook } from '../testing/renderDataHook';
import { useActionBlock } from './useActionBlock';

const issueId = createTestId();

function buildNoteSession(overrides) {
  return { drafts: [buildDraft({ kind: 'note', issueId, ...overrides })] };
}

it.each([
  ['no draft', {}, undefined],
  ['no connection', { isOffline: true }, 'offline'],
  ['a note being sent', buildNoteSession(), 'unsent_notes'],
  ['a failed note', buildNoteSession({ status: 'failed' }), 'unsent_notes'],
  ['a refused note', buildNoteSession({ status: 'refused' }), undefined],
  ["another issue's note", buildNoteSession({ issueId: createTestId() }), undefined],
])('gives the reason for %s', (_name, sessionOptions, expectedReason) => {
  const { result } = renderDataHook(() => useActionBlock(issueId), sessionOptions);

  expect(result.current?.reason).toBe(expectedReason);
});
