import { after, before } from 'node:test';
import { startTestServer } from './testServer.js';

/**
 * Starts one server for the enclosing `describe` block. The returned object is populated before
 * the block's first test runs.
 */
export function useTestServer(options) {
  const server = {};
  before(async () => Object.assign(server, await startTestServer(options)));
  after(() => server.stop());
  return server;
}
