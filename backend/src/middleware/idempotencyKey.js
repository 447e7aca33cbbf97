import { allowBlank, createTextSchema } from '@sarsarti/rules/schemas/common.js';
import { parseInput } from '../lib/validation.js';

const HEADER_NAME = 'Idempotency-Key';
const keySchema = allowBlank(createTextSchema({ max: 200 }));

/** Returns the request's Idempotency-Key header, or null. */
export function readIdempotencyKey(request) {
  return parseInput(keySchema, request.get(HEADER_NAME), HEADER_NAME);
}
