import { createListSchema, idParamsSchema } from '@sarsarti/rules/schemas/common.js';
import { sourceRequestSchema, sourceSchema } from '@sarsarti/rules/schemas/source.js';
import { toSinglePage } from '../../lib/pagination.js';
import {
  checkSource,
  createSource,
  deleteSource,
  listSources,
  updateSource,
} from '../../lib/sources/sources.js';

export const deskSourceRoutes = [
  {
    method: 'get',
    path: '/desk/sources',
    summary: 'List news feeds and rate sources, with the outcome of their last poll',
    permission: 'admin',
    response: createListSchema(sourceSchema),
    handle: async (services) => toSinglePage(await listSources(services)),
  },
  {
    method: 'post',
    path: '/desk/sources',
    summary: 'Add a source',
    permission: 'admin',
    body: sourceRequestSchema,
    status: 201,
    response: sourceSchema,
    handle: (services, { viewer, body }) => createSource(services, { actor: viewer, input: body }),
  },
  {
    method: 'put',
    path: '/desk/sources/:id',
    summary: 'Edit, pause or resume a source',
    permission: 'admin',
    params: idParamsSchema,
    body: sourceRequestSchema,
    response: sourceSchema,
    handle: (services, { viewer, params, body }) =>
      updateSource(services, { actor: viewer, id: params.id, input: body }),
  },
  {
    method: 'delete',
    path: '/desk/sources/:id',
    summary: 'Remove a source',
    permission: 'admin',
    params: idParamsSchema,
    handle: (services, { viewer, params }) => deleteSource(services, { actor: viewer, ...params }),
  },
  {
    method: 'post',
    path: '/desk/sources/:id/check',
    summary: 'Poll a source now',
    permission: 'admin',
    params: idParamsSchema,
    response: sourceSchema,
    handle: (services, { viewer, params }) => checkSource(services, { actor: viewer, ...params }),
  },
];
