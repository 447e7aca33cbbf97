import { toNepalDate } from '@sarsarti/rules/nepalTime.js';
import { storeLiveReadings } from '../../backend/src/lib/rates/sources.js';
import {
  buildForexReadings,
  buildFuelReadings,
  buildMetalReadings,
  listRecentDates,
} from './ratePrices.js';

const HISTORY_DAY_COUNT = 35;
const FUEL_REVIEW_COUNT = 14;

/** Stores the prices as a source's, so an editor's corrections stay. */
export async function seedRates(services) {
  const now = services.clock.now();
  const today = toNepalDate(now);
  const dates = listRecentDates(today, HISTORY_DAY_COUNT);
  await storeLiveReadings(services, [
    ...dates.flatMap(buildForexReadings),
    ...dates.flatMap((date) => buildMetalReadings(date, now)),
    ...buildFuelReadings(today, FUEL_REVIEW_COUNT),
  ]);
}
