// Decides, without storing anything, what becomes of new prices.
//
// A reading is `{ kind, code, date, buy, sell, price }`, plus `effectiveAt` if a source gave it.
// A step is `{ reading, outcome, rate?, anomaly?, message? }`, where `rate` is the row to save.
import { setImmediate } from 'node:timers/promises';
import { fromNepalTime, toNepalDate } from '@sarsarti/rules/nepalTime.js';
import { KIND_RULES } from '@sarsarti/rules/rates/catalog.js';
import {
  findAnomaly,
  findEntryAnomaly,
  getHeadlinePrice,
  haveSamePrices,
  pickPrices,
} from '@sarsarti/rules/rates/prices.js';

const READINGS_PER_YIELD = 500;

const getLaterInstant = (first, second) => (second > first ? second : first);

function buildRate(reading, columns) {
  const { kind, code, date } = reading;
  return { kind, code, date, ...pickPrices(reading), ...columns };
}

/** Takes `readings` oldest first, so that each is compared with the ones published before it. */
async function planReadings(storedRates, readings, decide) {
  const timelines = new Map(readings.map(({ code }) => [code, []]));
  for (const rate of storedRates) timelines.get(rate.code)?.push(rate);

  const sortedReadings = readings.toSorted((first, second) =>
    first.date.localeCompare(second.date),
  );
  const steps = [];
  for (const reading of sortedReadings) {
    const timeline = timelines.get(reading.code);
    const index = timeline.findLastIndex((rate) => rate.date <= reading.date);
    const rateInForce = timeline[index];
    const step = decide(reading, {
      rateInForce,
      sameDayRate: rateInForce?.date === reading.date ? rateInForce : null,
      hasNewerRate: index < timeline.length - 1,
    });
    if (step.rate && step.rate.date === rateInForce?.date) timeline[index] = step.rate;
    else if (step.rate) timeline.splice(index + 1, 0, step.rate);
    steps.push({ reading, ...step });
    // Lets the event loop serve other requests during a large import.
    if (steps.length % READINGS_PER_YIELD === 0) await setImmediate();
  }
  return steps;
}

export const getRateKey = ({ code, date }) => `${code} ${date}`;
export const getFingerprint = ({ code, date, buy, sell, price }) =>
  [code, date, buy, sell, price].join('|');

/** Publishes a source's reading under the source's own time, so that an old one looks old. */
export function planAcceptedReading(reading, sameDayRate) {
  const { effectiveAt } = reading;
  const checkedAt = getLaterInstant(effectiveAt, sameDayRate?.checkedAt);
  const rate = buildRate(reading, { origin: 'source', effectiveAt, checkedAt });
  return { reading, outcome: 'published', rate };
}

function findSkipReason(reading, sameDayRate) {
  if (sameDayRate?.origin === 'editor') return 'An editor has set this price.';
  const isOutdated =
    sameDayRate?.origin === 'source' && sameDayRate.effectiveAt > reading.effectiveAt;
  return isOutdated ? 'A later price is published for this day.' : null;
}

function decideSourceReading(reading, { rateInForce, sameDayRate, hasNewerRate, isSettled }) {
  const isCarriedOver = sameDayRate?.origin === 'carried_over';
  if (sameDayRate && !isCarriedOver && haveSamePrices(reading, sameDayRate)) {
    return { outcome: 'unchanged' };
  }
  const skipReason = findSkipReason(reading, sameDayRate);
  if (skipReason) return { outcome: 'skipped', message: skipReason };

  const anomaly = findAnomaly(reading, rateInForce);
  if (anomaly) {
    const outcome = hasNewerRate || isSettled ? 'skipped' : 'held';
    return { outcome, anomaly, message: anomaly.message };
  }
  return planAcceptedReading(reading, sameDayRate);
}

/** `settledFingerprints` is the set of readings that were held once and are not held again. */
export function planSourceReadings(storedRates, readings, settledFingerprints = new Set()) {
  return planReadings(storedRates, readings, (reading, context) =>
    decideSourceReading(reading, {
      ...context,
      isSettled: settledFingerprints.has(getFingerprint(reading)),
    }),
  );
}

function decideEditorReading(reading, { rateInForce, sameDayRate, now }) {
  if (getHeadlinePrice(reading) === null && !sameDayRate) return { outcome: 'unchanged' };

  // A price entered for another day is only as fresh as that day.
  const checkedAt = reading.date === toNepalDate(now) ? now : fromNepalTime(reading.date);
  const times = { effectiveAt: checkedAt, checkedAt };
  if (!rateInForce || !haveSamePrices(reading, rateInForce)) {
    const anomaly = findEntryAnomaly(reading, rateInForce);
    const rate = buildRate(reading, { origin: 'editor', ...times });
    return { outcome: 'published', rate, anomaly, message: anomaly?.message };
  }
  if (KIND_RULES[reading.kind].isDaily && !sameDayRate) {
    return { outcome: 'published', rate: buildRate(reading, { origin: 'carried_over', ...times }) };
  }
  const rate = { ...rateInForce, checkedAt: getLaterInstant(checkedAt, rateInForce.checkedAt) };
  return { outcome: 'unchanged', rate };
}

export function planEditorReadings(storedRates, readings, now) {
  return planReadings(storedRates, readings, (reading, context) =>
    decideEditorReading(reading, { ...context, now }),
  );
}
