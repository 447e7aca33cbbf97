// Imports events and tithis. A row updates the event that has its date and either of its names, so
// repeating an import changes nothing.
import { isDeepStrictEqual } from 'node:util';
import { removeDuplicates } from '../imports/problems.js';
import { fillMissingName } from './events.js';
import { parseCalendarRows } from './spreadsheetRows.js';
import { replaceTithis } from './tithis.js';

/** Returns a function that finds the stored event which one of `rows` refers to. */
async function createEventFinder({ db }, rows) {
  const storedEvents = await db.calendarEvent.findMany({
    where: { bsDate: { in: rows.map((row) => row.bsDate) } },
  });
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
  const { items: rows, problems } = parseCalendarRows(file, corrections);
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
  const unchangedIds = [];
  for (const event of events) {
    const { id, ...storedFields } = findStoredEvent(event) ?? {};
    if (id) matchedIds.push(id);
    if (isDeepStrictEqual(storedFields, event)) unchangedIds.push(id);
  }
  await services.db.calendarEvent.deleteMany({
    where: { id: { in: matchedIds, notIn: unchangedIds } },
  });
  await services.db.calendarEvent.createMany({ data: events, skipDuplicates: true });
}

export async function storeCalendarImport(services, { items }) {
  const events = items.flatMap((item) => item.event ?? []);
  const tithis = items
    .filter((item) => item.tithi)
    .map(({ bsDate, tithi }) => ({ bsDate, number: tithi }));
  await storeEvents(services, events);
  await replaceTithis(services, { tithis });
}
