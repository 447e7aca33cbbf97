import { recordAudit } from '../audit.js';
import { runInTransaction } from '../transaction.js';
import { assertBsDateExists } from './corrections.js';

/** Stores `tithis`, a list of `{ bsDate, number }`, inside a transaction. A null number clears. */
export async function replaceTithis({ db }, { tithis }) {
  const bsDates = tithis.map((tithi) => tithi.bsDate);
  await db.$executeRaw`DELETE FROM "Tithi" WHERE "bsDate" = ANY(${bsDates}::text[])`;
  await db.$executeRaw`
    INSERT INTO "Tithi"
    SELECT * FROM jsonb_populate_recordset(NULL::"Tithi", ${JSON.stringify(tithis)}::jsonb)
    WHERE number IS NOT NULL
    ON CONFLICT DO NOTHING`;
}

export function setTithi(services, { actor, bsDate, number }) {
  return runInTransaction(services, async (transaction) => {
    await assertBsDateExists(transaction, { bsDate });
    await replaceTithis(transaction, { tithis: [{ bsDate, number }] });
    await recordAudit(transaction, { actor, action: 'tithi.set', label: bsDate });
  });
}
