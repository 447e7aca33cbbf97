import { useSearchParams } from 'react-router';
import { dateSchema } from '@sarsarti/rules/schemas/common.js';
import { getToday } from './clock.js';

/** Returns `[date, setDate]` for the URL's `?date=`, which defaults to today in Nepal. */
export function useDeskDate() {
  const [searchParams, setSearchParams] = useSearchParams();
  const date = dateSchema.catch(getToday).parse(searchParams.get('date'));
  return [date, (newDate) => setSearchParams({ date: newDate }, { replace: true })];
}
