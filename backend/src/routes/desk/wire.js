import { createListSchema, idParamsSchema } from '@sarsarti/rules/schemas/common.js';
import { deskStorySchema } from '@sarsarti/rules/schemas/deskStory.js';
import {
  feedImportQuerySchema,
  feedImportResultSchema,
  MAX_FEED_BYTES,
  wireAcceptanceSchema,
  wireItemSchema,
  wireQuerySchema,
} from '@sarsarti/rules/schemas/wire.js';
import { importFeedFile } from '../../lib/wire/feedImport.js';
import {
  acceptWireItem,
  dismissWireItem,
  listWireItems,
  restoreWireItem,
} from '../../lib/wire/triage.js';

export const deskWireRoutes = [
  {
    method: 'get',
    path: '/desk/wire',
    summary: 'List the wire items that await a decision, newest first',
    permission: 'editor',
    query: wireQuerySchema,
    response: createListSchema(wireItemSchema),
    handle: (services, { query }) => listWireItems(services, query),
  },
  {
    method: 'post',
    path: '/desk/wire/:id/story',
    summary: 'Publish a wire item, or make it a draft story',
    permission: 'editor',
    params: idParamsSchema,
    body: wireAcceptanceSchema,
    status: 201,
    response: deskStorySchema,
    handle: (services, { viewer, params, body }) =>
      acceptWireItem(services, { actor: viewer, id: params.id, edits: body }),
  },
  {
    method: 'put',
    path: '/desk/wire/:id/dismissal',
    summary: 'Dismiss a wire item',
    permission: 'editor',
    params: idParamsSchema,
    handle: (services, { viewer, params }) =>
      dismissWireItem(services, { actor: viewer, ...params }),
  },
  {
    method: 'delete',
    path: '/desk/wire/:id/dismissal',
    summary: 'Return a dismissed item to the wire',
    permission: 'editor',
    params: idParamsSchema,
    handle: (services, { viewer, params }) =>
      restoreWireItem(services, { actor: viewer, ...params }),
  },
  {
    method: 'post',
    path: '/desk/imports/feed',
    summary: 'Add the new items of an RSS or Atom file to the wire; `problems` lists skipped ones',
    permission: 'editor',
    query: feedImportQuerySchema,
    getMaxFileBytes: () => MAX_FEED_BYTES,
    response: feedImportResultSchema,
    handle: (services, { viewer, file, query }) =>
      importFeedFile(services, { actor: viewer, file, ...query }),
  },
];
