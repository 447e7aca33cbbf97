import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY_MS } from '@sarsarti/rules/nepalTime.js';
import { TEST_START_TIME } from '../support/clock.js';
import { fetchRate, fetchRateDesk, fetchRateList, publishRates } from '../support/rates.js';
import { useRateServer } from '../support/useRateServer.js';

const YESTERDAY = { date: '2027-01-06' };
const TOMORROW = { date: '2027-01-08' };
const DOLLAR = { code: 'USD', buy: '152.39', sell: '152.99' };
const GOLD = { code: 'fine_gold', price: '306800' };
const TEJABI = { code: 'tejabi_gold', price: '305000' };
const PETROL = { code: 'petrol', price: '200' };

describe('rates', () => {
  const server = useRateServer();
  const publishAsEditor = (rates, options) => publishRates(server.editor, rates, options);
  const getRate = (kind, code) => fetchRate(server.createGuest(), kind, code);
  const confirmKind = (kind, options) =>
    server.editor.post('/desk/rates/confirmation', { kind, ...options });

  async function listConfirmedKinds(options) {
    const { statuses } = await fetchRateDesk(server.editor, { kind: 'forex', ...options });
    return statuses.filter((status) => status.isConfirmed).map((status) => status.kind);
  }

  test('a kind without prices is an empty list', async () => {
    const expected = { items: [], nextCursor: null, hasSourceWarning: false };
    assert.deepEqual(await fetchRateList(server.createGuest(), 'metal'), expected);
  });

  test('an unknown kind is refused', async () => {
    const { body } = await server.createGuest().get('/rates', { kind: 'coal' }).expect(400);
    assert.ok(body.error.fields.kind);
  });

  test('a moderator cannot publish', async () => {
    const moderator = await server.createUser({ role: 'moderator' });
    await moderator.post('/desk/rates', { rates: [DOLLAR] }).expect(403);
  });

  test('a guest reads a published currency', async () => {
    await publishAsEditor([{ code: 'INR', buy: 160, sell: 'रु. १६०.१५' }]);
    assert.deepEqual(await getRate('forex', 'INR'), {
      kind: 'forex',
      code: 'INR',
      label: 'Indian rupee',
      nepaliLabel: 'भारतीय रुपैयाँ',
      unit: '100',
      buy: '160.00',
      sell: '160.15',
      price: null,
      tenGramPrice: null,
      change: null,
      effectiveAt: TEST_START_TIME,
      checkedAt: TEST_START_TIME,
    });
  });

  test('publishing is audited', async () => {
    await publishAsEditor([GOLD]);
    const where = { actorId: server.editor.user.id };
    const { action, label } = await server.db.auditEntry.findFirst({ where });
    assert.deepEqual([action, label], ['rates.publish', 'metal, 2027-01-07']);
  });

  test('the change is against the previous published day', async () => {
    await publishAsEditor([{ ...GOLD, price: '305200' }], { date: '2027-01-03' });
    await publishAsEditor([{ ...GOLD, price: '306000' }]);
    await publishAsEditor([GOLD]);
    assert.equal((await getRate('metal', 'fine_gold')).change, '1600.00');
  });

  test('tejabi gold entered as 0 has no price', async () => {
    await publishAsEditor([GOLD, { ...TEJABI, price: '0' }]);
    assert.equal((await getRate('metal', 'tejabi_gold')).price, null);
  });

  test("yesterday's tejabi price does not pass as today's", async () => {
    await publishAsEditor([GOLD, TEJABI], YESTERDAY);
    await publishAsEditor([GOLD]);
    assert.equal((await getRate('metal', 'tejabi_gold')).price, null);
  });

  test('a tejabi price entered by mistake can be cleared', async () => {
    await publishAsEditor([GOLD, TEJABI]);
    await publishAsEditor([GOLD, { ...TEJABI, price: '' }]);
    assert.equal((await getRate('metal', 'tejabi_gold')).price, null);
  });

  test('a zero price is refused by field', async () => {
    const rates = [DOLLAR, { ...PETROL, price: '0' }];
    const { body } = await server.editor.post('/desk/rates', { rates }).expect(400);
    assert.deepEqual(body.error.fields, { 'rates.1.price': 'Enter a price above zero.' });
  });

  test('a jump is questioned and nothing is published', async () => {
    await publishAsEditor([GOLD], YESTERDAY);
    const rates = [PETROL, { ...GOLD, price: '30680' }];
    const { body } = await server.editor.post('/desk/rates', { rates }).expect(409);
    assert.deepEqual(body.error.fields, {
      'rates.1.price': 'Fine gold: 30,680 is 90% below the last price, 3,06,800.',
    });
    assert.equal(await getRate('fuel', 'petrol'), undefined);
  });

  test('a buy above a sell is questioned', async () => {
    const rates = [{ ...DOLLAR, buy: '153.50' }];
    const { body } = await server.editor.post('/desk/rates', { rates }).expect(409);
    assert.match(body.error.fields['rates.0.buy'], /above sell/);
  });

  test('a jump is published once the editor allows it', async () => {
    await publishAsEditor([PETROL], YESTERDAY);
    await publishAsEditor([{ ...PETROL, price: '230' }], { allowAnomalies: true });
    assert.equal((await getRate('fuel', 'petrol')).price, '230.00');
  });

  test('"no change" republishes a daily price for today', async () => {
    await publishAsEditor([GOLD], YESTERDAY);
    await confirmKind('metal').expect(204);
    const { change, effectiveAt } = await getRate('metal', 'fine_gold');
    assert.deepEqual([change, effectiveAt], ['0.00', TEST_START_TIME]);
  });

  test('"no change" refreshes a fuel price and keeps the date it took effect', async () => {
    await publishAsEditor([PETROL], { date: '2026-12-01' });
    await confirmKind('fuel').expect(204);
    const { effectiveAt, checkedAt } = await getRate('fuel', 'petrol');
    assert.deepEqual([effectiveAt, checkedAt], ['2026-11-30T18:15:00.000Z', TEST_START_TIME]);
  });

  test('"no change" for tomorrow does not bring back a price that was since corrected', async () => {
    await publishAsEditor([GOLD]);
    await confirmKind('metal', TOMORROW).expect(204);
    await publishAsEditor([{ ...GOLD, price: '308000' }]);
    server.clock.advance(DAY_MS);
    assert.equal((await getRate('metal', 'fine_gold')).price, '308000.00');
  });

  test('"no change" for tomorrow stands while the price is the same', async () => {
    await publishAsEditor([GOLD]);
    await confirmKind('metal', TOMORROW).expect(204);
    await publishAsEditor([GOLD]);
    assert.deepEqual(await listConfirmedKinds(TOMORROW), ['metal']);
  });

  test('"no change" needs an earlier price', async () => {
    await confirmKind('fuel').expect(409);
  });

  test('only kinds checked on a date are confirmed for it', async () => {
    await publishAsEditor([DOLLAR, GOLD, PETROL], YESTERDAY);
    await confirmKind('fuel').expect(204);
    assert.deepEqual(await listConfirmedKinds(), ['fuel']);
    assert.deepEqual(await listConfirmedKinds(TOMORROW), []);
  });

  test("tomorrow's price appears tomorrow", async () => {
    await publishAsEditor([PETROL]);
    await publishAsEditor([{ ...PETROL, price: '205' }], TOMORROW);
    assert.equal((await getRate('fuel', 'petrol')).price, '200.00');
    server.clock.advance(DAY_MS);
    assert.equal((await getRate('fuel', 'petrol')).price, '205.00');
  });

  test('a date after tomorrow is refused', async () => {
    const request = { rates: [PETROL], date: '2027-01-09' };
    const { body } = await server.editor.post('/desk/rates', request).expect(400);
    assert.ok(body.error.fields.date);
  });

  test('history runs from the price in force at its start to today', async () => {
    for (const date of ['2026-01-01', '2026-02-01', '2026-12-01', '2027-01-08']) {
      await publishAsEditor([{ ...PETROL, price: `200.${date.slice(5, 7)}` }], { date });
    }
    const { body } = await server.createGuest().get('/rates/history', { kind: 'fuel' });
    const dates = body.items.map((point) => point.date);
    assert.deepEqual(dates, ['2026-02-01', '2026-12-01']);
  });
});
