import { act, fireEvent, screen } from '@testing-library/react-native';

import i18n from '../locales';
import { renderScreen } from '../testing/renderScreen';
import SignInScreen from './SignInScreen';

function renderSignIn(signInState) {
  return renderScreen(<SignInScreen />, { account: null, signInState });
}

afterEach(() => act(() => i18n.changeLanguage('en')));

test('the button starts sign-in', () => {
  const { session } = renderSignIn();
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  expect(session.signIn).toHaveBeenCalledTimes(1);
});

test('the button is disabled while waiting for the provider', () => {
  renderSignIn('waiting');
  expect(screen.getByRole('button', { name: 'Signing in…' })).toBeDisabled();
});

test.each([
  ['cancelled', /Sign-in was cancelled/],
  ['failed', /We could not sign you in/],
  ['expired', /Your session has ended/],
  ['deactivated', /This account has been deactivated/],
])('explains the state %s', (signInState, expected) => {
  renderSignIn(signInState);
  expect(screen.getByRole('alert')).toHaveTextContent(expected);
});

test('switches the language', async () => {
  renderSignIn();

  fireEvent.press(screen.getByRole('button', { name: 'Language: English' }));
  fireEvent.press(await screen.findByRole('radio', { name: 'Español' }));

  expect(await screen.findByRole('button', { name: 'Iniciar sesión' })).toBeOnTheScreen();
});
