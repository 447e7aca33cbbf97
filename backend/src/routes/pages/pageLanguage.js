// The language of a page that exists in both: `?language=`, else the browser's preference.
import { z } from 'zod';
import { allowBlank, languageSchema } from '@sarsarti/rules/schemas/common.js';

export const languageQuerySchema = z.object({ language: allowBlank(languageSchema) });

export function getPageLanguage({ query, request }) {
  return query.language ?? (request.acceptsLanguages('en', 'ne') || 'en');
}
