// The production entry point: settings, real adapters, HTTP server and job runner.
import { createAdapters } from './adapters/index.js';
import { loadSettings } from './environment.js';
import { startJobRunner } from './jobs/runner.js';
import { startServer } from './server.js';

const services = createAdapters(loadSettings());
const server = await startServer(services, { host: services.settings.host });
const jobRunner = startJobRunner(services);
services.logger.info({ port: server.port }, 'Server listening');

async function shutDown(signal) {
  services.logger.info({ signal }, 'Shutting down');
  await Promise.all([server.stop(), jobRunner.stop()]);
  await services.close();
}

process.once('SIGINT', shutDown);
process.once('SIGTERM', shutDown);
