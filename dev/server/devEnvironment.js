import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const DATA_DIRECTORY = path.join(import.meta.dirname, '../.data');

// Kept on disk so that sessions survive a restart.
function loadOrCreateSecret() {
  const secretPath = path.join(DATA_DIRECTORY, 'secret');
  mkdirSync(DATA_DIRECTORY, { recursive: true });
  if (!existsSync(secretPath)) writeFileSync(secretPath, randomBytes(32).toString('hex'));
  return readFileSync(secretPath, 'utf8');
}

/** Returns the process environment over development defaults. */
export function buildDevEnvironment() {
  const port = process.env.PORT ?? '4000';
  return {
    APP_SECRET: loadOrCreateSecret(),
    MAIL_FROM: 'Sarsarti <codes@sarsarti.test>',
    MEDIA_DIR: path.join(DATA_DIRECTORY, 'media'),
    PORT: port,
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    ...process.env,
  };
}
