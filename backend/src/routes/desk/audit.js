import {
  auditEntrySchema,
  auditFilterOptionsSchema,
  auditQuerySchema,
} from '@sarsarti/rules/schemas/audit.js';
import { createListSchema } from '@sarsarti/rules/schemas/common.js';
import { getAuditFilterOptions, listAuditEntries } from '../../lib/auditQueries.js';

export const deskAuditRoutes = [
  {
    method: 'get',
    path: '/desk/audit',
    summary: 'List staff actions, newest first',
    permission: 'admin',
    query: auditQuerySchema,
    response: createListSchema(auditEntrySchema),
    handle: (services, { query }) => listAuditEntries(services, query),
  },
  {
    method: 'get',
    path: '/desk/audit/filters',
    summary: 'List the actors and actions that occur in the audit log',
    permission: 'admin',
    response: auditFilterOptionsSchema,
    handle: (services) => getAuditFilterOptions(services),
  },
];
