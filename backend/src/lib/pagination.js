// Keyset pagination on (timestamp, id), newest first. Rows inserted between two requests cannot
// shift a page, so a client sees no repeats and no gaps.
import { ValidationError } from './errors.js';

export const PAGE_SIZE = 20;

const CURSOR_PATTERN = /^(\d{1,13})_([\w-]{1,64})$/;

export function decodeCursor(cursor) {
  const match = CURSOR_PATTERN.exec(cursor);
  if (!match) throw new ValidationError({ cursor: 'Use the nextCursor of the previous page.' });
  return { timestamp: new Date(Number(match[1])), id: match[2] };
}

/** Builds a page from up to PAGE_SIZE + 1 rows; the extra row shows that another page exists. */
export function buildPage(rows, timestampField, serializeRow) {
  const pageRows = rows.slice(0, PAGE_SIZE);
  const lastRow = pageRows.at(-1);
  const hasNextPage = rows.length > PAGE_SIZE;
  return {
    items: pageRows.map((row) => serializeRow(row)),
    nextCursor: hasNextPage ? `${lastRow[timestampField].getTime()}_${lastRow.id}` : null,
  };
}

function buildCursorFilter(cursor, timestampField) {
  if (!cursor) return {};
  const { timestamp, id } = decodeCursor(cursor);
  return {
    // The redundant upper bound lets PostgreSQL seek in the index instead of filtering it.
    [timestampField]: { lte: timestamp },
    OR: [{ [timestampField]: { lt: timestamp } }, { id: { lt: id } }],
  };
}

/** Returns one page of a Prisma `model`. */
export async function findPage(model, { where = {}, include, timestampField, cursor, serialize }) {
  const rows = await model.findMany({
    where: { AND: [where, buildCursorFilter(cursor, timestampField)] },
    include,
    orderBy: [{ [timestampField]: 'desc' }, { id: 'desc' }],
    take: PAGE_SIZE + 1,
  });
  return buildPage(rows, timestampField, serialize);
}

/** Wraps a complete list in the API's list shape. */
export function toSinglePage(items) {
  return { items, nextCursor: null };
}
