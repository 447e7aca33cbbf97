import { getToday } from '../currentDate.js';
import { parseFile } from '../imports/fileParsing.js';

/** A file without a date column is for `query.date`, or else for today. */
export function parseHoroscopeImport({ clock }, { file, query, corrections }) {
  const defaultDate = query.date ?? getToday(clock);
  return parseFile('horoscopes', file, { defaultDate, corrections });
}
