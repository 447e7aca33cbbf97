// Generates the OpenAPI description from the route definitions.
import { OpenApiGeneratorV31, OpenAPIRegistry } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import { PERMISSIONS } from '../middleware/access.js';

const errorSchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  }),
});
const uploadSchema = z.object({ file: z.string().meta({ format: 'binary' }) });

const BEARER = { bearer: [] };
const SECURITY_BY_PERMISSION = { anonymous: [], public: [{}, BEARER], reader: [{}, BEARER] };

const describeContent = (mediaType, schema) => ({ content: { [mediaType]: { schema } } });

function describeRequestBody(route) {
  if (route.getMaxFileBytes) return describeContent('multipart/form-data', uploadSchema);
  return route.body && describeContent('application/json', route.body);
}

function describeSuccess({ contentType, response, status = 200 }) {
  if (!contentType && !response) return { 204: { description: 'No content' } };
  const content = describeContent(contentType ?? 'application/json', response ?? z.string());
  return { [status]: { description: 'Success', ...content } };
}

function generateDocument(routes, publicUrl) {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'bearer', { type: 'http', scheme: 'bearer' });
  for (const route of routes) {
    registry.registerPath({
      method: route.method,
      path: route.path.replace(/:(\w+)/g, '{$1}'),
      summary: route.summary,
      description: `Permission: ${PERMISSIONS[route.permission]}`,
      security: SECURITY_BY_PERMISSION[route.permission] ?? [BEARER],
      request: { params: route.params, query: route.query, body: describeRequestBody(route) },
      responses: {
        ...describeSuccess(route),
        default: { description: 'Error', ...describeContent('application/json', errorSchema) },
      },
    });
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Sarsarti API', version: '1.0.0' },
    servers: [{ url: publicUrl }],
  });
}

export function createOpenApiRoute(routes) {
  let document;
  return {
    method: 'get',
    path: '/openapi.json',
    summary: 'Get the OpenAPI description',
    permission: 'anonymous',
    response: z.looseObject({ openapi: z.string() }),
    handle({ settings }) {
      document ??= generateDocument(routes, settings.publicUrl);
      return document;
    },
  };
}
