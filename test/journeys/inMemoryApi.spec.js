import { STORIES } from '../../dev/standIns/api/storyRecords.js';
import { FIXED_USER } from '../../dev/standIns/signIn.js';
import { getCurrentTitle, openTab } from '../support/browser/app.js';
import { expect, test } from '../support/browser/fixtures.js';
import {
  getCodeField,
  openSignInFromProfile,
  requestCodeThroughApp,
} from '../support/browser/signIn.js';

test('the app shows the fixed records and signs in on the in-memory API', async ({ openApp }) => {
  const page = await openApp({ standIns: ['httpAdapter', 'createSocket'] });
  await expect(getCurrentTitle(page)).toHaveText(STORIES[0].title);

  await openTab(page, 'Discover');
  await expect(page.getByText('3,06,800')).toBeVisible();

  await openSignInFromProfile(page);
  await requestCodeThroughApp(page, 'anyone@example.com');
  await getCodeField(page).fill('000000');
  await expect(page.getByText(FIXED_USER.displayName)).toBeVisible();
});
