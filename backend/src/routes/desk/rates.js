import { idParamsSchema } from '@sarsarti/rules/schemas/common.js';
import {
  heldReadingDecisionSchema,
  importedRateSchema,
  rateDaySchema,
  rateDeskSchema,
  rateImportQuerySchema,
  ratePublicationSchema,
} from '@sarsarti/rules/schemas/rate.js';
import { confirmRates, getRateDesk, publishRates } from '../../lib/rates/desk.js';
import { decideHeldReading } from '../../lib/rates/heldReadings.js';
import { previewRateImport, storeRateImport } from '../../lib/rates/rateImport.js';
import { createImportRoute } from './importRoute.js';

export const deskRateRoutes = [
  {
    method: 'get',
    path: '/desk/rates',
    summary: 'Get the rates in force on a date, their status and the held readings',
    permission: 'editor',
    query: rateDaySchema,
    response: rateDeskSchema,
    handle: (services, { query }) => getRateDesk(services, query),
  },
  {
    method: 'post',
    path: '/desk/rates',
    summary: 'Publish prices; a jump or a buy above a sell is a 409 unless allowAnomalies is set',
    permission: 'editor',
    body: ratePublicationSchema,
    handle: (services, { viewer, body }) => publishRates(services, { actor: viewer, ...body }),
  },
  {
    method: 'post',
    path: '/desk/rates/confirmation',
    summary: 'Confirm that the prices of one kind have not changed',
    permission: 'editor',
    body: rateDaySchema,
    handle: (services, { viewer, body }) => confirmRates(services, { actor: viewer, ...body }),
  },
  {
    method: 'post',
    path: '/desk/rates/held/:id/decision',
    summary: 'Accept or dismiss a held reading',
    permission: 'editor',
    params: idParamsSchema,
    body: heldReadingDecisionSchema,
    handle: (services, { viewer, params, body }) =>
      decideHeldReading(services, { actor: viewer, id: params.id, decision: body.decision }),
  },
  createImportRoute({
    name: 'rates',
    summary: "Import rates from a spreadsheet or from a source's JSON file",
    itemSchema: importedRateSchema,
    queryShape: rateImportQuerySchema.shape,
    parse: previewRateImport,
    store: storeRateImport,
  }),
];
