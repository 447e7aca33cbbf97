// rate-limiter-flexible's PostgreSQL store, with one statement for all concurrent increments. A
// statement for each would be a third of the cost of a reaction or a vote.
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { createBatchLoader } from '../lib/batchLoader.js';

// Rows are locked in key order, so that two batches cannot deadlock.
const INCREMENT_SQL = `
  INSERT INTO "RateLimit" AS stored
  SELECT key, sum(points), $4::bigint + max("durationMs")
  FROM unnest($1::text[], $2::int[], $3::bigint[]) increment(key, points, "durationMs")
  GROUP BY key ORDER BY key
  ON CONFLICT (key) DO UPDATE SET
    points = excluded.points + CASE WHEN stored.expire > $4 THEN stored.points ELSE 0 END,
    expire = CASE WHEN stored.expire > $4 THEN stored.expire ELSE excluded.expire END
  RETURNING *`;

/** Each increment gets its row as it would have been if they had run one after another. */
const applyIncrement = createBatchLoader(async (pool, increments) => {
  const listColumn = (name) => increments.map((increment) => increment[name]);
  const { rows } = await pool.query({
    name: 'increment-rate-limits',
    text: INCREMENT_SQL,
    values: [listColumn('key'), listColumn('points'), listColumn('durationMs'), Date.now()],
  });
  const rowsByKey = new Map(rows.map((row) => [row.key, row]));
  for (const { key, points } of increments) rowsByKey.get(key).points -= points;
  return increments.map(({ key, points }) => {
    rowsByKey.get(key).points += points;
    return { ...rowsByKey.get(key) };
  });
});

export class BatchedRateLimiter extends RateLimiterPostgres {
  // The library documents this method as the one that a store implements.
  async _upsert(key, points, durationMs, forceExpire) {
    if (forceExpire) return super._upsert(key, points, durationMs, forceExpire);
    return { rows: [await applyIncrement(this.client, { key, points, durationMs })] };
  }
}
