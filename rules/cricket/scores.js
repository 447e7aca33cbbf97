// The text form of a score: "182/4 (18.2)", or "104 (23.4)" for a side that is all out.

export const BALLS_PER_OVER = 6;
export const MAX_WICKETS = 10;

// Also matches a score as people type it: "182-4 in 18.2 overs", "182 / 4 (18.2 ov)".
const SCORE_PATTERN =
  /^(\d+)(?:\s*[/–-]\s*(\d+))?(?:(?:\s*\(\s*|\s+in\s+|\s+)(\d+(?:\.\d+)?)\s*(?:ov|overs?|ओभर)?\s*\)?)?$/i;

export function formatOvers(ballCount) {
  const overCount = Math.floor(ballCount / BALLS_PER_OVER);
  const remainder = ballCount % BALLS_PER_OVER;
  return remainder === 0 ? String(overCount) : `${overCount}.${remainder}`;
}

/** `wickets` and `overs` are left out when null. */
export function formatScore({ runs, wickets = null, overs = null }) {
  const total = wickets === null ? String(runs) : `${runs}/${wickets}`;
  return overs === null ? total : `${total} (${overs})`;
}

/** Returns `{ runs, wickets, overs }`, or null for text that is not a score. */
export function parseScore(text) {
  const match = SCORE_PATTERN.exec(text);
  if (!match) return null;
  const [, runs, wickets, overs = null] = match;
  return { runs: Number(runs), wickets: wickets ? Number(wickets) : null, overs };
}

/** Returns runs per over to two decimals, or null when `ballCount` is 0. */
export function computeRunRate(runs, ballCount) {
  return ballCount > 0 ? Math.round((100 * runs * BALLS_PER_OVER) / ballCount) / 100 : null;
}
