// Fixtures, and quick entry of the score for a match that nobody scores ball by ball.
import { isDeepStrictEqual } from 'node:util';
import { formatSituation } from '@sarsarti/rules/cricket/statusText.js';
import { publishLiveMessage } from '../liveMessages.js';
import { deleteMatchAnnouncements } from '../notifications/announcements.js';
import { runExclusively } from '../transaction.js';
import { recordMatchAudit, runWithMatchLock, saveMatch, serializeMatch } from './matchRecords.js';

/** Repeating a request returns the match that it created, as long as that is unchanged. */
export function createMatch(services, { actor, fields }) {
  return runExclusively(services, 'match-creation', async (transaction) => {
    const existingRow = await transaction.db.match.findFirst({
      where: { ...fields, teams: { equals: fields.teams }, status: 'upcoming', version: 1 },
    });
    if (existingRow) return serializeMatch(existingRow);

    const match = serializeMatch(await transaction.db.match.create({ data: fields }));
    await publishLiveMessage(transaction, 'matches', match);
    await recordMatchAudit(transaction, { actor, verb: 'create', match });
    return match;
  });
}

/** Clears the derived fields that `changes` contradicts. The scorer's next event restores them. */
function reconcileDerivedFields(row, changes) {
  const isChanged = (name) =>
    changes[name] !== undefined && !isDeepStrictEqual(changes[name], row[name]);

  if (isChanged('scores') || isChanged('status')) {
    const statusText = changes.statusText ?? (row.situation ? '' : row.statusText);
    const innings = isChanged('scores') ? [] : row.innings;
    return { statusText, situation: null, liveSummary: null, innings };
  }
  if (isChanged('statusText')) return { situation: null };
  if (isChanged('teams') && row.situation) {
    return { statusText: formatSituation(row.situation, changes.teams, 'en') };
  }
  return {};
}

export function updateMatch(services, { actor, id, changes }) {
  return runWithMatchLock(services, id, async (transaction, row) => {
    const match = await saveMatch(transaction, row, {
      ...changes,
      ...reconcileDerivedFields(row, changes),
    });
    await recordMatchAudit(transaction, { actor, verb: 'update', match });
    return match;
  });
}

export function deleteMatch(services, { actor, id }) {
  return runWithMatchLock(services, id, async (transaction, row) => {
    const match = { ...serializeMatch(row), version: row.version + 1, isDeleted: true };
    await transaction.db.match.delete({ where: { id } });
    await deleteMatchAnnouncements(transaction, id);
    await publishLiveMessage(transaction, 'matches', match);
    await recordMatchAudit(transaction, { actor, verb: 'delete', match });
  });
}
