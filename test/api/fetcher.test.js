import assert from 'node:assert/strict';
import { afterEach, beforeEach, describe, it, mock } from 'node:test';
import { gzipSync } from 'node:zlib';
import { createFetcher } from '../../backend/src/adapters/fetcher.js';
import { startLoopbackServer } from '../support/feeds.js';

const MEGABYTE = 1024 * 1024;

describe('the fetcher', () => {
  let allowedServer, unlistedServer, handleUnlistedRequest, fetcher;

  beforeEach(async () => {
    allowedServer = await startLoopbackServer();
    unlistedServer = await startLoopbackServer();
    handleUnlistedRequest = mock.fn((request, response) => response.end());
    unlistedServer.app.use(handleUnlistedRequest);
    fetcher = createFetcher({
      publicUrl: 'https://sarsarti.example',
      allowedPrivateOrigins: [allowedServer.origin],
    });
  });

  afterEach(() => {
    allowedServer.stop();
    unlistedServer.stop();
  });

  function fetchFromHandler(sendResponse, options) {
    allowedServer.app.get('/', (request, response) => sendResponse(response));
    return fetcher.fetchUrl(allowedServer.origin, options);
  }

  async function assertRefusedAsPrivate(fetchPromise) {
    await assert.rejects(fetchPromise, /private and is not listed in ALLOWED_PRIVATE_ORIGINS/);
    assert.equal(handleUnlistedRequest.mock.callCount(), 0);
  }

  it('follows a relative redirect on an allowed origin', async () => {
    allowedServer.app.get('/feed', (request, response) => response.send('news'));
    const { body, url } = await fetchFromHandler((response) => response.redirect('/feed'));
    assert.deepEqual([body.toString(), url], ['news', `${allowedServer.origin}/feed`]);
  });

  it('refuses another port of an allowed private host', () =>
    assertRefusedAsPrivate(fetcher.fetchUrl(unlistedServer.origin)));

  it('refuses a host name that resolves to a private address', () =>
    assertRefusedAsPrivate(
      fetcher.fetchUrl(unlistedServer.origin.replace('127.0.0.1', 'localhost')),
    ));

  it('refuses a private address over https', () =>
    assertRefusedAsPrivate(fetcher.fetchUrl(unlistedServer.origin.replace('http', 'https'))));

  it('refuses a redirect to an unlisted private origin', () =>
    assertRefusedAsPrivate(
      fetchFromHandler((response) => response.redirect(unlistedServer.origin)),
    ));

  it('refuses a redirect to another scheme', () =>
    assert.rejects(
      fetchFromHandler((response) => response.redirect('data:,news')),
      /not an http or https URL/,
    ));

  it('stops a redirect loop', () =>
    assert.rejects(
      fetchFromHandler((response) => response.redirect('/')),
      /more than 5 times/,
    ));

  it('reports an error status', () =>
    assert.rejects(
      fetchFromHandler((response) => response.sendStatus(503)),
      /HTTP status 503/,
    ));

  it('reports a dropped connection', () =>
    assert.rejects(
      fetchFromHandler((response) => response.destroy()),
      /could not be reached/,
    ));

  it('limits the size of a response after decompression', () => {
    const body = gzipSync(Buffer.alloc(MEGABYTE + 1));
    const sendResponse = (response) => response.set('Content-Encoding', 'gzip').send(body);
    return assert.rejects(fetchFromHandler(sendResponse, { maxBytes: MEGABYTE }), /exceeds 1 MB/);
  });

  it('limits the total time of a response that never stops arriving', () => {
    function sendResponse(response) {
      const timer = setInterval(() => response.write('.'), 10);
      response.on('close', () => clearInterval(timer));
    }
    return assert.rejects(fetchFromHandler(sendResponse, { timeoutMs: 200 }), /timed out/);
  });
});
