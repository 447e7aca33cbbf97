// Readings of a source that wait for an editor to accept or dismiss them.
import { findRateItem } from '@sarsarti/rules/rates/catalog.js';
import { pickPrices } from '@sarsarti/rules/rates/prices.js';
import { recordAudit } from '../audit.js';
import { ConflictError, NotFoundError } from '../errors.js';
import { planAcceptedReading } from './planning.js';
import { fromPriceRow, runWithRateLock } from './rateRecords.js';
import { applyPlan } from './readings.js';

const canAccept = (heldReading) => heldReading.anomaly !== 'no_price';

function serializeHeldReading(heldReading) {
  return {
    id: heldReading.id,
    code: heldReading.code,
    label: findRateItem(heldReading.code).label,
    date: heldReading.date,
    ...pickPrices(heldReading),
    message: heldReading.message,
    canAccept: canAccept(heldReading),
  };
}

export function countHeldReadings({ db }, { kind }) {
  return db.heldReading.count({ where: { kind, settledAt: null } });
}

export async function listHeldReadings({ db }, { kind }) {
  const rows = await db.heldReading.findMany({
    where: { kind, settledAt: null },
    orderBy: [{ date: 'desc' }, { code: 'asc' }],
  });
  return rows.map(fromPriceRow).map(serializeHeldReading);
}

export function decideHeldReading(services, { actor, id, decision }) {
  return runWithRateLock(services, async (transaction) => {
    const [row] = await transaction.db.heldReading.updateManyAndReturn({
      where: { id, settledAt: null },
      data: { settledAt: services.clock.now() },
    });
    if (!row) throw new NotFoundError('Held reading');

    const heldReading = fromPriceRow(row);
    if (decision === 'accept') {
      if (!canAccept(heldReading)) {
        throw new ConflictError('no_price', 'A reading without a price can only be dismissed.');
      }
      await applyPlan(transaction, [planAcceptedReading(heldReading)]);
    }
    const label = `${findRateItem(heldReading.code).label}, ${heldReading.date}`;
    await recordAudit(transaction, { actor, action: `rates.${decision}`, targetId: id, label });
  });
}
