import { beforeEach } from 'node:test';
import { TEST_START_TIME } from './clock.js';
import { useTestServer } from './useTestServer.js';

/** A test server that starts every test at TEST_START_TIME, with no rates and a new `editor`. */
export function useRateServer(options) {
  const server = useTestServer(options);
  beforeEach(async () => {
    server.clock.set(TEST_START_TIME);
    await server.db.$executeRaw`TRUNCATE "Rate", "HeldReading", "RateEndpoint"`;
    await server.db.source.deleteMany();
    server.editor = await server.createUser({ role: 'editor' });
  });
  return server;
}
