import { getReaction } from '../support/browser/app.js';
import { expect, test } from '../support/browser/fixtures.js';
import { getSignInButton, getTermsCheckbox, signInThroughApp } from '../support/browser/signIn.js';
import { insertStory } from '../support/stories.js';

test('1. Guest react: Love opens Sign-in with the Terms unticked and the button disabled', async ({
  server,
  openApp,
}) => {
  await insertStory(server);
  const page = await openApp();

  await getReaction(page, 'Love').click();

  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await expect(getTermsCheckbox(page)).not.toBeChecked();
  await expect(getSignInButton(page)).toBeDisabled();
});

test('1. Guest react: the reaction is saved once the guest has signed in', async ({
  server,
  openApp,
}) => {
  await insertStory(server);
  const page = await openApp();
  await getReaction(page, 'Love').click();

  await signInThroughApp(page, server, 'sita@example.com');

  await expect(getReaction(page, 'Love')).toBeChecked();
  await expect.poll(() => server.db.reaction.count({ where: { type: 'love' } })).toBe(1);
});
