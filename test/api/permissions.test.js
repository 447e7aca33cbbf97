// Calls every route as every kind of caller.
import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createRouter } from '../../backend/src/middleware/router.js';
import { routes } from '../../backend/src/routes/index.js';
import { useTestServer } from '../support/useTestServer.js';

const USER_COLUMNS_BY_CALLER = {
  guest: null,
  suspendedMember: { status: 'suspended' },
  member: {},
  anotherMember: {},
  moderator: { role: 'moderator' },
  editor: { role: 'editor' },
  admin: { role: 'admin' },
};
const ALL_CALLERS = Object.keys(USER_COLUMNS_BY_CALLER);
const ACTIVE_MEMBERS = ['member', 'anotherMember', 'moderator', 'editor', 'admin'];

const ALLOWED_CALLERS = {
  anonymous: ALL_CALLERS,
  public: ALL_CALLERS,
  reader: ['guest', ...ACTIVE_MEMBERS],
  account: ['suspendedMember', ...ACTIVE_MEMBERS],
  member: ACTIVE_MEMBERS,
  staff: ['moderator', 'editor', 'admin'],
  editor: ['editor', 'admin'],
  admin: ['admin'],
};

describe('route permissions', () => {
  const server = useTestServer();

  // Each call gets a new user, because some routes end the session or delete the account.
  async function callRoute(route, caller) {
    const columns = USER_COLUMNS_BY_CALLER[caller];
    const client = columns ? await server.createUser(columns) : server.createGuest();
    return client[route.method](route.path.replace(/:\w+/g, 'unknown'));
  }

  for (const route of routes) {
    it(`${route.method.toUpperCase()} ${route.path} enforces "${route.permission}"`, async () => {
      const allowedCallers = [];
      for (const caller of ALL_CALLERS) {
        const { status } = await callRoute(route, caller);
        assert.ok(status < 500, `status ${status} for ${caller}`);
        if (status !== 401 && status !== 403) allowedCallers.push(caller);
      }
      assert.deepEqual(allowedCallers, ALLOWED_CALLERS[route.permission]);
    });
  }

  it('reserves every /desk route for staff', () => {
    const openRoutes = routes.filter(
      (route) =>
        route.path.startsWith('/desk') && ALLOWED_CALLERS[route.permission].includes('member'),
    );
    assert.deepEqual(openRoutes, []);
  });

  it('refuses to mount a route that declares no permission', () => {
    const route = { method: 'get', path: '/open', handle: () => ({}) };
    assert.throws(() => createRouter([route], server.services), /invalid permission/);
  });
});
