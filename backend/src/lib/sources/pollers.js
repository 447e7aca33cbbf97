import { pollRateSource } from '../rates/sources.js';
import { pollFeedSource } from '../wire/feedImport.js';

// The function that polls each kind of source: (services, source) => Promise. It fetches through
// services.fetcher and throws on failure. It may resolve to `{ validators }`, which are stored as
// the source's `etag` and `lastModified`.
export const POLLERS_BY_KIND = {
  feed: pollFeedSource,
  rates: pollRateSource,
};
