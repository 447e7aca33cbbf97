// The child process of startServerProcess: the real server, on the parent test's clock.
import { createAdapters } from '../../backend/src/adapters/index.js';
import { startJobRunner } from '../../backend/src/jobs/runner.js';
import { startServer } from '../../backend/src/server.js';
import { parseSettings } from '../../backend/src/settings.js';
import { createTestClock } from './clock.js';

const { environment, now, runsJobs } = JSON.parse(process.argv[2]);
const clock = createTestClock();
clock.set(now);

const services = createAdapters(parseSettings(environment), { clock });
const server = await startServer(services, { host: '127.0.0.1' });
if (runsJobs) startJobRunner(services);

process.once('SIGTERM', async () => {
  await server.stop({ timeoutMs: 0 });
  process.exit();
});
process.once('disconnect', () => process.exit());
process.send({ port: server.port });
