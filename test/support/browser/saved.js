// Gestures and locators for the reading list.
import { expect } from '@playwright/test';
import { getCurrentPage, openTab, swipeToNextCard } from './app.js';

export const getSavedRows = (page) => page.getByTestId('saved-row');
export const getSaveButton = (page) =>
  getCurrentPage(page).getByRole('button', { name: /^Saved?$/ });

/** Saves the current card and the cards after it, `cardCount` in all. */
export async function saveCards(page, cardCount) {
  for (let index = 0; index < cardCount; index += 1) {
    if (index > 0) await swipeToNextCard(page);
    await getSaveButton(page).click();
    await expect(getSaveButton(page)).toHaveAccessibleName('Saved');
  }
}

export async function openSaved(page) {
  await openTab(page, 'Discover');
  await page.getByRole('button', { name: /^Saved/ }).click();
}

export const removeSavedRow = (page, title) =>
  page.getByRole('button', { name: `Remove from Saved: ${title}` }).click();
