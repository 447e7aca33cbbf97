import {
  deskPackSchema,
  packParamsSchema,
  packRequestSchema,
} from '@sarsarti/rules/schemas/pack.js';
import { getDeskPack, publishPack } from '../../lib/packs/deskPacks.js';

export const deskPackRoutes = [
  {
    method: 'get',
    path: '/desk/packs/:date',
    summary: 'Get the pack of a date, with a suggestion',
    permission: 'editor',
    params: packParamsSchema,
    response: deskPackSchema,
    handle: (services, { params }) => getDeskPack(services, params),
  },
  {
    method: 'put',
    path: '/desk/packs/:date',
    summary: 'Publish or replace the pack of today or a later date',
    permission: 'editor',
    params: packParamsSchema,
    body: packRequestSchema,
    response: deskPackSchema,
    handle: (services, { viewer, params, body }) =>
      publishPack(services, { actor: viewer, ...params, ...body }),
  },
];
