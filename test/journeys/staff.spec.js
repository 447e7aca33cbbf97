import { clickButton } from '../support/browser/controls.js';
import { expect, test } from '../support/browser/fixtures.js';
import { POLL_REQUEST } from '../support/polls.js';

const getCard = (page, address) => page.getByRole('article', { name: address });

let admin;
let editor;
test.beforeEach(async ({ server }) => {
  admin = await server.createUser({ role: 'admin' });
  editor = await server.createUser({ role: 'editor' });
});

test.describe('staff', () => {
  let page;
  test.beforeEach(async ({ openNewsroom }) => {
    page = await openNewsroom({ staff: admin, path: '/staff' });
  });

  test('an admin adds a moderator', async () => {
    await clickButton(page, 'Add someone');
    await page.getByLabel('E-mail address').fill('Sita@Example.com');
    await page.getByRole('radio', { name: 'Moderator' }).check();
    await clickButton(page, 'Add');
    await expect(getCard(page, 'sita@example.com')).toContainText('Moderator');
  });

  test('an address already on the staff is refused beside its field', async () => {
    await clickButton(page, 'Add someone');
    await page.getByLabel('E-mail address').fill(editor.user.address);
    await page.keyboard.press('Enter');
    await expect(page.getByLabel('E-mail address')).toHaveAccessibleDescription(/already on/);
  });

  test('an admin changes a role', async () => {
    await clickButton(getCard(page, editor.user.address), 'Change role');
    await page.getByRole('radio', { name: 'Admin' }).check();
    await clickButton(page, 'Save');
    await expect(getCard(page, editor.user.address)).toContainText('Admin');
  });

  test('an admin removes an editor after confirming', async () => {
    await clickButton(getCard(page, editor.user.address), 'Remove');
    await clickButton(page.getByRole('dialog'), 'Remove');
    await expect(page.getByRole('article')).toHaveCount(1);
  });

  test('the only admin is offered no removal', async () => {
    const card = getCard(page, admin.user.address);
    await expect(card).toContainText('The only admin');
    await expect(card.getByRole('button')).toHaveCount(0);
  });
});

test.describe('the audit log', () => {
  let page;
  test.beforeEach(async ({ server, openNewsroom }) => {
    await editor.post('/desk/polls', POLL_REQUEST).expect(201);
    server.clock.set('2027-01-08T04:00Z');
    await admin.post('/desk/staff', { address: 'sita@example.com', role: 'editor' }).expect(201);
    page = await openNewsroom({ staff: admin, path: '/audit' });
    await expect(page.getByRole('row')).toHaveText([/Assign role/, /Create poll/]);
  });

  test('filters by person', async () => {
    await page.getByLabel('Who').selectOption({ label: editor.user.address });
    await expect(page.getByRole('row')).toHaveText([/Create poll/]);
  });

  test('keeps an action filter across a reload', async () => {
    await page.getByLabel('Action').selectOption({ label: 'Assign role' });
    await page.reload();
    await expect(page.getByRole('row')).toHaveText([/sita@example.com, now editor/]);
  });

  test('filters by a date in Devanagari digits', async () => {
    await page.getByLabel('Last day').fill('२०२७-०१-०७');
    await expect(page.getByRole('row')).toHaveText([/Create poll/]);
  });

  test('marks a range that ends before it starts', async () => {
    await page.getByLabel('First day').fill('2027-01-08');
    await expect(page.getByRole('row')).toHaveCount(1);
    await page.getByLabel('Last day').fill('2027-01-07');
    await expect(page.getByLabel('Last day')).toHaveAccessibleDescription(/not before the first/);
  });
});
