import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { describe, it } from 'node:test';
import { routes } from '../../../backend/src/routes/index.js';
import { FIXED_USER } from '../signIn.js';
import { createInMemoryApi } from './adapter.js';
import { createHandlers } from './handlers.js';
import { STORIES } from './storyRecords.js';
import { NOW, TODAY } from './time.js';

const APP_API_DIRECTORY = new URL('../../../frontend/src/services/api/', import.meta.url);
const ROUTE_NAMES = Object.keys(createHandlers());

const storyId = STORIES[0].id;
const post = { type: 'congratulations', fields: { name: 'Anjali' }, imageUrl: '/photo.jpg' };

// The requests for each route that needs an input. `param` fills the path parameter.
const SAMPLE_REQUESTS = {
  'POST /auth/signin': [{ body: { termsAcceptedAt: NOW } }],
  'GET /stories': [{ query: { ids: storyId } }],
  'GET /story-statuses': [{ query: { ids: storyId } }],
  'PUT /stories/:id/reaction': [{ param: storyId, body: { type: 'love' } }],
  'GET /rates': ['forex', 'metal', 'fuel'].map((kind) => ({ query: { kind } })),
  'GET /rates/history': [{ query: { kind: 'metal' } }],
  'PATCH /bookmarks': [{ body: { changes: [{ storyId, savedAt: NOW }] } }],
  'PUT /packs/:date/completion': [{ param: TODAY }],
  'POST /polls/:id/vote': [{ body: { optionId: 'tea' } }],
  'POST /posts': [{ body: post }],
  'PUT /posts/:id': [{ body: post }],
  'GET /reports/mine': [{ query: { postId: 'community-post' } }],
  'POST /reports': [{ body: { postId: 'community-post' } }],
  'PUT /blocks/:id': [{ param: 'community-author' }],
};

function sendRequest(routeName, { param = 'id', query, body } = {}) {
  const [method, path] = routeName.replace(/:\w+/, param).split(' ');
  const url = `https://sarsarti.test${path}`;
  return createInMemoryApi()({ method, url, params: query, data: JSON.stringify(body) });
}

const maskParameters = (routeName) => routeName.replace(/:\w+|\$\{.+?\}/g, '*');

function listRoutesCalledByApp() {
  return readdirSync(APP_API_DIRECTORY)
    .map((fileName) => readFileSync(new URL(fileName, APP_API_DIRECTORY), 'utf8'))
    .flatMap((source) => [...source.matchAll(/sendRequest\(\s*'(\w+)',\s*['`](.+?)['`]/g)])
    .map(([, method, path]) => maskParameters(`${method} ${path}`));
}

describe('the in-memory API', () => {
  it('handles exactly the routes that the app calls', () => {
    assert.deepEqual(new Set(ROUTE_NAMES.map(maskParameters)), new Set(listRoutesCalledByApp()));
  });

  for (const routeName of ROUTE_NAMES) {
    it(`matches the server's response schema for ${routeName}`, async () => {
      const { response: schema } = routes.find(
        ({ method, path }) => `${method.toUpperCase()} ${path}` === routeName,
      );
      for (const request of SAMPLE_REQUESTS[routeName] ?? [{}]) {
        const { data } = await sendRequest(routeName, request);
        assert.deepEqual(data, schema?.parse(data));
      }
    });
  }
});

describe('the sign-in stand-in', () => {
  const credential = { address: 'anyone@example.com', code: '000000' };

  it('returns the fixed user for any credential', async () => {
    const body = { credential, termsAcceptedAt: NOW };
    const { data } = await sendRequest('POST /auth/signin', { body });
    assert.deepEqual(data.user, FIXED_USER);
  });

  it('rejects a request without termsAcceptedAt', async () => {
    const { status } = await sendRequest('POST /auth/signin', { body: { credential } });
    assert.equal(status, 400);
  });
});
