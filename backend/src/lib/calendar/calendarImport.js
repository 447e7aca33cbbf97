// Imports events and tithis. A row updates the event that has its date and either of its names, so
// repeating an import changes nothing.
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { parseFile } from '../imports/fileParsing.js';
import { removeDuplicates } from '../imports/problems.js';
import { fillMissingName } from './events.js';
import { replaceTithis } from './tithis.js';

/** Returns a function that finds the stored event which one of `rows` refers to. */
async function createEventFinder({ db }, rows) {
  const bsDates = rows.map((row) => row.bsDate);
  const storedEvents = await db.$queryRaw`
    SELECT * FROM "CalendarEvent" WHERE "bsDate" = ANY(${bsDates}::text[])`;
  const eventsByKey = new Map([
    ...storedEvents.map((event) => [`${event.bsDate} ${event.nameNe}`, event]),
    ...storedEvents.map((event) => [`${event.bsDate} ${event.nameEn}`, event]),
  ]);
  return ({ bsDate, nameEn = '', nameNe = '' }) =>
    eventsByKey.get(`${bsDate} ${nameEn}`) ?? eventsByKey.get(`${bsDate} ${nameNe}`);
}

/** A blank cell keeps the stored value. */
function mergeEvent(row, storedEvent = { scope: 'national', isHoliday: false }) {
  return fillMissingName({
    bsDate: row.bsDate,
    nameEn: row.nameEn ?? storedEvent.nameEn,
    nameNe: row.nameNe ?? storedEvent.nameNe,
    scope: row.scope ?? storedEvent.scope,
    isHoliday: row.isHoliday ?? storedEvent.isHoliday,
  });
}

function findTithiConflicts(rows) {
  const items = rows
    .filter(({ tithi }) => tithi)
    .map(({ row, bsDate, tithi }) => ({ row, bsDate, tithi }));
  return removeDuplicates({ items, problems: [] }, (item) => item.bsDate).problems;
}

export async function parseCalendarImport(services, { file, corrections }) {
  const { items: rows, problems } = await parseFile('calendar', file, corrections);
  const findStoredEvent = await createEventFinder(services, rows);
  const items = rows.map((row) => ({
    row: row.row,
    bsDate: row.bsDate,
    adDate: row.adDate,
    event: row.nameEn || row.nameNe ? mergeEvent(row, findStoredEvent(row)) : null,
    tithi: row.tithi,
  }));
  return removeDuplicates(
    { items, problems: [...problems, ...findTithiConflicts(rows)] },
    ({ bsDate, event, tithi }) => `${bsDate} ${event?.nameEn ?? tithi}`,
  );
}

async function storeEvents(services, events) {
  const findStoredEvent = await createEventFinder(services, events);
  const matchedIds = [];
  const unchangedIds = new Set();
  for (const event of events) {
    const { id, ...storedFields } = findStoredEvent(event) ?? {};
    if (id) matchedIds.push(id);
    if (isDeepStrictEqual(storedFields, event)) unchangedIds.add(id);
  }
  const changedIds = matchedIds.filter((id) => !unchangedIds.has(id));
  const rows = events.map((event) => ({ id: randomUUID(), ...event }));
  await services.db.$executeRaw`DELETE FROM "CalendarEvent" WHERE id = ANY(${changedIds}::text[])`;
  await services.db.$executeRaw`
    INSERT INTO "CalendarEvent"
    SELECT * FROM jsonb_populate_recordset(NULL::"CalendarEvent", ${JSON.stringify(rows)}::jsonb)
    ON CONFLICT DO NOTHING`;
}

export async function storeCalendarImport(services, { items }) {
  const events = items.flatMap((item) => item.event ?? []);
  const tithis = items
    .filter((item) => item.tithi)
    .map(({ bsDate, tithi }) => ({ bsDate, number: tithi }));
  await storeEvents(services, events);
  await replaceTithis(services, { tithis });
}
