// Plans readings against the stored rates, and stores the planned steps.
import { addDays } from '@sarsarti/rules/nepalTime.js';
import { pickPrices } from '@sarsarti/rules/rates/prices.js';
import { getToday } from '../currentDate.js';
import { toDateColumn } from '../dateColumns.js';
import { getFingerprint, getRateKey, planEditorReadings, planSourceReadings } from './planning.js';
import {
  deleteOutdatedCarryOvers,
  findLatestRates,
  findRatesSince,
  saveRates,
} from './rateRecords.js';

export const TOO_FAR_AHEAD_MESSAGE = 'A rate can be dated tomorrow at the latest.';

/** The bank and the oil corporation announce a price on the evening before it takes effect. */
export const getLastAllowedDate = ({ clock }) => addDays(getToday(clock), 1);

/** Of the rates after the last reading, a plan only needs to know that one exists. */
async function findAffectedRates(services, readings) {
  if (readings.length === 0) return [];
  const codes = readings.map((reading) => reading.code);
  const dates = readings.map((reading) => reading.date).sort();
  const lastDate = dates.at(-1);
  const rates = await findRatesSince(services, { codes, date: dates[0], lastDate });
  const newestRates = await findLatestRates(services, { codes, date: 'infinity' });
  return [...rates, ...newestRates.filter((rate) => rate.date > lastDate)];
}

export async function loadSourcePlan(services, readings) {
  const settledReadings = await services.db.heldReading.findMany({
    where: { fingerprint: { in: readings.map(getFingerprint) }, settledAt: { not: null } },
  });
  const settledFingerprints = new Set(settledReadings.map((held) => held.fingerprint));
  const storedRates = await findAffectedRates(services, readings);
  return planSourceReadings(storedRates, readings, settledFingerprints);
}

export async function loadEditorPlan(services, readings) {
  const storedRates = await findAffectedRates(services, readings);
  return planEditorReadings(storedRates, readings, services.clock.now());
}

function toHeldReadingRow({ reading, anomaly }) {
  return {
    fingerprint: getFingerprint(reading),
    kind: reading.kind,
    code: reading.code,
    date: toDateColumn(reading.date),
    ...pickPrices(reading),
    effectiveAt: reading.effectiveAt,
    anomaly: anomaly.type,
    message: anomaly.message,
  };
}

/** A valid price settles whatever was held for its own day or an earlier one. */
async function settleHeldReadings({ db, clock }, validReadings) {
  const lastDateByCode = new Map(validReadings.map(({ code, date }) => [code, date]));
  const superseded = [...lastDateByCode].map(([code, date]) => ({
    code,
    date: { lte: toDateColumn(date) },
  }));
  if (superseded.length === 0) return;
  await db.heldReading.updateMany({
    where: { settledAt: null, OR: superseded },
    data: { settledAt: clock.now() },
  });
}

/** Stores `steps`, which are oldest first. Call it under the lock that they were planned in. */
export async function applyPlan(services, steps) {
  const rates = steps.map((step) => step.rate).filter(Boolean);
  const lastRateByKey = new Map(rates.map((rate) => [getRateKey(rate), rate]));
  await saveRates(services, [...lastRateByKey.values()]);
  const codes = rates.map((rate) => rate.code);
  await deleteOutdatedCarryOvers(services, { codes, date: getToday(services.clock) });

  const heldRows = steps.filter((step) => step.outcome === 'held').map(toHeldReadingRow);
  await services.db.heldReading.createMany({ data: heldRows, skipDuplicates: true });

  const validSteps = steps.filter((step) => ['published', 'unchanged'].includes(step.outcome));
  await settleHeldReadings(
    services,
    validSteps.map((step) => step.reading),
  );
}
