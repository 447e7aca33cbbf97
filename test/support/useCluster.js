// Two server processes that reach PostgreSQL and SMTP through proxies, for the fault tests.
import { after, afterEach, before } from 'node:test';
import pg from 'pg';
import { createApiClient } from './apiClient.js';
import { startServerProcess } from './serverProcess.js';
import { startTcpProxy } from './tcpProxy.js';
import { startTestServer } from './testServer.js';

// Small, so that a connection leaked by a fault soon exhausts the pool.
export const CLUSTER_POOL_SIZE = 4;

function startDatabaseProxy(connectionString) {
  const { host, port } = new pg.Client({ connectionString });
  return startTcpProxy(
    host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port },
  );
}

function buildProxiedUrl(databaseUrl, proxy) {
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${proxy.port}`;
  url.searchParams.delete('host');
  return url.href;
}

/**
 * Starts a cluster for the enclosing `describe` block. `server` is a test server that bypasses the
 * proxies, for fixtures and assertions. A process that a test kills is replaced afterwards.
 */
export function useCluster({ runsJobs = false } = {}) {
  const server = {};
  const cluster = { processes: [] };

  function startProcess() {
    const environment = {
      DATABASE_URL: buildProxiedUrl(server.environment.DATABASE_URL, cluster.databaseProxy),
      DATABASE_POOL_SIZE: String(CLUSTER_POOL_SIZE),
      SMTP_URL: `smtp://127.0.0.1:${cluster.smtpProxy.port}`,
    };
    return startServerProcess(server, { environment, runsJobs });
  }

  /** Returns a copy of `client` that calls process `index` modulo 2. */
  cluster.routeClient = (client, index) =>
    createApiClient(cluster.processes[index % 2].url, client);

  cluster.createEditor = async (processIndex = 0) =>
    cluster.routeClient(await server.createUser({ role: 'editor' }), processIndex);

  before(async () => {
    Object.assign(server, await startTestServer());
    const { hostname: host, port } = new URL(server.mailbox.smtpUrl);
    cluster.smtpProxy = await startTcpProxy({ host, port });
    cluster.databaseProxy = await startDatabaseProxy(server.environment.DATABASE_URL);
    cluster.processes = await Promise.all([startProcess(), startProcess()]);
  });

  afterEach(async () => {
    await Promise.all([cluster.databaseProxy.resume(), cluster.smtpProxy.resume()]);
    cluster.processes = await Promise.all(
      cluster.processes.map((child) => (child.wasKilled() ? startProcess() : child)),
    );
  });

  after(async () => {
    await Promise.all(cluster.processes.map((child) => child.kill()));
    cluster.databaseProxy.stop();
    cluster.smtpProxy.stop();
    await server.stop();
  });

  return { server, cluster };
}
