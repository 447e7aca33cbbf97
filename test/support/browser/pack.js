// Gestures and locators for the daily pack.
import { expect } from '@playwright/test';
import { swipeToNextCard } from './app.js';

export const getPackButton = (page) => page.getByRole('button', { name: /^Daily pack/ });
export const getPackProgress = (page) => page.getByRole('progressbar', { name: 'Daily pack' });

export const expectHeaderStreak = (page, dayCount) =>
  expect(getPackButton(page)).toHaveAccessibleName(`Daily pack, ${dayCount}-day streak`);

/** Swipes forward through the open pack until card number `position` is on screen. */
export async function swipeToPackCard(page, position) {
  const startPosition = Number(await getPackProgress(page).getAttribute('aria-valuenow'));
  for (let nextPosition = startPosition + 1; nextPosition <= position; nextPosition += 1) {
    await swipeToNextCard(page);
    await expect(getPackProgress(page)).toHaveAttribute('aria-valuenow', String(nextPosition));
  }
}

/** Opens a pack of `cardCount` cards from Home and reads it through to the completion screen. */
export async function finishPack(page, cardCount) {
  await getPackButton(page).click();
  await swipeToPackCard(page, cardCount);
  await swipeToNextCard(page);
}
