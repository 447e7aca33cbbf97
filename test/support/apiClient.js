// A supertest client that acts as one device, and checks every response against its route.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { routes } from '../../backend/src/routes/index.js';

function findRoute(method, url) {
  const [path] = url.split('?');
  const matchesPath = (route) => new RegExp(`^${route.path.replace(/:\w+/g, '[^/]+')}$`).test(path);
  return routes.find((route) => route.method === method && matchesPath(route));
}

// zod strips undeclared keys, so the comparison also fails when a response leaks a field.
function assertDeclaredResponse(route, response) {
  if (!response.ok || !route?.response) return;
  assert.deepEqual(response.body, route.response.parse(response.body));
}

export function createApiClient(serverUrl, { token, user, deviceId = randomUUID() } = {}) {
  function createRequest(method, url) {
    const agent = supertest(serverUrl);
    const request = agent[method](url).set('X-Device-Id', deviceId);
    if (token) request.auth(token, { type: 'bearer' });
    return request.expect((response) => assertDeclaredResponse(findRoute(method, url), response));
  }

  return {
    token,
    user,
    deviceId,
    get: (url, query = {}) => createRequest('get', url).query(query),
    post: (url, body) => createRequest('post', url).send(body),
    put: (url, body) => createRequest('put', url).send(body),
    patch: (url, body) => createRequest('patch', url).send(body),
    delete: (url) => createRequest('delete', url),
    upload: (url, content, fileName = 'upload.jpg') =>
      createRequest('post', url).attach('file', Buffer.from(content), fileName),
  };
}
