// Runs the production commands as an operator would, on an empty database.
import assert from 'node:assert/strict';
import { execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import { tmpdir } from 'node:os';
import { createInterface } from 'node:readline';
import { text as readText } from 'node:stream/consumers';
import { after, before, describe, it } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { executeSql } from '../../dev/server/postgres.js';
import { createApiClient } from '../support/apiClient.js';
import { createEmptyDatabase } from '../support/database.js';
import { waitUntil } from '../support/waitUntil.js';

const getEntryPath = (name) =>
  fileURLToPath(new URL(`../../backend/src/${name}.js`, import.meta.url));

/** Resolves once the server is waiting for the body, with a function that sends an invalid one. */
async function startRequest(url) {
  const request = http.request(`${url}/auth/code`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', expect: '100-continue' },
  });
  const responseEvent = once(request, 'response');
  await once(request, 'continue');
  return async function finishRequest() {
    request.end('{}');
    const [response] = await responseEvent;
    await readText(response);
    return response;
  };
}

describe('the production commands', () => {
  let database;

  // The working directory has no .env file, so only these settings apply.
  const buildProcessOptions = (overrides) => ({
    cwd: tmpdir(),
    env: {
      PATH: process.env.PATH,
      DATABASE_URL: database.url,
      APP_SECRET: randomBytes(32).toString('hex'),
      SMTP_URL: 'smtp://127.0.0.1',
      MAIL_FROM: 'codes@example.com',
      PUBLIC_URL: 'http://127.0.0.1',
      MEDIA_DIR: tmpdir(),
      PORT: '0',
      ...overrides,
    },
  });

  const runEntry = (name, commandArguments = [], overrides) =>
    promisify(execFile)(
      process.execPath,
      [getEntryPath(name), ...commandArguments],
      buildProcessOptions(overrides),
    );

  async function startProductionServer(context) {
    const child = spawn(process.execPath, [getEntryPath('index')], buildProcessOptions());
    context.after(() => child.kill('SIGKILL'));
    const logLines = [];
    const log = createInterface(child.stdout).on('line', (line) => logLines.push(line));
    const [firstLine] = await once(log, 'line');
    const url = `http://127.0.0.1:${JSON.parse(firstLine).port}`;

    async function beginShutdown() {
      child.kill('SIGTERM');
      await waitUntil(() => logLines.some((line) => line.includes('Shutting down')));
    }
    return { child, url, client: createApiClient(url), beginShutdown };
  }

  before(async () => {
    database = await createEmptyDatabase();
    await runEntry('migrate');
  });
  after(() => database.drop());

  it('starts with no demo content and no accounts', async (context) => {
    const { client } = await startProductionServer(context);
    await client.get('/feed').expect(200, { items: [], nextCursor: null });
    assert.equal((await executeSql(database.url, 'SELECT FROM "User"')).rowCount, 0);
  });

  it('exits cleanly on SIGTERM', async (context) => {
    const { child, client } = await startProductionServer(context);
    await client.get('/health').expect(200);
    child.kill('SIGTERM');
    assert.deepEqual(await once(child, 'exit'), [0, null]);
  });

  it('finishes a request in progress despite a second SIGTERM', async (context) => {
    const { child, url, beginShutdown } = await startProductionServer(context);
    const finishRequest = await startRequest(url);
    await beginShutdown();
    child.kill('SIGTERM');
    assert.equal((await finishRequest()).statusCode, 400);
  });

  it('closes a keep-alive connection that is reused during shutdown', async (context) => {
    const { url, beginShutdown } = await startProductionServer(context);
    const finishFirstRequest = await startRequest(url);
    await beginShutdown();
    await finishFirstRequest();
    const finishSecondRequest = await startRequest(url);
    assert.equal((await finishSecondRequest()).headers.connection, 'close');
  });

  it('refuses to start without a setting, and names it', async () => {
    await assert.rejects(runEntry('index', [], { SMTP_URL: '' }), {
      stderr: /SMTP_URL: is required/,
    });
  });

  it('refuses to start with a weak secret', async () => {
    await assert.rejects(runEntry('index', [], { APP_SECRET: 'ab'.repeat(20) }), {
      stderr: /APP_SECRET/,
    });
  });

  it('adds a staff member under the normalized address', async () => {
    await runEntry('staff', ['add', 'Chief@Example.com', 'admin']);
    const { rows } = await executeSql(database.url, 'SELECT address, role FROM "User"');
    assert.deepEqual(rows, [{ address: 'chief@example.com', role: 'admin' }]);
  });

  it('rejects an unknown staff role', async () => {
    await assert.rejects(runEntry('staff', ['add', 'a@example.com', 'owner']), { stderr: /Usage/ });
  });
});
