// Starts from a valid request for each route, and replaces one value at a time with a bad one.
import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';
import { inspect } from 'node:util';
import fc from 'fast-check';
import { routes } from '../../backend/src/routes/index.js';
import { insertSharedRecords } from '../support/sampleRecords.js';
import { buildSampleRequest, sendSampleRequest } from '../support/sampleRequests.js';
import { listSchemaVariants } from '../support/sampleValues.js';
import { useTestServer } from '../support/useTestServer.js';

const SEED = 2083;
// Set BAD_INPUT_SAMPLE_SIZE=1000 to send every mutation that passes the schemas.
const ACCEPTED_SAMPLE_SIZE = Number(process.env.BAD_INPUT_SAMPLE_SIZE ?? 16);
const REJECTED_SAMPLE_SIZE = 3;
const STACK_TRACE_PATTERN = /\.js:\d+|node_modules/;

const BAD_VALUES = [
  ...['', 'unknown', '__proto__', 'x'.repeat(3000), '\u200d\u200d', '।।', '𝕏'.repeat(59)],
  ...['Text with a \0 in the middle of it', 'Text with a lone \ud800 in the middle of it'],
  "Text with 100% of ':*&|!\\ $1 {_} &#0;&#xD800;",
  ...[-1, 0, 0.5, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308, '९'.repeat(40)],
  ...[undefined, null, true, {}, [], [null], ['repeated', 'key']],
];

// These also replace a date, a time or a cursor.
const BAD_DATES = [
  ...['2027-02-30', '2083-13-01', '2083-09-32', '0000-00-00', '1900-01-01', '2199-12-31'],
  ...['2027-01-07T25:61:00Z', '1900-01-01T00:00:00+23:59', '9999999999999_a'],
];

function listPaths(value) {
  if (value === null || typeof value !== 'object') return [];
  const keys = Array.isArray(value) ? [0] : Object.keys(value);
  return keys.flatMap((key) => [[key], ...listPaths(value[key]).map((path) => [key, ...path])]);
}

function replaceAtPath(container, [key, ...remainingKeys], value) {
  if (key === undefined) return value;
  const copy = Array.isArray(container) ? [...container] : { ...container };
  copy[key] = replaceAtPath(container[key], remainingKeys, value);
  return copy;
}

function listBadValues(input, path) {
  const validValue = path.reduce((container, key) => container[key], input);
  const isDate = typeof validValue === 'string' && /^(\d{4}-|\d_)/.test(validValue);
  return isDate ? [...BAD_VALUES, ...BAD_DATES] : BAD_VALUES;
}

function listMutations(input) {
  const createMutation = (path, value) => ({
    path,
    value,
    input: replaceAtPath(input, path, value),
  });
  return listPaths(input)
    .filter((path) => path.length > 1 || path[0] === 'body')
    .flatMap((path) => listBadValues(input, path).map((value) => createMutation(path, value)));
}

function drawSample(items, maxSize) {
  const size = Math.min(items.length, maxSize);
  const arbitrary = fc.subarray(items, { minLength: size, maxLength: size });
  return fc.sample(arbitrary, { seed: SEED, numRuns: 1 })[0];
}

/** Every mutation meets the schemas here; those that pass reach the handler, so more are sent. */
function selectMutations(route, input) {
  const accepted = [];
  const rejected = [];
  for (const mutation of listMutations(input)) {
    const [part] = mutation.path;
    const isRejected = part === 'headers' || route[part]?.safeParse(mutation.input[part]).error;
    (isRejected ? rejected : accepted).push(mutation);
  }
  return [
    ...drawSample(accepted, ACCEPTED_SAMPLE_SIZE),
    ...drawSample(rejected, REJECTED_SAMPLE_SIZE),
  ];
}

describe('bad input', () => {
  const server = useTestServer();
  before(() => insertSharedRecords(server));

  async function findFailures(route, bodySchema) {
    const { token, input: validInput } = await buildSampleRequest(server, route, bodySchema);
    for (const part of ['params', 'query', 'body']) route[part]?.parse(validInput[part]);

    const failures = [];
    for (const { path, value, input } of selectMutations(route, validInput)) {
      const { status, text } = await sendSampleRequest(server.url, route, { token, input });
      if (status === 429) await server.db.rateLimit.deleteMany();
      if (status >= 500 || STACK_TRACE_PATTERN.test(text)) {
        failures.push(
          `${status} for ${path.join('.')} = ${inspect(value, { maxStringLength: 40 })}`,
        );
      }
    }
    return failures;
  }

  for (const route of routes) {
    it(`never makes ${route.method.toUpperCase()} ${route.path} fail`, async () => {
      for (const bodySchema of listSchemaVariants(route.body)) {
        assert.deepEqual(await findFailures(route, bodySchema), []);
      }
    });
  }
});
