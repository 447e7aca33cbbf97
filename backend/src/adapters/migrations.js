import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';
import { Logger, runMigrations } from 'graphile-worker';

const PRISMA_CLI_PATH = createRequire(import.meta.url).resolve('prisma/build/index.js');
const BACKEND_DIRECTORY = new URL('../..', import.meta.url);

export async function applyJobQueueMigrations(databaseUrl) {
  await runMigrations({ connectionString: databaseUrl, logger: new Logger(() => () => {}) });
}

export function runPrismaCommand(databaseUrl, commandArguments) {
  return promisify(execFile)(process.execPath, [PRISMA_CLI_PATH, ...commandArguments], {
    cwd: BACKEND_DIRECTORY,
    // eslint-disable-next-line n/no-process-env -- passed through to the child process, not read
    env: { ...process.env, DATABASE_URL: databaseUrl, CHECKPOINT_DISABLE: '1' },
  });
}

export async function applyMigrations(databaseUrl) {
  await runPrismaCommand(databaseUrl, ['migrate', 'deploy']);
  await applyJobQueueMigrations(databaseUrl);
}
