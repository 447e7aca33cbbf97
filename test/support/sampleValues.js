// Generates a valid input from a zod schema.
import { TEST_DATE, TEST_START_TIME } from './clock.js';

const SCALAR_CANDIDATES = [
  'A sentence that is long enough for a summary',
  'aries',
  TEST_DATE,
  TEST_START_TIME,
  '2083-09',
  'reader@example.com',
  '123456',
  '182/4 (18.2)',
  false,
  'false',
  0,
  1,
  5,
  2084,
];

function unwrapSchema(schema) {
  const { type, innerType, in: input, out: output } = schema.def;
  if (innerType) return unwrapSchema(innerType);
  if (type === 'pipe') return unwrapSchema(input.def.type === 'transform' ? output : input);
  return schema;
}

/** Returns the options of a union, or else `schema` alone. */
export const listSchemaVariants = (schema) => schema?.def.options ?? [schema];

/** `builders` maps a field name to a function that supplies its value, at any depth. */
export async function generateValue(schema, builders) {
  const { type, shape, element, entries = {}, values = [] } = unwrapSchema(schema).def;
  if (type === 'object') {
    const object = {};
    for (const [name, fieldSchema] of Object.entries(shape)) {
      object[name] = await (builders[name]
        ? builders[name]()
        : generateValue(fieldSchema, builders));
    }
    return object;
  }

  const isValid = (candidate) => schema.safeParse(candidate).success;
  if (type === 'array') {
    const item = await generateValue(element, builders);
    return [[item], [item, item]].find(isValid);
  }
  return [...Object.values(entries), ...values, ...SCALAR_CANDIDATES].find(isValid);
}
