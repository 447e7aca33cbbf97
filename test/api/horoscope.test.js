import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { countSignsWithReading } from '../../backend/src/lib/horoscopes/readings.js';
import { TEST_DATE } from '../support/clock.js';
import { publishReadings } from '../support/horoscopes.js';
import { useTestServer } from '../support/useTestServer.js';

const NEPALI = { language: 'ne', text: 'लाभ हुनेछ।' };
const ENGLISH = { language: 'en', text: 'A good day.' };
const OVERRIDE = { score: 90, noteEn: 'A fine pair.', noteNe: 'राम्रो जोडी।' };

const inBothLanguages = (sign) => [NEPALI, ENGLISH].map((reading) => ({ sign, ...reading }));

describe('horoscope', () => {
  const server = useTestServer();
  let editor;
  let guest;
  before(async () => {
    editor = await server.createUser({ role: 'editor' });
    guest = server.createGuest();
  });

  test("a sign has today's reading in the requested language", async () => {
    await publishReadings(editor, inBothLanguages('aries'));
    await guest
      .get('/horoscope', { sign: 'aries', language: 'en' })
      .expect(200, { sign: 'aries', date: TEST_DATE, ...ENGLISH });
  });

  test('a reading falls back to the other language', async () => {
    await publishReadings(editor, [{ sign: 'taurus', ...NEPALI }]);
    const { body } = await guest.get('/horoscope', { sign: 'वृष', language: 'en' }).expect(200);
    assert.equal(body.text, NEPALI.text);
  });

  test("readings of other dates are not today's", async () => {
    for (const date of ['2027-01-06', '2027-01-08'])
      await publishReadings(editor, inBothLanguages('gemini'), date);
    await guest.get('/horoscope', { sign: 'gemini' }).expect(404);
  });

  test('blank text removes only that reading', async () => {
    await publishReadings(editor, inBothLanguages('leo'), '2027-02-01');
    const { body } = await publishReadings(
      editor,
      [{ sign: 'leo', language: 'ne', text: ' ' }],
      '2027-02-01',
    );
    assert.deepEqual(body.items, [{ sign: 'leo', date: '2027-02-01', ...ENGLISH }]);
  });

  test('a sign with two languages counts once', async () => {
    await publishReadings(editor, inBothLanguages('leo'), '2027-02-02');
    assert.equal(await countSignsWithReading(server.services, { date: '2027-02-02' }), 1);
  });

  test('an unknown sign is refused', async () => {
    const { body } = await guest.get('/horoscope', { sign: 'dragon' }).expect(400);
    assert.match(body.error.fields.sign, /Choose one of: aries/);
  });

  test("a member cannot read tomorrow's readings", async () => {
    const member = await server.createUser();
    await member.get('/desk/horoscopes/2027-01-08').expect(403);
  });

  test('an edited compatibility applies in both orders', async () => {
    await editor.put('/desk/compatibility/pisces/aries', OVERRIDE).expect(204);
    const pair = { signA: 'aries', signB: 'pisces' };
    await guest
      .get('/compatibility', pair)
      .expect(200, { ...pair, score: 90, note: OVERRIDE.noteEn });
  });

  test('deleting an edit restores the default score', async () => {
    await editor.put('/desk/compatibility/leo/leo', OVERRIDE).expect(204);
    await editor.delete('/desk/compatibility/leo/leo').expect(204);
    const { body } = await guest.get('/compatibility', { signA: 'leo', signB: 'leo' }).expect(200);
    assert.equal(body.score, 100);
  });
});
