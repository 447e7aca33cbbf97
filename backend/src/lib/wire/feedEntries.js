// Reads RSS, RDF and Atom feeds into one shape. Text fields hold HTML, and URLs may be
// relative; drafts.js cleans both.
import { decodeBuffer } from 'encoding-sniffer';
import { parseFeed } from 'feedsmith';
import { SourceError } from '../sources/sourceError.js';

// Some outlets put an item's picture in a non-standard <image>, which the parser would drop.
const ITEM_IMAGE_ELEMENT = /<image>\s*(?:<!\[CDATA\[\s*)?([^\s<>"\]]+)\s*(?:\]\]>\s*)?<\/image>/gi;
const IMAGE_ENCLOSURE = '<enclosure type="image/*" url="$1"/>';

function parseDocument(buffer, contentType) {
  const text = decodeBuffer(buffer, {
    defaultEncoding: 'utf-8',
    transportLayerEncodingLabel: contentType?.match(/charset="?([\w-]+)/i)?.[1],
  });
  if (!text.trim()) throw new SourceError('The feed is empty.');
  try {
    return parseFeed(text.replace(ITEM_IMAGE_ELEMENT, IMAGE_ENCLOSURE));
  } catch (error) {
    throw new SourceError('This is not a complete RSS or Atom feed.', { cause: error });
  }
}

const isImage = ({ type, medium }) => (medium ?? type ?? 'image').startsWith('image');

/** Returns the URLs of attached pictures, widest first. */
function listImageUrls(media, enclosures = []) {
  return [media, ...(media?.groups ?? [])]
    .flatMap((group) => [...(group?.contents ?? []), ...(group?.thumbnails ?? [])])
    .sort((first, second) => (second.width ?? Infinity) - (first.width ?? Infinity))
    .concat(enclosures)
    .filter(isImage)
    .map((image) => image.url ?? image.href);
}

const filterLinks = (links, rel) => links?.filter((link) => (link.rel ?? 'alternate') === rel);
const findLinkUrl = (links, rel) => filterLinks(links, rel)?.[0]?.href;

function readRssFeed(feed) {
  return {
    title: feed.title,
    baseUrls: [feed.link, findLinkUrl(feed.atom?.links, 'self')],
    entries: (feed.items ?? []).map((item) => ({
      guid: item.guid?.value ?? item.rdf?.about,
      title: item.title,
      link: item.feedburner?.origLink ?? item.link ?? item.guid?.value?.match(/^https?:.*/)?.[0],
      texts: [item.description, item.content?.encoded],
      imageUrls: listImageUrls(item.media, item.enclosures),
      categories: item.categories?.map((category) => category.name) ?? [],
      date: item.pubDate ?? item.dc?.dates?.[0],
    })),
  };
}

const toHtml = (text) =>
  text?.type === 'text' ? text.value?.replaceAll('<', '&lt;') : text?.value;

function readAtomFeed(feed) {
  return {
    title: toHtml(feed.title),
    baseUrls: [
      feed.xml?.base,
      findLinkUrl(feed.links, 'self'),
      findLinkUrl(feed.links, 'alternate'),
    ],
    entries: (feed.entries ?? []).map((entry) => ({
      guid: entry.id,
      title: toHtml(entry.title),
      link: findLinkUrl(entry.links, 'alternate'),
      texts: [entry.summary, entry.content].map(toHtml),
      imageUrls: listImageUrls(entry.media, filterLinks(entry.links, 'enclosure')),
      categories: entry.categories?.map((category) => category.term) ?? [],
      date: entry.published ?? entry.updated,
    })),
  };
}

/** Returns `{ title, baseUrls, entries }` or throws a SourceError. */
export function readFeedEntries(buffer, contentType) {
  const { format, feed } = parseDocument(buffer, contentType);
  if (format === 'json') throw new SourceError('This is a JSON feed. Use the RSS or Atom one.');
  return format === 'atom' ? readAtomFeed(feed) : readRssFeed(feed);
}
