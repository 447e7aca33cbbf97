// The request and response of every `POST /desk/imports/NAME` route.
import { z } from 'zod';

export const MAX_SPREADSHEET_BYTES = 2 * 1024 * 1024;
export const MAX_SPREADSHEET_ROWS = 5000;

export const importQuerySchema = z.object({ preview: z.stringbool().default(false) });

// `row` is the spreadsheet's row number and `column` its header; either is null if none applies.
const importProblemSchema = z.object({
  row: z.int().nullable(),
  column: z.string().nullable(),
  message: z.string(),
});

export function createImportResultSchema(itemSchema) {
  return z.object({ items: z.array(itemSchema), problems: z.array(importProblemSchema) });
}
