import { idParamsSchema } from '@sarsarti/rules/schemas/common.js';
import {
  importedMatchSchema,
  matchChangesSchema,
  matchSchema,
  newMatchSchema,
  scorebookSchema,
} from '@sarsarti/rules/schemas/match.js';
import {
  eventParamsSchema,
  matchEventSchema,
  matchSetupSchema,
  newEventQuerySchema,
} from '@sarsarti/rules/schemas/matchEvent.js';
import { parseFile } from '../../lib/imports/fileParsing.js';
import { storeImportedMatch } from '../../lib/matches/cricsheetImport.js';
import { createMatch, deleteMatch, updateMatch } from '../../lib/matches/matchEditing.js';
import {
  addEvent,
  getScorebook,
  removeEvent,
  replaceEvent,
  saveSetup,
} from '../../lib/matches/scoring.js';
import { createImportRoute } from './importRoute.js';

export const deskMatchRoutes = [
  {
    method: 'post',
    path: '/desk/matches',
    summary: 'Add an upcoming match',
    permission: 'editor',
    body: newMatchSchema,
    response: matchSchema,
    status: 201,
    handle: (services, { viewer, body }) => createMatch(services, { actor: viewer, fields: body }),
  },
  {
    method: 'get',
    path: '/desk/matches/:id',
    summary: 'Get a match with its squads, toss and events',
    permission: 'editor',
    params: idParamsSchema,
    response: scorebookSchema,
    handle: (services, { params }) => getScorebook(services, params),
  },
  {
    method: 'patch',
    path: '/desk/matches/:id',
    summary: 'Change a match, or type its scores; typed values last until the next event',
    permission: 'editor',
    params: idParamsSchema,
    body: matchChangesSchema,
    response: matchSchema,
    handle: (services, { viewer, params, body }) =>
      updateMatch(services, { actor: viewer, id: params.id, changes: body }),
  },
  {
    method: 'delete',
    path: '/desk/matches/:id',
    summary: 'Delete a match',
    permission: 'editor',
    params: idParamsSchema,
    handle: (services, { viewer, params }) => deleteMatch(services, { actor: viewer, ...params }),
  },
  {
    method: 'put',
    path: '/desk/matches/:id/setup',
    summary: 'Set the overs, squads and toss of a match',
    permission: 'editor',
    params: idParamsSchema,
    body: matchSetupSchema,
    response: matchSchema,
    handle: (services, { viewer, params, body }) =>
      saveSetup(services, { actor: viewer, id: params.id, setup: body }),
  },
  {
    method: 'post',
    path: '/desk/matches/:id/events',
    summary: 'Score a ball or a ruling; repeating an event id changes nothing',
    permission: 'editor',
    params: idParamsSchema,
    query: newEventQuerySchema,
    body: matchEventSchema,
    response: matchSchema,
    handle: (services, { viewer, params, query, body }) =>
      addEvent(services, { actor: viewer, id: params.id, event: body, index: query.index }),
  },
  {
    method: 'put',
    path: '/desk/matches/:id/events/:eventId',
    summary: 'Correct an event',
    permission: 'editor',
    params: eventParamsSchema,
    body: matchEventSchema,
    response: matchSchema,
    handle: (services, { viewer, params: { id, eventId }, body }) =>
      replaceEvent(services, { actor: viewer, id, event: { ...body, id: eventId } }),
  },
  {
    method: 'delete',
    path: '/desk/matches/:id/events/:eventId',
    summary: 'Undo an event',
    permission: 'editor',
    params: eventParamsSchema,
    response: matchSchema,
    handle: (services, { viewer, params }) => removeEvent(services, { actor: viewer, ...params }),
  },
  createImportRoute({
    name: 'cricsheet',
    summary: 'Import a finished match from a Cricsheet JSON file',
    itemSchema: importedMatchSchema,
    parse: (services, { file }) => parseFile('cricsheet', file),
    store: (transaction, { items }) => storeImportedMatch(transaction, items[0]),
  }),
];
