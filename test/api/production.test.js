// Runs the production commands as an operator would, on an empty database.
import assert from 'node:assert/strict';
import { execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { createInterface } from 'node:readline';
import { after, before, describe, it } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { executeSql } from '../../dev/server/postgres.js';
import { createApiClient } from '../support/apiClient.js';
import { createEmptyDatabase } from '../support/database.js';

const getEntryPath = (name) =>
  fileURLToPath(new URL(`../../backend/src/${name}.js`, import.meta.url));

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
    const [firstLine] = await once(createInterface(child.stdout), 'line');
    return { child, client: createApiClient(`http://127.0.0.1:${JSON.parse(firstLine).port}`) };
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
