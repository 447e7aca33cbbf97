// A parser is `(buffer, options) => result`. It uses no service, and its options and result are
// cloneable, so that it can run in a worker thread. Each is loaded only when needed.
const PARSER_LOADERS = {
  feed: async () => (await import('../wire/drafts.js')).parseFeedDrafts,
  rateSheet: async () => (await import('../rates/rateSheet.js')).parseRateSheet,
  rateSource: async () => (await import('../rates/sourceFormats.js')).readSourceFile,
  calendar: async () => (await import('../calendar/spreadsheetRows.js')).parseCalendarRows,
  horoscopes: async () => (await import('../horoscopes/horoscopeSheet.js')).parseHoroscopeSheet,
  cricsheet: async () => (await import('../matches/cricsheetFile.js')).parseCricsheetFile,
};

export async function runParser({ format, file, options }) {
  const parser = await PARSER_LOADERS[format]();
  return parser(file, options);
}
