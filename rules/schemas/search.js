import { z } from 'zod';
import { createTextSchema, cursorSchema } from './common.js';
import { categoryFilterSchema } from './story.js';

export const MIN_SEARCH_LENGTH = 2;
export const MAX_SEARCH_LENGTH = 200;

export const searchTextSchema = createTextSchema({
  min: MIN_SEARCH_LENGTH,
  max: MAX_SEARCH_LENGTH,
});

export const searchQuerySchema = z.object({
  q: searchTextSchema,
  category: categoryFilterSchema,
  cursor: cursorSchema,
});
