// The production entry point: settings, real adapters, HTTP server and job runner.
import { createAdapters } from './adapters/index.js';
import { loadSettings } from './environment.js';
import { startJobRunner } from './jobs/runner.js';
import { startServer } from './server.js';

const services = createAdapters(loadSettings());
const server = await startServer(services, { host: services.settings.host });
const jobRunner = startJobRunner(services);
services.logger.info({ port: server.port }, 'Server listening');

// The listeners stay, because npm repeats a signal that was sent to the whole process group.
const signal = await new Promise((resolve) => {
  process.on('SIGINT', resolve).on('SIGTERM', resolve);
});
services.logger.info({ signal }, 'Shutting down');
await Promise.all([server.stop(), jobRunner.stop()]);
await services.close();
