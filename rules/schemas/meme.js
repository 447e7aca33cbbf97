import { z } from 'zod';
import { createListSchema, createTextSchema, httpUrlSchema } from './common.js';

export const memeSchema = z.object({
  id: z.string(),
  imageUrl: z.string(),
  imagePlaceholder: z.string().describe('A base64 ThumbHash.'),
  width: z.int(),
  height: z.int(),
  altText: z.string(),
  publishedAt: z.iso.datetime(),
});

export const memeListSchema = createListSchema(memeSchema);

export const memeTextSchema = z.object({ altText: createTextSchema({ max: 500 }) });
export const memeRequestSchema = memeTextSchema.extend({ imageUrl: httpUrlSchema });
