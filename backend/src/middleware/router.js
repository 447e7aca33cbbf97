// Turns route definitions into an Express router. A route definition has:
//
//   method, path, summary
//   permission            a key of PERMISSIONS
//   params, query, body   zod schemas; `handle` receives the parsed values under the same names
//   getMaxFileBytes       (viewer) => limit, for a multipart route; `handle` receives `file`
//   response, status      the zod schema of the JSON result, and its status if not 200;
//                         a route without a response schema answers 204
//   contentType           for a non-JSON route, whose `handle` writes to `response` itself
//   handle                (services, { viewer, deviceId, params, query, body, file, ... }) => result
import { Router } from 'express';
import { JsonPayload } from '../lib/jsonPayload.js';
import { parseInput } from '../lib/validation.js';
import { enforcePermission, enforceWriteLimit, identifyCaller, PERMISSIONS } from './access.js';
import { readJsonBody, readUploadedFile } from './requestBody.js';

async function readInput(route, { request, response, viewer }) {
  const { params, query, body, getMaxFileBytes } = route;
  return {
    params: params && parseInput(params, request.params),
    query: query && parseInput(query, request.query),
    body: body && parseInput(body, await readJsonBody(request, response)),
    file: getMaxFileBytes && (await readUploadedFile(request, response, getMaxFileBytes(viewer))),
  };
}

function sendPayload(request, response, payload) {
  const acceptsGzip = request.acceptsEncodings('gzip', 'identity') === 'gzip';
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  if (acceptsGzip) response.setHeader('Content-Encoding', 'gzip');
  response.end(acceptsGzip ? payload.gzipBuffer : payload.buffer);
}

function createHandler(route, services) {
  return async (request, response) => {
    // Apps derive "today" from this header, because a phone's own clock may be wrong.
    response.setHeader('Date', services.clock.now().toUTCString());
    response.setHeader('Cache-Control', 'private, no-cache');

    const caller = await identifyCaller(services, request, route.permission);
    enforcePermission(route.permission, caller);
    if (route.method !== 'get') await enforceWriteLimit(services, caller, request.ip);

    const context = { ...caller, request, response };
    const result = await route.handle(services, {
      ...context,
      ...(await readInput(route, context)),
    });
    if (route.contentType) return;
    if (result instanceof JsonPayload) sendPayload(request, response, result);
    else if (route.response) response.status(route.status ?? 200).json(result);
    else response.status(204).end();
  };
}

export function createRouter(routes, services) {
  const router = Router();
  for (const route of routes) {
    if (!Object.hasOwn(PERMISSIONS, route.permission)) {
      throw new Error(
        `Route ${route.method} ${route.path} has invalid permission "${route.permission}".`,
      );
    }
    router[route.method](route.path, createHandler(route, services));
  }
  return router;
}
