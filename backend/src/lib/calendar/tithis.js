import { recordAudit } from '../audit.js';
import { runInTransaction } from '../transaction.js';
import { assertBsDateExists } from './corrections.js';

/** Stores `tithis`, a list of `{ bsDate, number }`, inside a transaction. A null number clears. */
export async function replaceTithis({ db }, { tithis }) {
  await db.tithi.deleteMany({ where: { bsDate: { in: tithis.map((tithi) => tithi.bsDate) } } });
  await db.tithi.createMany({
    data: tithis.filter((tithi) => tithi.number !== null),
    skipDuplicates: true,
  });
}

export function setTithi(services, { actor, bsDate, number }) {
  return runInTransaction(services, async (transaction) => {
    await assertBsDateExists(transaction, { bsDate });
    await replaceTithis(transaction, { tithis: [{ bsDate, number }] });
    await recordAudit(transaction, { actor, action: 'tithi.set', label: bsDate });
  });
}
