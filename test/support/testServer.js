// Starts the real server on a throwaway database, with a real SMTP mailbox and a test clock.
import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createAdapters } from '../../backend/src/adapters/index.js';
import { createLogger } from '../../backend/src/adapters/logger.js';
import { jobs } from '../../backend/src/jobs/index.js';
import { runQueuedJobs } from '../../backend/src/jobs/runner.js';
import { createSession } from '../../backend/src/lib/auth/sessions.js';
import { serializeUser } from '../../backend/src/lib/users.js';
import { startServer } from '../../backend/src/server.js';
import { parseSettings } from '../../backend/src/settings.js';
import { startMailbox } from '../../dev/server/mailbox.js';
import { createApiClient } from './apiClient.js';
import { createTestClock } from './clock.js';
import { createMigratedDatabase } from './database.js';

export const createUniqueAddress = () => `${randomUUID()}@example.com`;

function createRecordingLogger(logLines) {
  return createLogger({
    write(line) {
      logLines.push(line);
      // A 500 response has no detail, so print its cause.
      if (line.includes('"Request failed"')) console.error(JSON.parse(line).error.stack);
    },
  });
}

/**
 * `environment` adds settings; a database that it names is used as it is, and kept. `adapters`
 * replaces or adds services, such as `smsSender`.
 */
export async function startTestServer({ environment: extraEnvironment, adapters } = {}) {
  const database = extraEnvironment?.DATABASE_URL ? null : await createMigratedDatabase();
  const mailbox = await startMailbox();
  const environment = {
    DATABASE_URL: database?.url,
    APP_SECRET: randomBytes(32).toString('hex'),
    SMTP_URL: mailbox.smtpUrl,
    MAIL_FROM: 'Sarsarti <codes@example.com>',
    PUBLIC_URL: 'http://127.0.0.1',
    MEDIA_DIR: await mkdtemp(path.join(tmpdir(), 'sarsarti-media-')),
    PORT: '0',
    ...extraEnvironment,
  };
  const settings = parseSettings(environment);
  const clock = createTestClock();
  const logLines = [];
  const logger = createRecordingLogger(logLines);
  const services = createAdapters(settings, { clock, logger, ...adapters });
  const server = await startServer(services, { host: '127.0.0.1' });
  const url = `http://127.0.0.1:${server.port}`;
  // The port is known only once the server listens.
  if (!extraEnvironment?.PUBLIC_URL) settings.publicUrl = url;

  /** Returns the API client of a new signed-in user. `columns` overrides User columns. */
  async function createUser({ deviceId, ...columns } = {}) {
    const user = await services.db.user.create({
      data: {
        address: createUniqueAddress(),
        displayName: 'Test Reader',
        termsAcceptedAt: clock.now(),
        createdAt: clock.now(),
        ...columns,
      },
    });
    const token = await createSession(services, user);
    return createApiClient(url, { token, deviceId, user: serializeUser(services, user) });
  }

  return {
    url,
    environment,
    services,
    db: services.db,
    clock,
    mailbox,
    logLines,
    createUser,
    createGuest: (options) => createApiClient(url, options),
    runQueuedJobs: () => runQueuedJobs(services),
    runJob: (name, payload) => jobs.find((job) => job.name === name).run(services, payload),
    async stop() {
      await server.stop({ timeoutMs: 0 });
      await Promise.all([services.close(), mailbox.stop()]);
      await Promise.all([
        database?.drop(),
        rm(environment.MEDIA_DIR, { recursive: true, force: true }),
      ]);
    },
  };
}
