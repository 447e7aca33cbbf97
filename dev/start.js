// `npm run dev`: the real server with demo content, the newsroom, the preview and the mailbox.
import { spawn } from 'node:child_process';
import { createAdapters } from '../backend/src/adapters/index.js';
import { createLogger } from '../backend/src/adapters/logger.js';
import { applyMigrations } from '../backend/src/adapters/migrations.js';
import { startJobRunner } from '../backend/src/jobs/runner.js';
import { startServer } from '../backend/src/server.js';
import { parseSettings } from '../backend/src/settings.js';
import { seedDemoContent } from './demo/index.js';
import { startDemoMatch } from './demo/matches.js';
import { prepareDevDatabase } from './server/devDatabase.js';
import { buildDevEnvironment } from './server/devEnvironment.js';
import { startMailbox } from './server/mailbox.js';
import { startPreview } from './server/preview.js';
import { createMailboxSmsSender } from './standIns/smsSender.js';
import { startSourceServer } from './standIns/sourceServer.js';

const databaseUrl = await prepareDevDatabase();
console.log('Migrating the database and adding demo content…');
await applyMigrations(databaseUrl);

// The server serves the newsroom's build, as in production, so it is rebuilt on every change.
const newsroomBuild = spawn('vite', ['build', '--watch', '--logLevel', 'warn'], {
  cwd: new URL('../newsroom', import.meta.url),
  stdio: ['ignore', 'inherit', 'inherit'],
});
process.once('exit', () => newsroomBuild.kill());

const mailbox = await startMailbox();
const sourceServer = await startSourceServer();
const settings = parseSettings({
  SMTP_URL: mailbox.smtpUrl,
  ...sourceServer.environment,
  ...buildDevEnvironment(),
  DATABASE_URL: databaseUrl,
});
const logger = createLogger();
logger.level = 'warn';
const services = createAdapters(settings, { logger, smsSender: createMailboxSmsSender(mailbox) });
await seedDemoContent(services, sourceServer);

const serverUrl = settings.publicUrl;
const newsroomUrl = `${serverUrl}/newsroom/`;
const server = await startServer(services, { host: '127.0.0.1' });
const jobRunner = startJobRunner(services);
const demoMatch = startDemoMatch(services);
const preview = await startPreview(
  { serverUrl, newsroomUrl, standIns: ['adSlot', 'push'] },
  { mailbox },
);

console.log(`
  App       ${preview.url}
  Newsroom  ${newsroomUrl}  (sign in as editor@sarsarti.test)
  Mailbox   ${preview.url}mailbox  (also shown beside the app)
  API       ${serverUrl}/openapi.json
`);

async function shutDown() {
  await demoMatch.stop();
  await Promise.all([server.stop({ timeoutMs: 0 }), jobRunner.stop()]);
  process.exit();
}

process.once('SIGINT', shutDown);
process.once('SIGTERM', shutDown);
