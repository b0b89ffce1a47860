import { fireEvent, screen } from '@testing-library/react-native';

import { renderAdminScreen } from '../../../testing/adminScreens';
import { buildAccount, buildPage, buildStaffMember } from '../../../testing/factories';
import { getRequests, mockFailure, mockResponse } from '../../../testing/mockApi';
import { pressButton, pressControl } from '../../../testing/screenSteps';
import StaffFormScreen from './StaffFormScreen';

const account = buildAccount({ role: 'admin' });

function renderEditForm(memberFields) {
  const member = buildStaffMember(memberFields);
  mockResponse('GET /staff', buildPage([member]));
  renderAdminScreen(<StaffFormScreen />, { account, params: { staffId: member.id } });
}

async function renderFilledForm() {
  renderAdminScreen(<StaffFormScreen />);
  fireEvent.changeText(await screen.findByLabelText('Full name'), 'Nora Silva');
  fireEvent.changeText(screen.getByLabelText('Work e-mail'), 'nora@example.org');
}

test('adds a staff member with the chosen skills', async () => {
  mockResponse('POST /staff', ({ body }) => buildStaffMember(body));
  await renderFilledForm();
  await pressControl('checkbox', 'Noise');
  await pressControl('checkbox', 'Cleaning');

  await pressButton('Save');

  await screen.findByText('Nora Silva was added');
  expect(getRequests('POST /staff')[0].body).toEqual({
    displayName: 'Nora Silva',
    email: 'nora@example.org',
    role: 'staff',
    skills: ['cleaning', 'noise'],
    department: '',
  });
});

test('a duplicate e-mail is the error of the e-mail field', async () => {
  mockFailure('POST /staff', 'duplicate_email');
  await renderFilledForm();

  await pressButton('Save');

  expect(await screen.findByHintText(/already has this e-mail/)).toHaveDisplayValue(
    'nora@example.org',
  );
});

test('the e-mail is editable before the first sign-in', async () => {
  renderEditForm({ hasSignedIn: false });

  expect(await screen.findByLabelText('Work e-mail')).toBeEnabled();
});

test('the e-mail is locked after the first sign-in', async () => {
  renderEditForm({ hasSignedIn: true });

  expect(await screen.findByHintText(/after the first sign-in/)).toBeDisabled();
});

test.each([
  [0, /Maya has no open tasks/],
  [3, /Maya has 3 open tasks, which will go to the Inbox/],
])('deactivating a member with %i open tasks says so', async (openTaskCount, expectedMessage) => {
  renderEditForm({ openTaskCount });

  await pressButton('Deactivate this person');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('promoting a member with open tasks asks first', async () => {
  renderEditForm({ openTaskCount: 2 });
  await pressControl('radio', /^Admin/);

  await pressButton('Save');

  expect(await screen.findByText(/Maya has 2 open tasks/)).toBeOnTheScreen();
  expect(getRequests('PATCH /staff/{id}')).toEqual([]);
});

describe('the last admin', () => {
  beforeEach(() => {
    mockFailure('PATCH /staff/{id}', 'last_admin');
    renderEditForm({ id: account.id, role: 'admin' });
  });

  test('is told why the role cannot change', async () => {
    await pressControl('radio', /^Staff/);
    await pressButton('Save');
    await pressButton('Change role');

    expect(await screen.findByText(/at least one active admin/)).toBeOnTheScreen();
  });

  test('is told why the account cannot be deactivated', async () => {
    await pressButton('Deactivate this person');
    await pressButton('Deactivate');

    expect(await screen.findByText(/at least one active admin/)).toBeOnTheScreen();
  });
});
