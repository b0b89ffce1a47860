import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildAssignedIssue,
  buildChangedIssue,
  renderAdminScreen,
} from '../../testing/adminScreens';
import { buildIssueDetail, buildPage, buildStaffMember } from '../../testing/factories';
import { getRequests, mockFailure, mockResponse } from '../../testing/mockApi';
import {
  getTransitionBodies,
  pressButton,
  pressControl,
  simulateLiveRefresh,
  TRANSITION_ROUTE,
} from '../../testing/screenSteps';
import AssignSheet from './AssignSheet';

const issue = buildIssueDetail({ allowedActions: ['assign', 'reject'] });
const maya = buildStaffMember({ displayName: 'Maya Rao' });
const omar = buildStaffMember({ displayName: 'Omar Haddad', department: 'Ward 3' });
const nora = buildStaffMember({ displayName: 'Nora Silva', hasSignedIn: false });
const sam = buildStaffMember({ displayName: 'Sam Okoro', available: false });
const onClose = jest.fn();

function mockCandidates(candidates) {
  mockResponse('GET /staff', buildPage(candidates));
}

function renderSheet(candidates, openedIssue = issue) {
  mockCandidates(candidates);
  mockResponse('GET /issues/{id}', openedIssue);
  mockResponse(TRANSITION_ROUTE, buildAssignedIssue(openedIssue, maya));
  return renderAdminScreen(<AssignSheet visible issue={openedIssue} onClose={onClose} />);
}

describe('choosing a person', () => {
  test('requests the staff who have the skill of the category', async () => {
    renderSheet([maya]);
    await screen.findByText('Maya Rao');

    expect(getRequests('GET /staff')).toMatchObject([{ params: { skill: 'maintenance' } }]);
  });

  test('one press assigns the suggested person and closes the sheet', async () => {
    renderSheet([maya, omar]);

    await pressButton('Assign to Maya');

    expect(await screen.findByText('#1042 assigned to Maya')).toBeOnTheScreen();
    expect(getTransitionBodies()).toMatchObject([{ assigneeId: maya.id, expectedVersion: 1 }]);
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('a person who has never signed in is marked and not suggested', async () => {
    renderSheet([nora, omar]);

    expect(await screen.findByRole('radio', { checked: true })).toHaveTextContent(
      /Omar.*Suggested/,
    );
    expect(screen.getByRole('radio', { name: /Nora/ })).toHaveTextContent(/Has not signed in yet/);
  });

  test('the suggested person is listed first', async () => {
    renderSheet([nora, omar]);

    const [firstRow] = await screen.findAllByRole('radio');

    expect(firstRow).toHaveTextContent(/Omar Haddad/);
  });

  test('a person whom the search hides cannot be confirmed', async () => {
    renderSheet([maya, omar]);
    await screen.findByText('Assign to Maya');

    fireEvent.changeText(screen.getByLabelText('Search staff'), 'omar');

    expect(await screen.findByRole('button', { name: 'Choose someone' })).toBeDisabled();
  });

  test('nobody is preselected when nobody is available', async () => {
    renderSheet([sam]);

    expect(await screen.findByRole('radio')).not.toBeChecked();
    expect(screen.getByRole('button', { name: 'Choose someone' })).toBeDisabled();
  });

  test('a row shows the department and the task counts', async () => {
    renderSheet([{ ...maya, openTaskCount: 4, overdueTaskCount: 1 }]);

    expect(await screen.findByText('Facilities · 4 open, 1 overdue')).toBeOnTheScreen();
  });

  test.each(['haddad', 'ward 3'])('searching for "%s" narrows the list', async (searchText) => {
    renderSheet([maya, omar]);
    await screen.findByText('Maya Rao');

    fireEvent.changeText(screen.getByLabelText('Search staff'), searchText);

    expect(await screen.findByRole('radio')).toHaveTextContent(/Omar Haddad/);
  });

  test.each([
    ['Assign anyway', 1],
    ['Choose someone else', 0],
  ])('for an unavailable person, "%s" sends %i requests', async (answer, expectedCount) => {
    renderSheet([maya, sam]);
    await pressControl('radio', /Sam Okoro/);
    await pressButton('Assign to Sam');

    await pressButton(answer);

    expect(getTransitionBodies()).toHaveLength(expectedCount);
  });

  test('reassigning shows the current assignee, who cannot be chosen', async () => {
    renderSheet([maya, omar], buildAssignedIssue(issue, maya));

    expect(await screen.findByRole('radio')).toHaveTextContent(/Omar Haddad/);
    expect(screen.getByText('Maya Rao')).toBeOnTheScreen();
  });

  test('with nobody skilled, the sheet leads to the staff list', async () => {
    const { navigation } = renderSheet([]);

    await pressButton('Go to Setup');

    expect(navigation.getCurrentRoute().params).toMatchObject({
      screen: 'Setup',
      params: { section: 'staff' },
    });
  });

  test('a refusal is shown and the sheet stays open', async () => {
    renderSheet([maya]);
    mockFailure(TRANSITION_ROUTE, 'assignee_not_eligible');

    await pressButton('Assign to Maya');

    expect(await screen.findByRole('alert')).toHaveTextContent(/can no longer take this task/);
    expect(onClose).not.toHaveBeenCalled();
  });
});

describe('changes while the sheet is open', () => {
  beforeEach(async () => {
    renderSheet([maya, omar]);
    await screen.findByText('Assign to Maya');
  });

  test('a new ranking changes neither the order nor the selection', async () => {
    mockCandidates([omar, { ...maya, openTaskCount: 5 }]);

    await simulateLiveRefresh();

    await screen.findByText(/5 open tasks/);
    const [firstRow] = screen.getAllByRole('radio');
    expect(firstRow).toHaveTextContent(/Maya Rao/);
    expect(firstRow).toBeChecked();
  });

  test('nobody replaces a selected person who leaves the list', async () => {
    mockCandidates([omar]);

    await simulateLiveRefresh();

    expect(await screen.findByRole('alert')).toHaveTextContent(/Maya can no longer take this task/);
    expect(screen.getByRole('radio')).not.toBeChecked();
  });

  test('a selected person who becomes unavailable needs a confirmation', async () => {
    mockCandidates([omar, { ...maya, available: false }]);
    await simulateLiveRefresh();
    await screen.findByText('Not available');

    await pressButton('Assign to Maya');

    expect(await screen.findByText('Maya is not available')).toBeOnTheScreen();
    expect(getTransitionBodies()).toEqual([]);
  });

  test('a 409 names the change and its author', async () => {
    mockResponse('GET /issues/{id}', buildAssignedIssue(issue, omar));
    mockFailure(TRANSITION_ROUTE, 'version_conflict');

    await pressButton('Assign to Maya');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Tom Reid has just changed this. Assigned to Omar.',
    );
  });

  test('a newer version is sent only after "Choose again"', async () => {
    mockResponse('GET /issues/{id}', buildAssignedIssue(issue, omar));
    await simulateLiveRefresh();
    await screen.findByText('Choose again');
    expect(screen.queryByText('Assign to Maya')).toBeNull();

    await pressButton('Choose again');
    await pressButton('Assign to Maya');

    expect(getTransitionBodies()).toMatchObject([{ expectedVersion: 2 }]);
  });

  test('a cancelled issue cannot be assigned again', async () => {
    const cancelledFields = { status: 'cancelled', allowedActions: [] };
    mockResponse(
      'GET /issues/{id}',
      buildChangedIssue(issue, { kind: 'cancelled' }, cancelledFields),
    );

    await simulateLiveRefresh();

    expect(await screen.findByRole('alert')).toHaveTextContent(/Cancelled/);
    expect(screen.queryByText('Choose again')).toBeNull();
  });
});
