// Signs in and out through the app, in English.
import { expect } from '@playwright/test';
import { openTab } from './app.js';

export const getTermsCheckbox = (page) =>
  page.getByRole('checkbox', { name: /I accept the Terms/ });
export const getSignInButton = (page) => page.getByRole('button', { name: 'Sign in with a code' });
export const getCodeField = (page) => page.getByLabel('Six-digit code');

export async function openSignInFromProfile(page) {
  await openTab(page, 'Profile');
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

export async function requestCodeThroughApp(page, address) {
  await page.getByLabel('E-mail address').fill(address);
  await getTermsCheckbox(page).click();
  await getSignInButton(page).click();
  await expect(getCodeField(page)).toBeVisible();
}

/**
 * Completes the Sign-in screen, which must be open, with the code from the server's mailbox. A new
 * member also enters a name.
 */
export async function signInThroughApp(page, server, address) {
  const existingUser = await server.db.user.findUnique({ where: { address } });
  await requestCodeThroughApp(page, address);
  await getCodeField(page).fill(server.mailbox.getLatestCode(address));
  await expect(getCodeField(page)).toHaveCount(0);
  if (existingUser?.displayName) return;

  await page.getByLabel('Your name').fill('Sita Rai');
  await page.getByRole('button', { name: 'Continue', exact: true }).click();
  await expect(page.getByLabel('Your name')).toHaveCount(0);
}

/** Signs out from any tab. The member must have no unsent changes. */
export async function signOutThroughApp(page) {
  await openTab(page, 'Profile');
  await page.getByRole('button', { name: 'Sign out', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
}
