import { expect, test } from '../support/browser/fixtures.js';
import { expectHeaderStreak, finishPack } from '../support/browser/pack.js';
import { insertStreak } from '../support/packs.js';
import { insertStories } from '../support/stories.js';

test('3. Streak: finishing the pack turns 4 into 5, and finishing it again leaves 5', async ({
  server,
  openApp,
}) => {
  await insertStories(server, 5);
  const member = await server.createUser();
  await insertStreak(server, { userId: member.user.id }, 4);
  const page = await openApp({ member });
  await expectHeaderStreak(page, 4);

  for (const stepName of ['first reading', 'second reading']) {
    await test.step(stepName, async () => {
      await finishPack(page, 5);
      await expect(page.getByRole('heading', { name: '5-day streak' })).toBeVisible();
      await page.getByRole('button', { name: 'Back to the feed' }).click();
      await expectHeaderStreak(page, 5);
    });
  }
  await expect.poll(async () => (await member.get('/streak')).body.current).toBe(5);
});
