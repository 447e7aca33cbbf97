// What an editor sees and does at the rates desk.
import { toNepalDate } from '@sarsarti/rules/nepalTime.js';
import { findRateItem, RATE_ITEMS, RATE_KINDS } from '@sarsarti/rules/rates/catalog.js';
import { pickPrices } from '@sarsarti/rules/rates/prices.js';
import { recordAudit } from '../audit.js';
import { getToday } from '../currentDate.js';
import { ConflictError, ValidationError } from '../errors.js';
import { getRateList, listRatesInForce } from './currentRates.js';
import { countHeldReadings, listHeldReadings } from './heldReadings.js';
import { findLatestRates, runWithRateLock } from './rateRecords.js';
import {
  applyPlan,
  getLastAllowedDate,
  loadEditorPlan,
  TOO_FAR_AHEAD_MESSAGE,
} from './readings.js';

const REQUIRED_CODES = RATE_ITEMS.filter((item) => !item.isOptional).map((item) => item.code);

function resolveDate(services, date) {
  if (!date) return getToday(services.clock);
  if (date > getLastAllowedDate(services))
    throw new ValidationError({ date: TOO_FAR_AHEAD_MESSAGE });
  return date;
}

/**
 * Returns `{ kind, isConfirmed, heldCount }` for each kind. A kind is confirmed once a source or
 * an editor has vouched for its prices on `date`.
 */
export async function getRateStatuses(services, { date }) {
  const rates = await findLatestRates(services, { codes: REQUIRED_CODES, date });
  const confirmedRates = rates.filter((rate) => toNepalDate(rate.checkedAt) >= date);
  return Promise.all(
    RATE_KINDS.map(async (kind) => ({
      kind,
      isConfirmed: confirmedRates.some((rate) => rate.kind === kind),
      heldCount: await countHeldReadings(services, { kind }),
    })),
  );
}

export async function getRateDesk(services, { kind, date: requestedDate }) {
  const date = resolveDate(services, requestedDate);
  const [rateList, statuses, heldReadings] = await Promise.all([
    getRateList(services, { kind, date }),
    getRateStatuses(services, { date }),
    listHeldReadings(services, { kind }),
  ]);
  return { ...rateList, date, statuses, heldReadings };
}

function rejectAnomalies(steps, readings) {
  const fieldEntries = steps
    .filter((step) => step.anomaly)
    .map(({ reading, anomaly }) => [
      `rates.${readings.indexOf(reading)}.${anomaly.field}`,
      `${findRateItem(reading.code).label}: ${anomaly.message}`,
    ]);
  if (fieldEntries.length === 0) return;
  const message = 'Some prices are unusual. Send allowAnomalies to publish them.';
  throw new ConflictError('anomalous_rates', message, Object.fromEntries(fieldEntries));
}

async function storeEntries(transaction, { actor, action, date, entries, allowAnomalies }) {
  const readings = entries.map(({ code, ...prices }) => ({
    kind: findRateItem(code).kind,
    code,
    date,
    ...pickPrices(prices),
  }));
  const steps = await loadEditorPlan(transaction, readings);
  if (!allowAnomalies) rejectAnomalies(steps, readings);
  await applyPlan(transaction, steps);
  const kinds = new Set(readings.map((reading) => reading.kind));
  await recordAudit(transaction, { actor, action, label: [...kinds, date].join(', ') });
}

/** Takes the fields of a parsed ratePublicationSchema. */
export function publishRates(services, { actor, date, rates, allowAnomalies }) {
  return runWithRateLock(services, (transaction) =>
    storeEntries(transaction, {
      actor,
      action: 'rates.publish',
      date: resolveDate(services, date),
      entries: rates,
      allowAnomalies,
    }),
  );
}

/** Confirms that the prices in force still hold on `date`. */
export function confirmRates(services, { actor, kind, date: requestedDate }) {
  const date = resolveDate(services, requestedDate);
  return runWithRateLock(services, async (transaction) => {
    const entries = await listRatesInForce(transaction, { kind, date });
    if (entries.length === 0) {
      throw new ConflictError('no_rates', `There are no ${kind} prices to confirm yet.`);
    }
    await storeEntries(transaction, { actor, action: 'rates.confirm', date, entries });
  });
}
