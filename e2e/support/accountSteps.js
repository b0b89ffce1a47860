// The pop-up loads the whole app bundle before it passes the redirect on and closes.
const REDIRECT_TIMEOUT_MS = 60_000;

/** Taps "Sign in" and returns the stand-in provider's page. */
export async function openProviderPage(page) {
  const providerPage = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Sign in' }).click();
  return providerPage;
}

export async function signInWithEmail(page, email) {
  const providerPage = await openProviderPage(page);
  await providerPage.getByLabel('Another e-mail address').fill(email);
  await Promise.all([
    providerPage.waitForEvent('close', { timeout: REDIRECT_TIMEOUT_MS }),
    providerPage.getByRole('button', { name: 'Continue' }).click(),
  ]);
}

export function openProfile(page) {
  return page.getByRole('tab', { name: 'Profile' }).click();
}

/** Taps the button `name`, then the button of the same name in its confirmation dialog. */
export async function confirmAccountAction(page, name) {
  await page.getByRole('button', { name }).click();
  await page.getByRole('alertdialog').getByRole('button', { name }).click();
}
