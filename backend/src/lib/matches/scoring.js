// Ball-by-ball scoring. Each change replays the match, so an impossible one stores nothing.
import { isDeepStrictEqual } from 'node:util';
import { buildMatchReport } from '@sarsarti/rules/cricket/matchReport.js';
import { replayMatch } from '@sarsarti/rules/cricket/matchState.js';
import { replayOperation } from '@sarsarti/rules/cricket/operations.js';
import { renamePlayers } from '@sarsarti/rules/cricket/renaming.js';
import { ScoringError } from '@sarsarti/rules/cricket/scoringError.js';
import { MAX_MATCH_EVENTS } from '@sarsarti/rules/schemas/matchEvent.js';
import { splitIntoBatches } from '../batches.js';
import { ApiError, ConflictError, NotFoundError } from '../errors.js';
import { recordMatchAudit, runWithMatchLock, saveMatch, serializeMatch } from './matchRecords.js';

const AUDIT_VERBS = { add: 'score', replace: 'correct', remove: 'undo' };

async function loadEvents({ db }, matchId) {
  const rows = await db.matchEvent.findMany({
    where: { matchId, isRemoved: false },
    select: { data: true },
    orderBy: { sequence: 'asc' },
  });
  return rows.map((row) => row.data);
}

const buildEventKey = (matchId, id) => ({ matchId_id: { matchId, id } });

function findEventRow({ db }, matchId, eventId) {
  return db.matchEvent.findUnique({ where: buildEventKey(matchId, eventId) });
}

export async function insertEvents({ db }, matchId, events) {
  const rows = events.map((data) => ({ matchId, id: data.id, data }));
  for (const data of splitIntoBatches(rows)) await db.matchEvent.createMany({ data });
}

/** Returns the report of the state that `replay()` gives, or throws a 422 that names `field`. */
function buildValidReport(field, replay) {
  try {
    return buildMatchReport(replay());
  } catch (error) {
    if (!(error instanceof ScoringError)) throw error;
    throw new ApiError(422, 'impossible_event', error.message, { [field]: error.message });
  }
}

async function commitOperation(transaction, { actor, row, events, operation }) {
  const { action, event } = operation;
  const report = buildValidReport('event', () =>
    replayOperation({ ...row.setup, teams: row.teams }, events, operation),
  );
  if (action === 'add') {
    await insertEvents(transaction, row.id, [event]);
  } else {
    const data = action === 'remove' ? { isRemoved: true } : { data: event };
    await transaction.db.matchEvent.update({ where: buildEventKey(row.id, event.id), data });
  }
  // An entry for every ball would bury the rest of the audit log.
  const isRoutineBall = action === 'add' && event.type === 'ball' && report.status === row.status;
  if (!isRoutineBall) {
    await recordMatchAudit(transaction, { actor, verb: AUDIT_VERBS[action], match: row });
  }
  return saveMatch(transaction, row, report);
}

/** The lock keeps the events consistent with the version. */
export function getScorebook(services, { id }) {
  return runWithMatchLock(services, id, async (transaction, row) => ({
    ...serializeMatch(row),
    setup: row.setup,
    events: await loadEvents(transaction, id),
  }));
}

/** Returns the match's events, after rewriting those that name a player whom `squads` respells. */
async function applyRenames(transaction, row, squads) {
  const events = await loadEvents(transaction, row.id);
  if (!row.setup) return events;
  const renamedEvents = renamePlayers({ ...row.setup, teams: row.teams }, events, squads);
  const isChanged = (event, index) => !isDeepStrictEqual(event, events[index]);
  for (const data of renamedEvents.filter(isChanged)) {
    const where = buildEventKey(row.id, data.id);
    await transaction.db.matchEvent.update({ where, data: { data } });
  }
  return renamedEvents;
}

export function saveSetup(services, { actor, id, setup }) {
  return runWithMatchLock(services, id, async (transaction, row) => {
    const events = await applyRenames(transaction, row, setup.squads);
    const report = buildValidReport('setup', () =>
      replayMatch({ ...setup, teams: row.teams }, events),
    );
    // A score from quick entry stays until the first ball is scored.
    const hasTypedScore = events.length === 0 && row.status !== 'upcoming';
    await recordMatchAudit(transaction, { actor, verb: 'prepare', match: row });
    return saveMatch(transaction, row, hasTypedScore ? { setup } : { setup, ...report });
  });
}

/** Appends `event`, once. `index`, if given, must equal the number of events before it. */
export function addEvent(services, { actor, id, event, index = null }) {
  return runWithMatchLock(services, id, async (transaction, row) => {
    if (!row.setup) throw new ConflictError('setup_required', 'Enter the squads and toss first.');
    if (await findEventRow(transaction, id, event.id)) return serializeMatch(row);

    const events = await loadEvents(transaction, id);
    if (index !== null && index !== events.length) {
      throw new ConflictError('out_of_sequence', 'Someone else has scored this match meanwhile.');
    }
    if (events.length >= MAX_MATCH_EVENTS) {
      throw new ConflictError('too_many_events', `A match holds ${MAX_MATCH_EVENTS} entries.`);
    }
    return commitOperation(transaction, {
      actor,
      row,
      events,
      operation: { action: 'add', event },
    });
  });
}

function changeEvent(services, { actor, id, operation }) {
  return runWithMatchLock(services, id, async (transaction, row) => {
    const eventRow = await findEventRow(transaction, id, operation.event.id);
    if (eventRow?.isRemoved && operation.action === 'remove') return serializeMatch(row);
    if (!eventRow || eventRow.isRemoved) throw new NotFoundError('Entry');

    const events = await loadEvents(transaction, id);
    return commitOperation(transaction, { actor, row, events, operation });
  });
}

export function replaceEvent(services, { actor, id, event }) {
  return changeEvent(services, { actor, id, operation: { action: 'replace', event } });
}

export function removeEvent(services, { actor, id, eventId }) {
  const operation = { action: 'remove', event: { id: eventId } };
  return changeEvent(services, { actor, id, operation });
}
