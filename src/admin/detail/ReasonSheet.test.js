import { act, fireEvent, screen, waitForElementToBeRemoved } from '@testing-library/react-native';

import { buildChangedIssue, renderAdminScreen } from '../../testing/adminScreens';
import { buildIssueDetail } from '../../testing/factories';
import { mockFailure, mockResponse } from '../../testing/mockApi';
import { getTransitionBodies, pressButton, TRANSITION_ROUTE } from '../../testing/screenSteps';
import ReasonSheet from './ReasonSheet';

const newIssue = buildIssueDetail({ allowedActions: ['assign', 'reject'] });
const onClose = jest.fn();

async function renderSheet({ issue = newIssue, note = '' } = {}) {
  const result = renderAdminScreen(
    <ReasonSheet visible issue={issue} action="reject" onClose={onClose} />,
  );
  fireEvent.changeText(await screen.findByLabelText('Reason'), note);
  return result;
}

test('a common reason is appended to the typed text and sent', async () => {
  mockResponse(TRANSITION_ROUTE, { ...newIssue, status: 'rejected' });
  await renderSheet({ note: 'Thank you.' });

  await pressButton('Already fixed');
  await pressButton('Reject');

  expect(await screen.findByText('#1042 rejected')).toBeOnTheScreen();
  expect(getTransitionBodies()).toMatchObject([
    { action: 'reject', note: 'Thank you. We checked, and this has already been fixed.' },
  ]);
});

test.each([
  { note: '  ', expectedError: 'Give a reason.' },
  { note: 'a'.repeat(501), expectedError: 'Use at most 500 characters.' },
])('an invalid reason is not sent: $expectedError', async ({ note, expectedError }) => {
  await renderSheet({ note });

  await pressButton('Reject');

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  expect(getTransitionBodies()).toEqual([]);
});

test('a failure keeps the text', async () => {
  mockFailure(TRANSITION_ROUTE, 'internal_error');
  await renderSheet({ note: 'Reported twice.' });

  await pressButton('Reject');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Something went wrong/);
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Reported twice.');
  expect(onClose).not.toHaveBeenCalled();
});

test.each([
  ['Keep editing', 0],
  ['Discard', 1],
])('with typed text, Cancel and then "%s" closes %i times', async (answer, expectedCount) => {
  await renderSheet({ note: 'Reported twice.' });
  await pressButton('Cancel');

  await pressButton(answer);

  expect(onClose).toHaveBeenCalledTimes(expectedCount);
});

test('the text survives a visit to another screen', async () => {
  const { navigation } = await renderSheet({ note: 'Reported twice.' });

  act(() => navigation.navigate('Insights'));
  await waitForElementToBeRemoved(() =>
    screen.getByLabelText('Reason', { includeHiddenElements: true }),
  );
  act(() => navigation.goBack());

  expect(await screen.findByLabelText('Reason')).toHaveDisplayValue('Reported twice.');
});

test('without text, Cancel closes at once', async () => {
  await renderSheet();

  await pressButton('Cancel');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('an issue that no longer allows the action says what changed', async () => {
  const cancelledFields = { status: 'cancelled', allowedActions: [] };
  await renderSheet({ issue: buildChangedIssue(newIssue, { kind: 'cancelled' }, cancelledFields) });

  expect(screen.getByRole('alert')).toHaveTextContent(/Cancelled/);
  expect(screen.getByRole('button', { name: 'Reject' })).toBeDisabled();
});
