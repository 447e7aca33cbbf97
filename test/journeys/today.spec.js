import { addDays } from '@sarsarti/rules/nepalTime.js';
import { expect, test } from '../support/browser/fixtures.js';
import { TEST_DATE } from '../support/clock.js';
import { createFixture } from '../support/matches.js';
import { buildBankBody, uploadRates } from '../support/rates.js';
import { insertFailingSource } from '../support/sources.js';

const getLine = (page, section, name) =>
  page.getByRole('region', { name: section }).getByRole('link', { name });

test("tomorrow's line opens its desk on tomorrow's date", async ({ server, openNewsroom }) => {
  const page = await openNewsroom({ staff: await server.createUser({ role: 'editor' }) });
  await getLine(page, 'For tomorrow', 'Horoscopes').click();
  await expect(page.getByLabel('Date', { exact: true })).toHaveValue(addDays(TEST_DATE, 1));
});

test('a held reading leads to its decision', async ({ server, openNewsroom }) => {
  const staff = await server.createUser({ role: 'editor' });
  const readings = buildBankBody({
    [addDays(TEST_DATE, -1)]: { USD: ['152.39', '152.99'] },
    [TEST_DATE]: { USD: ['252.39', '252.99'] },
  });
  await uploadRates(staff, readings).expect(200);
  const page = await openNewsroom({ staff });
  await getLine(page, 'For today', '1 unusual reading held').click();
  await expect(page.getByRole('button', { name: 'Accept' })).toBeVisible();
});

for (const [role, heading] of [
  ['admin', 'Sources'],
  ['editor', 'Wire'],
]) {
  test(`a failing feed leads an ${role} to ${heading}`, async ({ server, openNewsroom }) => {
    const source = await insertFailingSource(server);
    const page = await openNewsroom({ staff: await server.createUser({ role }) });
    await getLine(page, 'Failing sources', source.name).click();
    await expect(page.getByRole('heading', { level: 1 })).toHaveText(heading);
  });
}

test('a live match leads to its scorer', async ({ server, openNewsroom }) => {
  const staff = await server.createUser({ role: 'editor' });
  const { id } = await createFixture(staff);
  await staff.patch(`/desk/matches/${id}`, { status: 'live', scores: ['182/4 (18.2)', ''] });
  const page = await openNewsroom({ staff });
  await getLine(page, 'Live matches', '182/4 (18.2)').click();
  await expect(page).toHaveURL(`${server.url}/newsroom/matches/${id}`);
});

test("next year's calendar leads to its month lengths", async ({ server, openNewsroom }) => {
  server.clock.set('2027-04-01T04:00Z');
  const page = await openNewsroom({ staff: await server.createUser({ role: 'editor' }) });
  await getLine(page, 'For today', 'Calendar for 2084').click();
  await expect(page.getByRole('tab', { selected: true })).toHaveText('Month lengths');
});

test('a moderator sees only the community posts', async ({ server, openNewsroom }) => {
  await insertFailingSource(server);
  const page = await openNewsroom({ staff: await server.createUser({ role: 'moderator' }) });
  await expect(page.getByRole('main').getByRole('link')).toHaveText([/Community posts/]);
});
