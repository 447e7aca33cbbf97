// Polls a rate source. Its format is detected on the first poll and remembered by URL.
import { hash } from 'node:crypto';
import { toNepalDate } from '@sarsarti/rules/nepalTime.js';
import { KIND_RULES } from '@sarsarti/rules/rates/catalog.js';
import { haveSamePrices } from '@sarsarti/rules/rates/prices.js';
import { getToday } from '../currentDate.js';
import { SourceError } from '../sources/sourceError.js';
import { findLatestRates, runWithRateLock, saveRates } from './rateRecords.js';
import { applyPlan, getLastAllowedDate, loadSourcePlan } from './readings.js';
import { detectFormat, extractReadings, getFormatOfKind, parsePage } from './sourceFormats.js';

const MAX_PAGE_COUNT = 50;

const hashUrl = (source) => hash('sha256', source.url);

async function fetchPage({ fetcher, clock }, { source, format, pageNumber }) {
  const url = new URL(source.url);
  const query = format.buildQuery({ today: getToday(clock), pageNumber });
  for (const [name, value] of Object.entries(query)) url.searchParams.set(name, value);
  const { body } = await fetcher.fetchUrl(url.href);
  return body;
}

async function identifyFormat(services, source) {
  const urlHash = hashUrl(source);
  const endpoint = await services.db.rateEndpoint.findUnique({ where: { urlHash } });
  if (endpoint) return getFormatOfKind(endpoint.kind);

  // The probe carries the bank's query parameters, without which the bank refuses to answer.
  const probe = { source, format: getFormatOfKind('forex'), pageNumber: 1 };
  const format = detectFormat(await fetchPage(services, probe));
  const data = { urlHash, kind: format.kind };
  await services.db.rateEndpoint.createMany({ data, skipDuplicates: true });
  return format;
}

async function fetchAllPages(services, { source, format }) {
  const pages = [];
  for (let pageNumber = 1; pageNumber <= MAX_PAGE_COUNT; pageNumber += 1) {
    const page = parsePage(format, await fetchPage(services, { source, format, pageNumber }));
    pages.push(page);
    if (!format.hasNextPage(page)) return pages;
  }
  throw new SourceError(`The source has more than ${MAX_PAGE_COUNT} pages.`);
}

/** A live source that still lists the price in force confirms it. An uploaded file does not. */
async function confirmRatesInForce(services, readings) {
  const now = services.clock.now();
  const codes = readings.map((reading) => reading.code);
  const rates = await findLatestRates(services, { codes, date: toNepalDate(now) });
  const isListed = (rate) =>
    readings.some((reading) => reading.code === rate.code && haveSamePrices(reading, rate));
  const confirmedRates = rates.filter((rate) => rate.checkedAt < now && isListed(rate));
  await saveRates(
    services,
    confirmedRates.map((rate) => ({ ...rate, checkedAt: now })),
  );
}

/** Publishes the normal ones of `readings` that a source lists right now, and holds the others. */
export function storeLiveReadings(services, readings) {
  const standingReadings = readings.filter((reading) => !KIND_RULES[reading.kind].isDaily);
  return runWithRateLock(services, async (transaction) => {
    await applyPlan(transaction, await loadSourcePlan(transaction, readings));
    await confirmRatesInForce(transaction, standingReadings);
  });
}

/** Throws a SourceError, and changes nothing, if the source is unreachable or its format changed. */
export async function pollRateSource(services, source) {
  const format = await identifyFormat(services, source);
  const pages = await fetchAllPages(services, { source, format });
  await storeLiveReadings(services, extractReadings(format, pages, getLastAllowedDate(services)));
}

export async function hasFailingSource({ db }, { kind }) {
  const failingSources = await db.source.findMany({
    where: { kind: 'rates', isEnabled: true, failureCount: { gt: 0 } },
  });
  if (failingSources.length === 0) return false;
  const where = { kind, urlHash: { in: failingSources.map(hashUrl) } };
  return (await db.rateEndpoint.count({ where })) > 0;
}
