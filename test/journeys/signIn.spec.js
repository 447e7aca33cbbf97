import { localizeDigits } from '@sarsarti/rules/numbers.js';
import { createMailboxSmsSender } from '../../dev/standIns/smsSender.js';
import { getReaction, openTab } from '../support/browser/app.js';
import { expect, test } from '../support/browser/fixtures.js';
import {
  getCodeField,
  getSignInButton,
  getTermsCheckbox,
  openSignInFromProfile,
  requestCodeThroughApp,
  signInThroughApp,
} from '../support/browser/signIn.js';
import { toWrongCredential } from '../support/signInCodes.js';
import { insertStory } from '../support/stories.js';

const ADDRESS = 'sita@example.com';

async function openSignIn(openApp) {
  const page = await openApp();
  await openSignInFromProfile(page);
  return page;
}

test('a guest who taps Create arrives there after signing in', async ({ server, openApp }) => {
  const page = await openApp({ reducedMotion: 'no-preference' });
  await openTab(page, 'Create');
  await signInThroughApp(page, server, ADDRESS);
  await expect(page.getByRole('tab', { name: 'Create', selected: true })).toBeVisible();
});

test('a dismissed action does not run after a later sign-in', async ({ server, openApp }) => {
  await insertStory(server);
  const page = await openApp();
  await getReaction(page, 'Love').click();
  await page.getByRole('button', { name: 'Close' }).click();

  await openSignInFromProfile(page);
  await signInThroughApp(page, server, ADDRESS);

  await openTab(page, 'Home');
  await expect(getReaction(page, 'Love')).not.toBeChecked();
});

test('the typed address survives reading the full Terms', async ({ openApp }) => {
  const page = await openSignIn(openApp);
  await page.getByLabel('E-mail address').fill(ADDRESS);

  await page.getByRole('button', { name: 'Read the full Terms' }).click();
  await expect(page.getByRole('heading', { name: 'What you must not post' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByLabel('E-mail address')).toHaveValue(ADDRESS);
});

test('a wrong code can be replaced by one pasted in Devanagari digits', async ({
  server,
  openApp,
}) => {
  const page = await openSignIn(openApp);
  await requestCodeThroughApp(page, ADDRESS);
  const code = server.mailbox.getLatestCode(ADDRESS);

  await getCodeField(page).fill(toWrongCredential({ code }).code);
  await expect(page.getByText('That code is wrong or has expired.')).toBeVisible();
  await page.keyboard.insertText(`कोड ${localizeDigits(code, 'ne')} हो।`);

  await expect(page.getByLabel('Your name')).toBeVisible();
});

test('a new code can be requested once the countdown ends', async ({ server, openApp }) => {
  const page = await openSignIn(openApp);
  await page.clock.setFixedTime(server.clock.now());
  await requestCodeThroughApp(page, ADDRESS);
  await expect(page.getByRole('button', { name: 'New code in 30 s' })).toBeDisabled();

  server.clock.advance(30_000);
  await page.clock.setFixedTime(server.clock.now());
  await page.getByRole('button', { name: 'Send a new code' }).click();

  await expect(page.getByRole('button', { name: 'New code in 30 s' })).toBeVisible();
  expect(server.mailbox.messages).toHaveLength(2);
});

test('a mail outage is reported', async ({ server, openApp }) => {
  server.services.mailer = { send: () => Promise.reject(new Error('SMTP is down')) };
  const page = await openSignIn(openApp);

  await page.getByLabel('E-mail address').fill(ADDRESS);
  await getTermsCheckbox(page).click();
  await getSignInButton(page).click();

  await expect(page.getByRole('alert')).toContainText('The code could not be sent.');
});

test('a phone number signs in when the server has an SMS sender', async ({ server, openApp }) => {
  server.services.smsSender = createMailboxSmsSender(server.mailbox);
  const page = await openSignIn(openApp);

  await page.getByRole('radio', { name: 'Phone' }).click();
  await page.getByLabel('Mobile number').fill('984-1234567');
  await getTermsCheckbox(page).click();
  await getSignInButton(page).click();
  await expect(getCodeField(page)).toBeVisible();
  await getCodeField(page).fill(server.mailbox.getLatestCode('+9779841234567'));

  await expect(page.getByLabel('Your name')).toBeVisible();
});
