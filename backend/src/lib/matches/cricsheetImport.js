import { buildMatchReport } from '@sarsarti/rules/cricket/matchReport.js';
import { replayMatch } from '@sarsarti/rules/cricket/matchState.js';
import { runWithMatchLock, saveMatch } from './matchRecords.js';
import { insertEvents } from './scoring.js';

export async function storeImportedMatch(transaction, { id, events, ...fields }) {
  const { teams, startsAt, setup } = fields;
  const data = { id, teams, startsAt, source: 'cricsheet' };
  await transaction.db.match.createMany({ data, skipDuplicates: true });
  await runWithMatchLock(transaction, id, async ({ db }, row) => {
    await db.matchEvent.deleteMany({ where: { matchId: id } });
    await insertEvents(transaction, id, events);
    const report = buildMatchReport(replayMatch({ ...setup, teams }, events));
    await saveMatch(transaction, row, { ...fields, ...report });
  });
}
