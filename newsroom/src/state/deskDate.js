import { convertAdToBs } from '@sarsarti/rules/bikramSambat.js';
import { dateSchema } from '@sarsarti/rules/schemas/common.js';
import { formatDay } from '../utils/timestampLabels.js';
import { useUrlParams } from '../utils/useUrlParams.js';
import { useBsCorrections } from './calendar.js';
import { getToday } from './clock.js';

/** Returns `[date, setDate]` for the URL's `?date=`, which defaults to today in Nepal. */
export function useDeskDate() {
  const [params, updateParams] = useUrlParams();
  return [dateSchema.catch(getToday).parse(params.date), (date) => updateParams({ date })];
}

/** Returns `date` spelled out in both calendars. */
export const useDayLabel = (date) => formatDay(date, convertAdToBs(date, useBsCorrections()));
