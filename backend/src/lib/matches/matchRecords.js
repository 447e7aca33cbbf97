// Locks, writes and serializes Match rows.
import { Prisma } from '@prisma/client';
import { NotFoundError } from '../errors.js';
import { publishLiveMessage } from '../liveMessages.js';
import { announceMatchStatus, updateMatchAnnouncement } from '../notifications/announcements.js';
import { runInTransaction } from '../transaction.js';
import { recordAudit } from '../audit.js';

const NULLABLE_JSON_COLUMNS = ['situation', 'liveSummary'];

export function serializeMatch(row) {
  return {
    id: row.id,
    teams: row.teams,
    scores: row.scores,
    status: row.status,
    statusText: row.statusText,
    startsAt: row.startsAt.toISOString(),
    version: row.version,
    title: row.title,
    venue: row.venue,
    source: row.source,
    situation: row.situation,
    liveSummary: row.liveSummary,
  };
}

/** Runs `operation(transaction, row)` with the row locked, so changes to a match take turns. */
export function runWithMatchLock(services, id, operation) {
  return runInTransaction(services, async (transaction) => {
    const [row] = await transaction.db.$queryRaw`SELECT * FROM "Match" WHERE id = ${id} FOR UPDATE`;
    if (!row) throw new NotFoundError('Match');
    return operation(transaction, row);
  });
}

/**
 * Applies `changes` to a locked row, raises its version and tells subscribers. A match is always
 * created as upcoming, so every change of status passes through here.
 */
export async function saveMatch(transaction, previousRow, changes) {
  const data = { ...changes, version: previousRow.version + 1 };
  for (const column of NULLABLE_JSON_COLUMNS) {
    if (data[column] === null) data[column] = Prisma.DbNull;
  }
  const row = await transaction.db.match.update({ where: { id: previousRow.id }, data });
  const match = serializeMatch(row);
  await publishLiveMessage(transaction, 'matches', match);
  // An imported match was played long ago, so its result is not news.
  if (row.status !== previousRow.status && row.source === 'newsroom') {
    await announceMatchStatus(transaction, match);
  }
  if (row.status === 'finished') await updateMatchAnnouncement(transaction, match);
  return match;
}

export function recordMatchAudit(transaction, { actor, verb, match }) {
  const label = match.teams.join(' v ');
  return recordAudit(transaction, { actor, action: `match.${verb}`, targetId: match.id, label });
}
