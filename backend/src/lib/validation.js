import { getParseOptions } from '@sarsarti/rules/schemas/messages.js';
import { ValidationError } from './errors.js';

const PARSE_OPTIONS = getParseOptions('en');
const MAX_REPORTED_ISSUES = 20;

/** Returns the parsed `input` or throws a ValidationError. `rootName` labels top-level issues. */
export function parseInput(schema, input, rootName = 'body') {
  const { data, error } = schema.safeParse(input, PARSE_OPTIONS);
  if (!error) return data;

  const fields = {};
  for (const issue of error.issues.slice(0, MAX_REPORTED_ISSUES)) {
    fields[issue.path.join('.') || rootName] ??= issue.message;
  }
  throw new ValidationError(fields);
}
