// Reads the JSON of a rate source. Every failure is a SourceError. A format has:
//
//   kind                    the kind of rate that it carries
//   isMatch(body)           whether parsed JSON looks like this format
//   pageSchema              the zod schema of one response
//   buildQuery({ today, pageNumber }), hasNextPage(page)   for polling
//   readPages(pages)        returns [{ code, effectiveAt, ...prices }]
import { toNepalDate } from '@sarsarti/rules/nepalTime.js';
import { findRateItem } from '@sarsarti/rules/rates/catalog.js';
import { haveSamePrices, NO_PRICES } from '@sarsarti/rules/rates/prices.js';
import { decodeText } from '../imports/table.js';
import { SourceError } from '../sources/sourceError.js';
import { centralBankFormat } from './formats/centralBank.js';
import { goldDealersFormat } from './formats/goldDealers.js';
import { oilCorporationFormat } from './formats/oilCorporation.js';
import { getRateKey } from './planning.js';

const FORMATS = [centralBankFormat, goldDealersFormat, oilCorporationFormat];
const MAX_READING_COUNT = 10_000;

export const getFormatOfKind = (kind) => FORMATS.find((format) => format.kind === kind);

function parseJson(buffer) {
  try {
    return JSON.parse(decodeText(buffer));
  } catch (error) {
    throw new SourceError('The content is not valid JSON.', { cause: error });
  }
}

export function detectFormat(buffer) {
  const body = parseJson(buffer);
  const format = FORMATS.find((candidate) => candidate.isMatch(body));
  if (format) return format;
  throw new SourceError(
    "This is not in the format of Nepal Rastra Bank, the gold dealers' federation or Nepal Oil Corporation.",
  );
}

export function parsePage(format, buffer) {
  const { data, error } = format.pageSchema.safeParse(parseJson(buffer));
  if (!error) return data;
  const path = error.issues[0].path.join('.') || 'the top level';
  throw new SourceError(`The format has changed: ${path} is missing or not valid.`);
}

function rejectConflictingReadings(readings) {
  const readingsByKey = new Map(readings.map((reading) => [getRateKey(reading), reading]));
  const conflict = readings.find(
    (reading) => !haveSamePrices(reading, readingsByKey.get(getRateKey(reading))),
  );
  if (!conflict) return;
  const { label } = findRateItem(conflict.code);
  throw new SourceError(`${label} has two prices for ${conflict.date}.`);
}

/** Returns the readings of parsed `pages`, none of which may be dated after `lastAllowedDate`. */
export function extractReadings(format, pages, lastAllowedDate) {
  const readings = format.readPages(pages).map((reading) => ({
    kind: format.kind,
    date: toNepalDate(reading.effectiveAt),
    ...NO_PRICES,
    ...reading,
  }));
  if (readings.length > MAX_READING_COUNT) {
    throw new SourceError(`There are more than ${MAX_READING_COUNT} prices.`);
  }
  const futureReading = readings.find((reading) => reading.date > lastAllowedDate);
  if (futureReading) throw new SourceError(`The date ${futureReading.date} is in the future.`);
  rejectConflictingReadings(readings);
  return readings;
}

export function readSourceFile(buffer, lastAllowedDate) {
  const format = detectFormat(buffer);
  const readings = extractReadings(format, [parsePage(format, buffer)], lastAllowedDate);
  if (readings.length === 0) throw new SourceError('The file has no prices.');
  return readings;
}
