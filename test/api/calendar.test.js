import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { isBsYearConfirmed } from '../../backend/src/lib/calendar/corrections.js';
import { useTestServer } from '../support/useTestServer.js';

const MONTH_LENGTHS = [31, 31, 32, 31, 31, 30, 30, 30, 29, 30, 30, 30];

describe('calendar', () => {
  const server = useTestServer();
  let editor;
  before(async () => {
    editor = await server.createUser({ role: 'editor' });
  });

  async function getDay(bsDate, query) {
    const { body } = await server
      .createGuest()
      .get('/calendar', { month: bsDate.slice(0, 7), ...query })
      .expect(200);
    return body.items.find((day) => day.bsDate === bsDate);
  }

  const postEvent = (fields) =>
    editor.post('/desk/calendar/events', { nameEn: 'Book fair', ...fields });

  test('a new database has the holidays of 2082 and 2083', async () => {
    const { body } = await editor.get('/calendar/index').expect(200);
    assert.deepEqual(body.publishedYears, [2082, 2083]);
  });

  test('a holiday has its AD date and name', async () => {
    const { adDate, events, isHoliday } = await getDay('2083-09-10');
    assert.deepEqual([adDate, events, isHoliday], ['2026-12-25', ['Christmas Day'], true]);
  });

  test('event names follow the language', async () => {
    assert.deepEqual((await getDay('2083-09-10', { language: 'ne' })).events, ['क्रिसमस डे']);
  });

  for (const month of ['', '२०८३-०९', '2083-9']) {
    test(`month "${month}" is Poush 2083`, async () => {
      assert.equal((await getDay('2083-09-30', { month })).adDate, '2027-01-14');
    });
  }

  for (const [month, message] of [
    ['2095-01', /2000 to 2090 BS/],
    ['2083-13', /as 2083-09/],
  ]) {
    test(`month ${month} is refused with its cause`, async () => {
      const { body } = await editor.get('/calendar', { month }).expect(400);
      assert.match(body.error.fields.month, message);
    });
  }

  test('Sunday is off only from 6 April 2026', async () => {
    assert.equal((await getDay('2082-12-22')).isHoliday, false);
    assert.equal((await getDay('2082-12-29')).isHoliday, true);
  });

  test('deleting a change of days off restores the earlier days', async () => {
    await editor.put('/desk/calendar/days-off/2027-01-01', { weekdays: [5] }).expect(204);
    await editor.delete('/desk/calendar/days-off/2027-01-01').expect(204);
    assert.equal((await getDay('2083-09-24')).isWeeklyDayOff, false);
  });

  test('an event can move to another day', async () => {
    const { body: event } = await postEvent({ bsDate: '2083-03-01' }).expect(201);
    await editor
      .put(`/desk/calendar/events/${event.id}`, { ...event, bsDate: '२०८३-०३-०२' })
      .expect(200);
    assert.deepEqual((await getDay('2083-03-02')).events, ['Book fair']);
  });

  test('a deleted event leaves the calendar', async () => {
    const { body: event } = await postEvent({ bsDate: '2083-03-03' }).expect(201);
    await editor.delete(`/desk/calendar/events/${event.id}`).expect(204);
    assert.deepEqual((await getDay('2083-03-03')).events, []);
  });

  test('deleting an unknown event is a 404', async () => {
    await editor.delete('/desk/calendar/events/unknown').expect(404);
  });

  test('an event cannot be added twice', async () => {
    await postEvent({ bsDate: '2083-09-10', nameEn: 'Christmas Day' }).expect(409);
  });

  test('an event needs a day that exists', async () => {
    await postEvent({ bsDate: '2083-09-31' }).expect(400);
  });

  test('a moderator cannot add an event', async () => {
    const moderator = await server.createUser({ role: 'moderator' });
    await moderator.post('/desk/calendar/events', {}).expect(403);
  });

  test('a tithi can be cleared', async () => {
    await editor.put('/desk/calendar/tithis/2083-03-04', { number: '११' }).expect(204);
    await editor.put('/desk/calendar/tithis/2083-03-04', { number: null }).expect(204);
    assert.equal((await getDay('2083-03-04')).tithi, null);
  });

  test('a year is provisional until an editor confirms it', async () => {
    assert.equal((await getDay('2090-01-01')).isProvisional, true);
    await editor.put('/desk/calendar/years/2090', { monthLengths: MONTH_LENGTHS }).expect(204);
    assert.equal((await getDay('2090-01-31')).isProvisional, false);
  });

  test('restoring the default makes a year provisional again', async () => {
    await editor.put('/desk/calendar/years/2089', { monthLengths: MONTH_LENGTHS }).expect(204);
    await editor.delete('/desk/calendar/years/2089').expect(204);
    assert.equal(await isBsYearConfirmed(server.services, { year: 2089 }), false);
  });

  test('a correction cannot remove a day that has an event', async () => {
    await postEvent({ bsDate: '2085-02-32' }).expect(201);
    const { body } = await editor
      .put('/desk/calendar/years/2085', { monthLengths: MONTH_LENGTHS })
      .expect(409);
    assert.match(body.error.message, /^32 Jestha 2085 would no longer exist/);
  });

  test('a correction of a past year cannot move the settled years', async () => {
    const { body } = await editor
      .put('/desk/calendar/years/2081', { monthLengths: MONTH_LENGTHS })
      .expect(400);
    assert.match(body.error.fields.monthLengths, /must keep its 366 days/);
  });
});
