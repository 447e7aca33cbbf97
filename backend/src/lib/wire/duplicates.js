// Recognizes an item that arrived before, whether by poll or upload and from whichever feed.
import { createHash } from 'node:crypto';

const HASH_COLUMNS = ['guidHash', 'linkHash', 'textHash'];
const TRACKING_PARAMETER = /^(utm_.*|fbclid|gclid|wt_mc|ref|source)$/;

const computeHash = (...parts) => createHash('sha256').update(JSON.stringify(parts)).digest('hex');

/** Ignores the scheme, the port, "www.", a trailing slash and tracking parameters. */
function normalizeLink(link) {
  const { hostname, pathname, searchParams, hash } = new URL(link);
  const parameters = [...searchParams].filter(([name]) => !TRACKING_PARAMETER.test(name));
  return {
    site: hostname.replace(/^www\./, ''),
    page: `${pathname.replace(/\/$/, '')}${new URLSearchParams(parameters)}${hash}`,
  };
}

export function computeItemHashes({ guid, sourceUrl, sourceName, title, summary }) {
  const { site, page } = sourceUrl ? normalizeLink(sourceUrl) : { site: sourceName };
  return {
    // A guid may be a bare number, which is unique only within its site.
    guidHash: guid ? computeHash('guid', site, guid) : null,
    // A link to the home page identifies no item.
    linkHash: page ? computeHash('link', site, page) : null,
    textHash: computeHash('text', sourceUrl, title, summary),
  };
}

/** Adds `isDuplicate`: the draft matches a stored item or an earlier one of `drafts`. */
export async function markDuplicates({ db }, drafts) {
  const listHashes = (row) => HASH_COLUMNS.map((column) => row[column]).filter(Boolean);
  const hashLists = drafts.map(computeItemHashes).map(listHashes);
  const hashes = hashLists.flat();
  const storedItems = await db.$queryRaw`
    SELECT "guidHash", "linkHash", "textHash" FROM "WireItem"
    WHERE "guidHash" = ANY(${hashes}) OR "linkHash" = ANY(${hashes}) OR "textHash" = ANY(${hashes})`;

  const knownHashes = new Set(storedItems.flatMap(listHashes));
  return drafts.map((draft, index) => {
    const isDuplicate = hashLists[index].some((hash) => knownHashes.has(hash));
    for (const hash of hashLists[index]) knownHashes.add(hash);
    return { ...draft, isDuplicate };
  });
}
