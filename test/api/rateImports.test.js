import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { isRateStale } from '@sarsarti/rules/rates/prices.js';
import { TEST_DATE } from '../support/clock.js';
import {
  buildBankBody,
  buildFuelBody,
  buildFuelRows,
  fetchRate,
  publishRates,
  uploadRates,
} from '../support/rates.js';
import { useRateServer } from '../support/useRateServer.js';

const SHEET = 'Date,Item,Buy,Sell,Price\n2083-09-23,USD,152.39,152.99,\n2083-09-23,Petrol,,,200\n';
const JUMP_SHEET = 'Date,Item,Price\n2027-01-06,Petrol,200\n2027-01-07,Petrol,250\n';
const BANK_BODY = buildBankBody({ [TEST_DATE]: { USD: ['152.00', '152.60'] } });

describe('rate imports', () => {
  const server = useRateServer();
  const importRates = (content, query) => uploadRates(server.editor, content, query);
  const getDollar = () => fetchRate(server.editor, 'forex', 'USD');
  const getPetrol = () => fetchRate(server.editor, 'fuel', 'petrol');

  for (const [name, content] of Object.entries({ spreadsheet: SHEET, 'source file': BANK_BODY })) {
    test(`a preview of a ${name} stores nothing`, async () => {
      const { body } = await importRates(content, '?preview=true').expect(200);
      assert.deepEqual([body.items[0].outcome, await server.db.rate.count()], ['published', 0]);
    });

    test(`a ${name} imported twice changes nothing`, async () => {
      await importRates(content).expect(200);
      const { body } = await importRates(content).expect(200);
      assert.ok(body.items.every((item) => item.outcome === 'unchanged'));
    });
  }

  test('one spreadsheet publishes several kinds', async () => {
    await importRates(SHEET).expect(200);
    assert.deepEqual([(await getDollar()).sell, (await getPetrol()).price], ['152.99', '200.00']);
  });

  test('one bad cell rejects the whole spreadsheet', async () => {
    const { body } = await importRates(`${SHEET}2083-09-23,Diesel,,,soon`).expect(422);
    assert.deepEqual([body.problems[0].row, body.problems[0].column], [4, 'Price']);
    assert.equal(await server.db.rate.count(), 0);
  });

  test('a jump between two rows is a problem', async () => {
    const { body } = await importRates(JUMP_SHEET).expect(422);
    assert.match(body.error.message, /Row 3: price: 250 is 25% above the last price, 200/);
  });

  test('a jump is imported once the editor allows it', async () => {
    await importRates(JUMP_SHEET, '?allowAnomalies=true').expect(200);
    assert.equal((await getPetrol()).price, '250.00');
  });

  test('a fuel price repeated daily keeps the date it took effect', async () => {
    await importRates('Date,Item,Price\n2027-01-07,Petrol,200\n2027-01-06,Petrol,200').expect(200);
    assert.equal((await getPetrol()).effectiveAt, '2027-01-05T18:15:00.000Z');
  });

  test("a source file does not overwrite a spreadsheet's price", async () => {
    await importRates(SHEET).expect(200);
    await importRates(BANK_BODY).expect(200);
    assert.equal((await getDollar()).sell, '152.99');
  });

  test('an old fuel file does not look fresh', async () => {
    await importRates(buildFuelBody(buildFuelRows('200.00', '2026-10-01'))).expect(200);
    assert.ok(isRateStale(await getPetrol(), server.clock.now()));
  });

  test('an old file does not replace a newer price', async () => {
    await importRates(BANK_BODY).expect(200);
    await importRates(buildBankBody({ '2026-08-17': { USD: ['150.00', '150.60'] } })).expect(200);
    assert.equal((await getDollar()).sell, '152.60');
  });

  test('a jump in a source file is held', async () => {
    await publishRates(server.editor, [{ code: 'USD', buy: 120, sell: 121 }], {
      date: '2027-01-06',
    });
    const { body } = await importRates(BANK_BODY).expect(200);
    assert.deepEqual([body.items[0].outcome, (await getDollar()).sell], ['held', '121.00']);
  });

  test('JSON of an unknown format is refused', async () => {
    const { body } = await importRates({ USD: 152 }).expect(422);
    assert.match(body.error.fields.file, /not in the format/);
  });

  test('concurrent imports of one file all succeed', async () => {
    await Promise.all([1, 2, 3, 4].map(() => importRates(BANK_BODY).expect(200)));
    assert.equal(await server.db.rate.count(), 1);
  });
});
