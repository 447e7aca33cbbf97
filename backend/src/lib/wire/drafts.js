// Turns the bytes of a feed into drafts that pass the story schema. It reads and writes nothing.
import { httpUrlSchema, timestampSchema } from '@sarsarti/rules/schemas/common.js';
import { MAX_SOURCE_NAME_LENGTH, MAX_TITLE_LENGTH } from '@sarsarti/rules/schemas/deskStory.js';
import { MAX_FEED_ITEMS } from '@sarsarti/rules/schemas/wire.js';
import { detectLanguage } from '@sarsarti/rules/text.js';
import { suggestCategory } from './categories.js';
import { readFeedEntries } from './feedEntries.js';
import { parseFeedHtml } from './feedHtml.js';
import { buildSummary, truncateCharacters } from './summaries.js';

/** Returns an absolute http or https URL, or null. */
function resolveUrl(url, baseUrl) {
  if (!url || !URL.canParse(url, baseUrl)) return null;
  return httpUrlSchema.safeParse(new URL(url, baseUrl).href).data ?? null;
}

function parseTimestamp(text) {
  const date = new Date(text);
  return timestampSchema.safeParse(date.toJSON()).success ? date : null;
}

/** The feed's title without its slogan or, failing that, the host of the item's link. */
function buildSourceName(feedTitle, sourceUrl) {
  const [name] = feedTitle.replace(/( (RSS|Atom|Feed))+$/i, '').split(/ [|:–—»-]+ /);
  if (name && !/^https?:/.test(name)) return name;
  return sourceUrl ? new URL(sourceUrl).hostname.replace(/^www\./, '') : '';
}

/** Prefers the first summary that ends with a whole sentence. */
function chooseSummary(texts) {
  const summaries = texts.map(({ text }) => buildSummary(text)).filter(Boolean);
  return summaries.find((summary) => !summary.endsWith('…')) ?? summaries[0] ?? '';
}

function buildDraft(entry, { baseUrl, feedTitle, sourceName, category }) {
  const texts = entry.texts.map((html) => parseFeedHtml(html));
  const title = truncateCharacters(parseFeedHtml(entry.title).text, MAX_TITLE_LENGTH);
  const summary = chooseSummary(texts);
  const sourceUrl = resolveUrl(entry.link, baseUrl);
  const imageUrls = [entry, ...texts].flatMap((part) => part.imageUrls);
  const name = sourceName ?? buildSourceName(feedTitle, sourceUrl);
  return {
    guid: entry.guid ?? null,
    title,
    summary,
    category: suggestCategory(entry.categories, sourceUrl) ?? category ?? 'national',
    // The language that a feed declares is often wrong.
    language: detectLanguage(`${title} ${summary}`),
    sourceName: truncateCharacters(name, MAX_SOURCE_NAME_LENGTH),
    sourceUrl,
    imageUrl: imageUrls.map((url) => resolveUrl(url, sourceUrl ?? baseUrl)).find(Boolean) ?? null,
    publishedAt: parseTimestamp(entry.date),
  };
}

function describeProblem({ row, title, summary, sourceName }) {
  if (row > MAX_FEED_ITEMS) return `Only the first ${MAX_FEED_ITEMS} items of a feed are read.`;
  if (!title) return 'The item has no headline.';
  if (!sourceName) return 'The item has no link and the feed has no title to name as its source.';
  if (`${title}${summary}`.includes('\ufffd')) {
    return 'The text is not in the encoding that the feed declares. Save the file as UTF-8.';
  }
  return null;
}

/**
 * Returns `{ drafts, problems }`, with a problem for each skipped item, or throws a SourceError.
 * `url` and `contentType` describe a fetched feed; `sourceName` replaces the feed's title;
 * `category` applies to items that suggest none.
 */
export function parseFeedDrafts(buffer, { url, contentType, sourceName, category } = {}) {
  const feed = readFeedEntries(buffer, contentType);
  const baseUrl = [...feed.baseUrls, url].map((base) => resolveUrl(base, url)).find(Boolean);
  const feedTitle = truncateCharacters(parseFeedHtml(feed.title).text, MAX_TITLE_LENGTH);

  const drafts = [];
  const problems = [];
  for (const [index, entry] of feed.entries.slice(0, MAX_FEED_ITEMS + 1).entries()) {
    const row = index + 1;
    const draft = { row, ...buildDraft(entry, { baseUrl, feedTitle, sourceName, category }) };
    const message = describeProblem(draft);
    if (message) problems.push({ row, column: null, message });
    else drafts.push(draft);
  }
  return { drafts, problems };
}
