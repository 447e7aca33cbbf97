import { expect } from '@playwright/test';
import { openTab } from './app.js';

/** Signs out from any tab. The member must have no unsent changes. */
export async function signOutThroughApp(page) {
  await openTab(page, 'Profile');
  await page.getByRole('button', { name: 'Sign out', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
}
