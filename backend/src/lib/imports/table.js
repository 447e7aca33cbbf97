// Finds the header and the data rows in a CSV file or in pasted cells.
import { decodeBuffer } from 'encoding-sniffer';
import Papa from 'papaparse';
import { MAX_SPREADSHEET_ROWS } from '@sarsarti/rules/schemas/imports.js';
import { normalizeText } from '@sarsarti/rules/text.js';
import { createProblem } from './problems.js';

const DELIMITERS = [',', '\t', ';', '|'];
const HEADER_SEARCH_ROW_COUNT = 30;

export function decodeText(buffer) {
  return decodeBuffer(buffer, { defaultEncoding: 'utf-8' }).replace(/\r\n?/g, '\n');
}

const toHeaderKey = (text) =>
  normalizeText(text)
    .toLowerCase()
    .replace(/[^\p{L}\p{M}\p{N}]/gu, '');

// Excel users write ="2083-09-23" or '2083-09-23 to keep a cell from being converted.
function cleanCell(cell) {
  return normalizeText(cell.replace(/[\u00a0\u202f]/g, ' ').replace(/[\u200b\ufeff]/g, ''))
    .replace(/^="(.*)"$/, '$1')
    .replace(/^'(?=[\d०-९][^']*$)/, '');
}

/** Returns the column that each of `cells` names, or undefined for a cell that names none. */
function matchColumns(cells, columns) {
  const columnsByKey = new Map(
    columns.flatMap((column) =>
      [column.name, ...(column.aliases ?? [])].map((alias) => [toHeaderKey(alias), column]),
    ),
  );
  return cells.map(
    (cell) =>
      columnsByKey.get(toHeaderKey(cell)) ?? columns.find((column) => column.pattern?.test(cell)),
  );
}

/** Returns the delimiter and row index that name the most columns, or null if none names any. */
function findHeader(text, columns) {
  let bestHeader = null;
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse(text, { delimiter, preview: HEADER_SEARCH_ROW_COUNT });
    for (const [index, cells] of data.entries()) {
      const matchedColumns = matchColumns(cells, columns);
      const matchCount = new Set(matchedColumns.filter(Boolean)).size;
      if (matchCount > (bestHeader?.matchCount ?? 0)) {
        bestHeader = { delimiter, index, labels: cells.map(cleanCell), matchedColumns, matchCount };
      }
    }
  }
  return bestHeader;
}

function findHeaderProblems({ index, labels, matchedColumns }, columns) {
  return columns.flatMap((column) => {
    const matchingLabels = labels.filter((_, cellIndex) => matchedColumns[cellIndex] === column);
    const location = { row: index + 1, column: matchingLabels[1] ?? column.name };
    if (matchingLabels.length > 1) {
      const message = `This column means the same as "${matchingLabels[0]}". Keep one of them.`;
      return createProblem({ ...location, message });
    }
    const isMissing = column.isRequired && matchingLabels.length === 0;
    return isMissing ? createProblem({ ...location, message: 'This column is missing.' }) : [];
  });
}

function readDataRows(data, header) {
  const isRepeatedHeader = (cells) => header.labels.every((label, index) => label === cells[index]);
  return data
    .map((cells, index) => ({ row: index + 1, cells: cells.map(cleanCell) }))
    .slice(header.index + 1)
    .filter(({ cells }) => cells.some(Boolean) && !isRepeatedHeader(cells));
}

function findRowProblems(rows, { labels, delimiter }) {
  if (rows.length === 0) return [createProblem({ message: 'There are no rows under the header.' })];
  if (rows.length > MAX_SPREADSHEET_ROWS) {
    return [createProblem({ message: `Import at most ${MAX_SPREADSHEET_ROWS} rows at a time.` })];
  }
  const columnCount = labels.findLastIndex(Boolean) + 1;
  const message = `This row has more cells than the header. Name every column, and put quotes around a value that contains ${JSON.stringify(delimiter)}.`;
  return rows
    .filter(({ cells }) => cells.slice(columnCount).some(Boolean))
    .map(({ row }) => createProblem({ row, message }));
}

const rejectTable = (problems) => ({ headers: {}, rows: [], problems });

/**
 * Returns `{ headers, rows, problems }`. `headers` maps the name of each column found to its header
 * in the file, and each row is `{ row, values }`, with the text of its cells by column name.
 */
export function readTable(text, columns) {
  const header = findHeader(text, columns);
  if (!header) {
    const message =
      'No header row was found. Start with the column names of the template, and save an Excel workbook as CSV UTF-8.';
    return rejectTable([createProblem({ message })]);
  }
  const { data, errors } = Papa.parse(text, { delimiter: header.delimiter });
  if (errors.length > 0) {
    const message = 'A quotation mark in this row is not closed, or has text after it.';
    return rejectTable([createProblem({ row: errors[0].row + 1, message })]);
  }
  const rows = readDataRows(data, header);
  const problems = [...findHeaderProblems(header, columns), ...findRowProblems(rows, header)];
  if (problems.length > 0) return rejectTable(problems);

  const cellIndexes = header.matchedColumns.flatMap((column, index) =>
    column ? [[column.name, index]] : [],
  );
  const nameCells = (cells) =>
    Object.fromEntries(cellIndexes.map(([name, index]) => [name, cells[index] ?? '']));
  return {
    headers: nameCells(header.labels),
    rows: rows.map(({ row, cells }) => ({ row, values: nameCells(cells) })),
    problems,
  };
}
