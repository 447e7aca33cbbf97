import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import fc from 'fast-check';
import { TEST_DATE } from '../support/clock.js';
import { useTestServer } from '../support/useTestServer.js';

const FILES = {
  calendar:
    'bs_date,ad_date,name_en,name_ne,scope,is_public_holiday,tithi_number\n2080-01-01,2023-04-14,New Year,नयाँ वर्ष,national,true,24\n2080-01-02,2023-04-15,"Books, maps",मेला,Regional,FALSE,25\n',
  horoscopes:
    'मिति;राशि;Nepali;English\n२४ पुस २०८३;मेष;लाभ हुनेछ।;A good day.\n2083/9/25;Leo;;"Rest; then work."\n',
};

describe('spreadsheet imports', () => {
  const server = useTestServer();
  let editor;
  before(async () => {
    editor = await server.createUser({ role: 'editor' });
  });

  const importSheet = (path, content) =>
    editor.upload(`/desk/imports/${path}`, content, 'import.csv');
  const getYear = async (year) => (await editor.get(`/calendar/years/${year}`).expect(200)).body;

  async function getFirstProblem(name, content) {
    const { body } = await importSheet(`${name}?preview=true`, content).expect(200);
    return body.problems[0];
  }

  test('a calendar file stores its events and tithis', async () => {
    await importSheet('calendar', FILES.calendar).expect(200);
    const { events, tithis } = await getYear(2080);
    assert.deepEqual(
      events.map(({ nameEn, scope, isHoliday }) => [nameEn, scope, isHoliday]),
      [
        ['New Year', 'national', true],
        ['Books, maps', 'regional', false],
      ],
    );
    assert.deepEqual(tithis, { '2080-01-01': 24, '2080-01-02': 25 });
  });

  test('repeating a calendar import changes nothing', async () => {
    await importSheet('calendar', FILES.calendar).expect(200);
    const firstResult = await getYear(2080);
    await importSheet('calendar', FILES.calendar).expect(200);
    assert.deepEqual(await getYear(2080), firstResult);
  });

  test('a row with one name updates the event and keeps its other fields', async () => {
    await importSheet('calendar', 'मिति,पर्व,scope\n१ वैशाख २०८२,नयाँ वर्ष,women').expect(200);
    const events = (await getYear(2082)).events.filter((event) => event.bsDate === '2082-01-01');
    assert.deepEqual(
      events.map(({ nameEn, scope, isHoliday }) => [nameEn, scope, isHoliday]),
      [['Nepali New Year', 'women', true]],
    );
  });

  test('a preview stores nothing', async () => {
    await importSheet('calendar?preview=true', 'date,event\n2079-01-01,Fair').expect(200);
    assert.deepEqual((await getYear(2079)).events, []);
  });

  test('one bad row rejects the whole file', async () => {
    const { body } = await importSheet(
      'calendar',
      'date,tithi\n2078-01-01,1\n2078-01-02,31',
    ).expect(422);
    assert.match(body.error.message, /^Nothing was imported. Row 3: tithi: Write a whole number/);
    assert.deepEqual((await getYear(2078)).tithis, {});
  });

  test('an import is audited', async () => {
    const otherEditor = await server.createUser({ role: 'editor' });
    await otherEditor.upload('/desk/imports/calendar', FILES.calendar).expect(200);
    const { action, label } = await server.db.auditEntry.findFirst({
      where: { actorId: otherEditor.user.id },
    });
    assert.deepEqual([action, label], ['calendar.import', '2 rows']);
  });

  test('BS and AD dates that disagree are a problem', async () => {
    const { message } = await getFirstProblem(
      'calendar',
      'bs_date,ad_date,tithi\n2083-09-23,2027-01-08,1',
    );
    assert.match(message, /falls on 2027-01-07, not 2027-01-08/);
  });

  test('two tithis for one day are a problem', async () => {
    const { message } = await getFirstProblem('calendar', 'date,tithi\n2083-09-23,1\n2027-01-07,2');
    assert.match(message, /repeats row 2 with different values/);
  });

  test('a repeated horoscope file stores each language once, under its date', async () => {
    await importSheet('horoscopes', FILES.horoscopes).expect(200);
    await importSheet('horoscopes', FILES.horoscopes).expect(200);
    const { body } = await editor.get('/desk/horoscopes/2027-01-08').expect(200);
    assert.deepEqual(
      body.items.map(({ sign, text }) => `${sign} ${text}`),
      ['aries लाभ हुनेछ।', 'aries A good day.'],
    );
  });

  test('a horoscope file without a date column is for today', async () => {
    const { body } = await importSheet('horoscopes', 'sign,text\nVirgo,Rest.').expect(200);
    assert.deepEqual(body.items, [
      { row: 2, date: TEST_DATE, sign: 'virgo', language: 'en', text: 'Rest.' },
    ]);
  });

  test('any header that mentions a date is the horoscope date column', async () => {
    const { body } = await importSheet(
      'horoscopes?preview=true',
      'Publish date (BS),sign,text\n2083-09-24,Leo,Rest.',
    );
    assert.equal(body.items[0].date, '2027-01-08');
  });

  test('a blank cell in the date column is a problem', async () => {
    assert.deepEqual(await getFirstProblem('horoscopes', 'date,sign,text\n,Leo,Rest.'), {
      row: 2,
      column: 'date',
      message: 'This is required.',
    });
  });

  test('a file over 2 MB is refused', async () => {
    await importSheet('calendar', Buffer.alloc(2 * 1024 * 1024 + 1)).expect(413);
  });

  for (const [name, content] of Object.entries(FILES)) {
    test(`a mutated ${name} file is imported or refused with a problem`, async () => {
      const bytes = [...Buffer.from(content)];
      const byteArbitrary = fc.oneof(fc.nat(255), fc.constantFrom(...Buffer.from('\0\n\t",;-/09')));
      const mutation = [fc.nat(bytes.length), fc.nat(4), fc.array(byteArbitrary, { maxLength: 3 })];
      const property = fc.asyncProperty(...mutation, async (index, deleteCount, insertion) => {
        const { status, body } = await importSheet(
          name,
          bytes.toSpliced(index, deleteCount, ...insertion),
        );
        assert.equal(status, body.problems.length === 0 ? 200 : 422);
      });
      await fc.assert(property, { seed: 1, numRuns: 150 });
    });
  }
});
