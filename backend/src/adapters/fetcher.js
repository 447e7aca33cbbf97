// Fetches URLs that staff or feeds supply, within limits of time, size and redirects. A private
// IP address is refused unless the URL's origin is listed in ALLOWED_PRIVATE_ORIGINS.
import axios from 'axios';
import { useAgent as getFilteringAgent } from 'request-filtering-agent';
import { SourceError } from '../lib/sources/sourceError.js';

const MEGABYTE = 1024 * 1024;
const DEFAULT_LIMITS = { timeoutMs: 15_000, maxBytes: 5 * MEGABYTE };
const MAX_REDIRECTS = 5;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];

function parseHttpUrl(text, baseUrl) {
  const url = URL.canParse(text, baseUrl) ? new URL(text, baseUrl) : null;
  if (!['http:', 'https:'].includes(url?.protocol)) {
    throw new SourceError('The address is not an http or https URL.');
  }
  return url;
}

function describeRequestError(error, { timeoutMs, maxBytes }) {
  if (axios.isCancel(error)) return `The request timed out after ${timeoutMs / 1000} seconds.`;
  if (error.message.includes('maxContentLength')) {
    return `The response exceeds ${maxBytes / MEGABYTE} MB.`;
  }
  if (error.message.includes('is not allowed')) {
    return 'The address is private and is not listed in ALLOWED_PRIVATE_ORIGINS.';
  }
  return `The server could not be reached (${error.code ?? error.message}).`;
}

async function sendRequest(settings, url, { validators, signal, ...limits }) {
  const isAllowed = settings.allowedPrivateOrigins.includes(url.origin);
  const agent = isAllowed ? undefined : getFilteringAgent(url.href);
  try {
    return await axios.get(url.href, {
      httpAgent: agent,
      httpsAgent: agent,
      // Through a proxy, the agent would check the proxy's address instead of the target's.
      proxy: false,
      // The caller follows redirects, so that each hop's origin is checked.
      maxRedirects: 0,
      maxContentLength: limits.maxBytes,
      responseType: 'arraybuffer',
      validateStatus: null,
      signal,
      headers: {
        Accept: '*/*',
        'User-Agent': `Sarsarti (+${settings.publicUrl})`,
        'If-None-Match': validators?.etag,
        'If-Modified-Since': validators?.lastModified,
      },
    });
  } catch (error) {
    throw new SourceError(describeRequestError(error, limits), { cause: error });
  }
}

function buildResult(url, { status, headers, data }) {
  if (status >= 300 && status !== 304) {
    throw new SourceError(`The server answered with HTTP status ${status}.`);
  }
  return {
    url: url.href,
    isNotModified: status === 304,
    body: data,
    contentType: headers['content-type'] ?? null,
    validators: { etag: headers.etag ?? null, lastModified: headers['last-modified'] ?? null },
  };
}

export function createFetcher(settings) {
  return {
    /**
     * Returns `{ url, body, contentType, validators, isNotModified }`, where `body` is a Buffer
     * and `url` is the last one of any redirects, or throws a SourceError. `options` may hold
     * `validators` ({ etag, lastModified }), `maxBytes` and `timeoutMs`, which covers all hops.
     */
    async fetchUrl(startUrl, options) {
      const requestOptions = { ...DEFAULT_LIMITS, ...options };
      const signal = AbortSignal.timeout(requestOptions.timeoutMs);
      let url = parseHttpUrl(startUrl);
      for (let redirectCount = 0; redirectCount <= MAX_REDIRECTS; redirectCount += 1) {
        const response = await sendRequest(settings, url, { ...requestOptions, signal });
        const { location } = response.headers;
        if (!REDIRECT_STATUSES.includes(response.status) || !location) {
          return buildResult(url, response);
        }
        url = parseHttpUrl(location, url);
      }
      throw new SourceError(`The address redirects more than ${MAX_REDIRECTS} times.`);
    },
  };
}
