// Drives the app's Create flow and a post's menu, in English.
import { expect } from '@playwright/test';
import { POST_FIELDS } from '../posts.js';
import { createImage } from '../stories.js';
import { openTab } from './app.js';
import { getButton, getField, getOption } from './controls.js';

const TYPE_LABELS = {
  condolence: /^Condolence/,
  congratulations: /^Congratulations/,
  brief_news: /^Brief news/,
};

export async function openPostForm(page, type) {
  await openTab(page, 'Create');
  await getButton(page, TYPE_LABELS[type]).click();
}

export async function chooseFile(page, buffer) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Add a photo').click(),
  ]);
  await fileChooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

const FIELD_FILLERS = {
  async condolence(page, { name, age, place, message }) {
    await getField(page, 'Name of the deceased').fill(name);
    await getField(page, 'Age (optional)').fill(String(age));
    await getButton(page, /^Date of passing/).click();
    await getOption(page, '20 Poush 2083').click();
    await getField(page, 'Place').fill(place);
    await getField(page, 'Message').fill(message);
  },
  async congratulations(page, { name, message }) {
    await getField(page, 'Honoree name').fill(name);
    await getOption(page, 'Achievement').click();
    await getField(page, 'Message').fill(message);
  },
  async brief_news(page, { title, summary }) {
    await getField(page, 'Title').fill(title);
    await getField(page, 'Summary').fill(summary);
    await getOption(page, 'National').click();
  },
};

/** Opens the form of `type` and fills it in with POST_FIELDS and the image buffer `photo`. */
export async function fillPostForm(page, { type = 'brief_news', photo } = {}) {
  await openPostForm(page, type);
  await chooseFile(page, photo ?? (await createImage().jpeg().toBuffer()));
  await getButton(page, 'Change photo').waitFor();
  await FIELD_FILLERS[type](page, POST_FIELDS[type]);
}

export async function previewAndPublish(page) {
  await getButton(page, 'Preview').click();
  await getButton(page, 'Publish').click();
}

export const expectPendingPost = (page) =>
  expect(page.getByTestId('own-post')).toContainText('Pending');

export async function blockAuthorFromMenu(page) {
  await getButton(page, 'Post options').click();
  await getButton(page, /^Block author/).click();
  await getButton(page, 'Block').click();
}
