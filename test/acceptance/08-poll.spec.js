import { openTab } from '../support/browser/app.js';
import { expect, test } from '../support/browser/fixtures.js';
import { getChoice, getResult } from '../support/browser/polls.js';
import { insertPoll, sendVote } from '../support/polls.js';

test("8. Poll: a guest's vote shows percentages, survives a relaunch and cannot be changed", async ({
  server,
  openApp,
}) => {
  const poll = await insertPoll(server);
  for (const optionIndex of [0, 0, 1]) await sendVote(server.createGuest(), poll, optionIndex);
  const page = await openApp();
  await openTab(page, 'Discover');
  await page.getByRole('button', { name: /^Polls/ }).click();
  await expect(getChoice(page, 'Bus')).toBeVisible();
  await expect(page.getByText('%')).toHaveCount(0);

  await getChoice(page, 'Bus').click();
  await expect(getResult(page, 'Bus, 75%, your vote')).toContainText('75%');
  await expect(getResult(page, 'Motorbike, 25%')).toBeVisible();
  await expect(page.getByText('4 votes')).toBeVisible();

  await page.reload();
  await expect(getResult(page, 'Bus, 75%, your vote')).toBeVisible();
  await expect(getChoice(page, 'Motorbike')).toHaveCount(0);
});
