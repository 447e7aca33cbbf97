// Validates the rows of a spreadsheet and reports each problem by row and column.
import { detectDateOrder, parseDate } from '@sarsarti/rules/dateParsing.js';
import { getParseOptions } from '@sarsarti/rules/schemas/messages.js';
import { createProblem } from './problems.js';
import { decodeText, readTable } from './table.js';

const PARSE_OPTIONS = getParseOptions('en');

// Excel's plain "CSV" format writes a question mark for each Devanagari character.
const LOST_CHARACTERS = /\ufffd|\?{3}/;
const LOST_CHARACTERS_MESSAGE =
  'Some characters were lost when the file was saved. Save it as CSV UTF-8, or paste the cells.';

/** Converts the date cells of `values` to YYYY-MM-DD, then parses the row with `rowSchema`. */
function parseRow(values, { rowSchema, dateOptionsByColumn = {} }) {
  const input = { ...values };
  const messages = new Map();
  for (const [name, text] of Object.entries(values)) {
    if (LOST_CHARACTERS.test(text)) {
      messages.set(name, LOST_CHARACTERS_MESSAGE);
    } else if (text && dateOptionsByColumn[name]) {
      const { date, problem } = parseDate(text, dateOptionsByColumn[name]);
      if (problem) messages.set(name, problem);
      else input[name] = date;
    }
  }
  const { data, error } = rowSchema.safeParse(input, PARSE_OPTIONS);
  for (const { path, message } of error?.issues ?? []) {
    if (!messages.has(path[0])) messages.set(path[0], message);
  }
  return { data, messages };
}

function getDateOptionsByColumn(rows, { columns, corrections }) {
  const dateColumns = columns.filter((column) => column.isDate);
  return Object.fromEntries(
    dateColumns.map(({ name }) => {
      const dateOrder = detectDateOrder(rows.map(({ values }) => values[name] ?? ''));
      return [name, { corrections, dateOrder }];
    }),
  );
}

/**
 * Returns `{ items, problems }` for a CSV file or pasted cells. Each item is the output of
 * `rowSchema` plus its `row` number.
 *
 *   columns      [{ name, aliases?, pattern?, isRequired?, isDate? }]; a header matches a name or
 *                an alias whatever its case, spaces and punctuation, or else a `pattern`; other
 *                columns are ignored
 *   rowSchema    parses `{ [column.name]: text }`; a blank cell is '', an absent column is
 *                undefined, and an `isDate` cell in BS or AD arrives as a Gregorian YYYY-MM-DD
 *   corrections  the BS month lengths that editors confirmed
 */
export function parseSpreadsheet(buffer, { columns, rowSchema, corrections }) {
  const { headers, rows, problems } = readTable(decodeText(buffer), columns);
  const dateOptionsByColumn = getDateOptionsByColumn(rows, { columns, corrections });
  const items = [];
  for (const { row, values } of rows) {
    const { data, messages } = parseRow(values, { rowSchema, dateOptionsByColumn });
    if (messages.size === 0) items.push({ row, ...data });
    for (const [name, message] of messages) {
      problems.push(createProblem({ row, column: headers[name] ?? name, message }));
    }
  }
  return { items, problems };
}
