import { clickButton } from '../support/browser/controls.js';
import { test as baseTest, expect } from '../support/browser/fixtures.js';
import { createFixture } from '../support/matches.js';
import { createImage } from '../support/stories.js';

const RESTORED_NOTICE = 'Your unsaved changes were restored.';

async function createMeme(admin) {
  const { body } = await admin.upload('/media', await createImage().png().toBuffer());
  await admin.post('/desk/memes', { imageUrl: body.imageUrl, altText: 'A rhino' }).expect(201);
}

async function choosePicture(page) {
  const buffer = await createImage().png().toBuffer();
  const file = { name: 'meme.png', mimeType: 'image/png', buffer };
  await page.locator('input[type=file]').setInputFiles(file);
  await expect(page.getByAltText('The chosen picture')).toBeVisible();
}

// `opener` is the role and name of the control that shows the form. `values` are by field label.
const FORMS = {
  'new meme': {
    path: '/memes',
    fillOtherFields: choosePicture,
    values: { Description: 'A rhino waits' },
    submitLabel: 'Publish meme',
  },
  'meme description': {
    path: '/memes',
    createRecord: createMeme,
    opener: ['button', 'Edit'],
    values: { Description: 'A rhino waits' },
    submitLabel: 'Save changes',
  },
  'new match': {
    path: '/matches',
    opener: ['button', 'New match'],
    values: { 'First team': 'Nepal', 'Second team': 'Oman' },
    submitLabel: 'Save match',
  },
  'quick entry': {
    path: '/matches',
    createRecord: createFixture,
    opener: ['button', 'Quick entry'],
    values: { Nepal: '182/4 (18.2)' },
    submitLabel: 'Update score',
  },
  squads: {
    path: '/matches',
    createRecord: createFixture,
    opener: ['link', 'Scorer'],
    values: { 'Nepal squad': 'Prabin\nSujal', 'Oman squad': 'Hamed\nYasir' },
    submitLabel: 'Save squads and toss',
  },
  source: {
    path: '/sources',
    opener: ['button', 'Add a source'],
    values: { Name: 'Hill Courier', Address: 'https://courier.example/rss' },
    submitLabel: 'Save',
  },
  'calendar event': {
    path: '/calendar',
    opener: ['button', 'Add event'],
    values: { 'Name in English': 'Book fair' },
    submitLabel: 'Save event',
  },
  'days off': {
    path: '/calendar?tab=daysOff',
    fillOtherFields: (page) => page.getByRole('checkbox', { name: 'Friday' }).check(),
    values: { From: '2084-01-01' },
    submitLabel: 'Save days off',
  },
  'month lengths': {
    path: '/calendar',
    opener: ['tab', 'Month lengths'],
    values: { Magh: '30' },
    submitLabel: 'Confirm 2083',
  },
  compatibility: {
    path: '/horoscopes',
    opener: ['tab', 'Compatibility'],
    values: { 'Note in English': 'Patience helps.' },
    submitLabel: 'Save pair',
  },
};

const getField = (scope, name) => scope.getByRole('textbox', { name, exact: true });

function getForm(page, { submitLabel }) {
  return page.locator('form', { has: page.getByRole('button', { name: submitLabel }) });
}

async function openForm(page, { opener }) {
  if (opener) await page.getByRole(opener[0], { name: opener[1], exact: true }).click();
}

function listStoredEdits(page) {
  return page.evaluate(() => Object.keys(localStorage).filter((key) => key.includes(':edits:')));
}

const test = baseTest.extend({
  /** Opens and fills `form` as an admin, and returns the page. */
  async fillForm({ server, openNewsroom }, provide) {
    await provide(async (form) => {
      const admin = await server.createUser({ role: 'admin' });
      await form.createRecord?.(admin);
      const page = await openNewsroom({ path: form.path, staff: admin });
      await openForm(page, form);
      await form.fillOtherFields?.(page);
      for (const [name, value] of Object.entries(form.values)) {
        await getField(getForm(page, form), name).fill(value);
      }
      return page;
    });
  },
});

for (const [formName, form] of Object.entries(FORMS)) {
  test(`the ${formName} form is kept until it is saved`, async ({ server, fillForm }) => {
    const page = await fillForm(form);
    await page.goto(`${server.url}/newsroom${form.path}`);
    await openForm(page, form);
    await expect(page.getByText(RESTORED_NOTICE)).toBeVisible();
    for (const [name, value] of Object.entries(form.values)) {
      await expect(getField(getForm(page, form), name)).toHaveValue(value);
    }
    await clickButton(page, form.submitLabel);
    await expect.poll(() => listStoredEdits(page)).toEqual([]);
  });
}

async function reopenDialog(page, form) {
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await openForm(page, form);
  await expect(page.getByRole('dialog')).toBeVisible();
}

test('a score typed before its dialog was closed is published', async ({ fillForm }) => {
  const page = await fillForm(FORMS['quick entry']);
  await reopenDialog(page, FORMS['quick entry']);
  await clickButton(page, 'Update score');
  await expect(page.getByRole('article')).toContainText('182/4 (18.2)');
});

test('discarded changes leave the form and do not return', async ({ fillForm }) => {
  const page = await fillForm(FORMS.source);
  await reopenDialog(page, FORMS.source);
  await clickButton(page, 'Discard my changes');
  await expect(getField(page, 'Name')).toHaveValue('');
  await reopenDialog(page, FORMS.source);
  await expect(getField(page, 'Name')).toHaveValue('');
});

test('discarding empties an optional field', async ({ fillForm }) => {
  const form = { ...FORMS['new match'], values: { 'Venue (optional)': 'Mulpani' } };
  const page = await fillForm(form);
  await reopenDialog(page, form);
  await clickButton(page, 'Discard my changes');
  await expect(getField(page, 'Venue (optional)')).toHaveValue('');
});

test('a number retyped as its default is not a change', async ({ fillForm }) => {
  const page = await fillForm(FORMS['month lengths']);
  await getField(page, 'Magh').fill('29');
  await page.reload();
  await expect(getField(page, 'Magh')).toHaveValue('29');
  await expect(page.getByText(RESTORED_NOTICE)).toBeHidden();
});
