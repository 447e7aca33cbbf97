// The in-memory API's clock stands still. The app follows it through the Date header.
import { toNepalDate } from '@sarsarti/rules/nepalTime.js';

export const NOW = '2027-01-08T06:00:00.000Z';
export const TODAY = toNepalDate(NOW);

export const subtractFromNow = (durationMs) => new Date(Date.parse(NOW) - durationMs).toISOString();
