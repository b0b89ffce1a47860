import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { useDrafts } from '../../hooks/useDrafts';
import { buildDraft, buildIssueDetail } from '../../testing/factories';
import { getRequests, mockResponse } from '../../testing/mockApi';
import { renderScreen } from '../../testing/renderScreen';
import DraftCard from './DraftCard';

const refusedDraft = buildDraft({ status: 'refused', error: { code: 'area_not_found' } });

function QueuedDraftCards() {
  return useDrafts().map((draft) => <DraftCard key={draft.id} draft={draft} />);
}

function waitForCardRemoval() {
  return waitFor(() => expect(screen.queryByTestId('draft-card')).not.toBeOnTheScreen());
}

test('marks a waiting draft as not sent', () => {
  renderScreen(<DraftCard draft={buildDraft()} />);
  expect(screen.getByText('Not sent yet')).toBeOnTheScreen();
});

test('titles a draft whose code was scanned offline', () => {
  renderScreen(<DraftCard draft={buildDraft({ area: undefined })} />);
  expect(screen.getByText('Scanned area')).toBeOnTheScreen();
});

test('shows the progress of a draft that is being sent', () => {
  renderScreen(<DraftCard draft={buildDraft({ status: 'sending', progress: 0.4 })} />);
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });
});

test('gives the reason for a refusal', () => {
  renderScreen(<DraftCard draft={refusedDraft} />);
  expect(screen.getByText('This code is not registered.')).toBeOnTheScreen();
});

test('Edit passes on a refused draft', () => {
  const onEdit = jest.fn();
  renderScreen(<DraftCard draft={refusedDraft} onEdit={onEdit} />);

  fireEvent.press(screen.getByRole('button', { name: 'Edit' }));

  expect(onEdit).toHaveBeenCalledWith(refusedDraft);
});

test('Retry sends a failed draft', async () => {
  const draft = buildDraft({ status: 'failed', error: { code: 'internal_error' } });
  mockResponse('POST /issues', buildIssueDetail({ id: draft.issueId }));
  renderScreen(<QueuedDraftCards />, { drafts: [draft] });

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  await waitForCardRemoval();
  expect(getRequests('POST /issues')).toHaveLength(1);
});

test('Discard removes the draft after a confirmation', async () => {
  renderScreen(<QueuedDraftCards />, { drafts: [refusedDraft] });

  fireEvent.press(screen.getByRole('button', { name: 'Discard' }));
  expect(screen.getByText('Discard this report?')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Discard' }));

  await waitForCardRemoval();
});
