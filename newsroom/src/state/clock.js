import { toNepalDate } from '@sarsarti/rules/nepalTime.js';
import { getServerTimeMs } from '../services/httpClient.js';

/** The server's current time, which may differ from this computer's. */
export const getNowMs = getServerTimeMs;
export const getToday = () => toNepalDate(getNowMs());
