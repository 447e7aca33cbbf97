import {
  createImportResultSchema,
  importQuerySchema,
  MAX_SPREADSHEET_BYTES,
} from '@sarsarti/rules/schemas/imports.js';
import { runImport } from '../../lib/imports/runImport.js';

/**
 * Defines `POST /desk/imports/NAME`, which answers `{ items, problems }`. With `?preview=true` it
 * stores nothing; otherwise any problem makes it a 422, and a stored import is audited.
 *
 *   itemSchema   the response schema of one item
 *   queryShape   zod schemas of query parameters besides `preview`
 *   parse        (services, { file, query, corrections }) => { items, problems }
 *   store        (services, { actor, items, query, corrections }), called in a transaction
 */
export function createImportRoute({ name, summary, itemSchema, queryShape = {}, parse, store }) {
  return {
    method: 'post',
    path: `/desk/imports/${name}`,
    summary,
    permission: 'editor',
    query: importQuerySchema.extend(queryShape),
    getMaxFileBytes: () => MAX_SPREADSHEET_BYTES,
    response: createImportResultSchema(itemSchema),
    handle: (services, { viewer, file, query }) =>
      runImport(services, { name, parse, store, actor: viewer, file, query }),
  };
}
