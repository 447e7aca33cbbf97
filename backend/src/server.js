// Builds the Express app from the services it is given, and starts and stops its HTTP server.
import { once } from 'node:events';
import { createServer } from 'node:http';
import compression from 'compression';
import cors from 'cors';
import express from 'express';
import { LIVE_NOTIFY_CHANNEL } from './lib/liveMessages.js';
import { createErrorHandler, rejectUnknownRoute } from './middleware/errors.js';
import { serveNewsroom } from './middleware/newsroom.js';
import { createRequestLogger } from './middleware/requestLog.js';
import { createRouter } from './middleware/router.js';
import { createSecurityHeaders } from './middleware/securityHeaders.js';
import { routes } from './routes/index.js';
import { attachLiveSocket } from './routes/live.js';

const SHUTDOWN_TIMEOUT_MS = 10_000;

function createApp(services) {
  const app = express();
  app.set('trust proxy', services.settings.trustedProxyCount);
  app.use(createRequestLogger(services.logger));
  app.use(createSecurityHeaders(services.settings));
  // Any origin is safe to allow because credentials travel in a header, never in a cookie.
  app.use(cors({ maxAge: 86_400, exposedHeaders: ['Date', 'Retry-After'] }));
  app.use(compression());
  app.use(createRouter(routes, services));
  app.use('/newsroom', serveNewsroom());
  app.use(rejectUnknownRoute);
  app.use(createErrorHandler(services.logger));
  return app;
}

export async function startServer(services, { host } = {}) {
  const httpServer = createServer(createApp(services));
  httpServer.listen(services.settings.port, host);
  await once(httpServer, 'listening');
  const liveSocket = attachLiveSocket(httpServer, services);
  await services.databaseListener.start([LIVE_NOTIFY_CHANNEL]);

  /** Lets requests in progress finish, for up to `timeoutMs`. */
  async function stop({ timeoutMs = SHUTDOWN_TIMEOUT_MS } = {}) {
    const timer = setTimeout(() => httpServer.closeAllConnections(), timeoutMs);
    liveSocket.close();
    httpServer.close();
    await Promise.all([once(httpServer, 'close'), services.databaseListener.stop()]);
    clearTimeout(timer);
  }

  return { port: httpServer.address().port, stop };
}
