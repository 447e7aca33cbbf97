import { LRUCache } from 'lru-cache';
import { NotFoundError } from '../errors.js';
import { findPage } from '../pagination.js';
import { serializeMatch } from './matchRecords.js';

const MAX_MATCHES_PER_STATUS = 100;

// Every open scorecard asks again after every ball. Concurrent misses share one query.
const detailCache = new LRUCache({
  max: 100,
  ttl: 10_000,
  ignoreFetchAbort: true,
  fetchMethod: (id, staleDetail, { context }) => readMatchDetail(context, id),
});

async function readMatchDetail({ db }, id) {
  const row = await db.match.findUnique({ where: { id } });
  if (!row) throw new NotFoundError('Match');
  return { ...serializeMatch(row), innings: row.innings };
}

/** Returns a match with its scorecard, from memory if that copy has reached `version`. */
export async function getMatchDetail(services, { id, version }) {
  if (!version) return readMatchDetail(services, id);
  const detail = await detailCache.fetch(id, { context: services });
  if (detail.version >= version) return detail;
  return detailCache.fetch(id, { context: services, forceRefresh: true });
}

export async function findMatchesByStatus({ db }, status) {
  const rows = await db.match.findMany({
    where: { status },
    omit: { innings: true, setup: true },
    orderBy: [{ startsAt: 'asc' }, { id: 'asc' }],
    take: MAX_MATCHES_PER_STATUS,
  });
  return rows.map(serializeMatch);
}

/** Lists live and upcoming matches, then results, newest first. Later pages hold only results. */
export async function listMatches(services, { cursor }) {
  // The statuses are read in the order that a match passes through them, so one that moves on
  // between two queries is read twice instead of being missed.
  const upcoming = cursor ? [] : await findMatchesByStatus(services, 'upcoming');
  const live = cursor ? [] : await findMatchesByStatus(services, 'live');
  const { items: finished, nextCursor } = await findPage(services.db.match, {
    where: { status: 'finished' },
    timestampField: 'startsAt',
    cursor,
    serialize: serializeMatch,
  });
  const latestById = new Map([...upcoming, ...live, ...finished].map((match) => [match.id, match]));
  const isLatest = (match) => latestById.get(match.id) === match;
  return { items: [...live, ...upcoming, ...finished].filter(isLatest), nextCursor };
}
