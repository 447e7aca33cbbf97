import { z } from 'zod';
import { allowBlank } from '@sarsarti/rules/schemas/common.js';
import { withMessages } from '@sarsarti/rules/schemas/messages.js';

/** An optional cell that holds one of `choices`, a list of `[value, spellings]`, in any case. */
export function createChoiceCellSchema(choices) {
  const valuesBySpelling = new Map(
    choices.flatMap(([value, spellings]) =>
      spellings.map((spelling) => [spelling.toLowerCase(), value]),
    ),
  );
  const mainSpellings = choices.map(([, spellings]) => spellings[0]).join(', ');
  return allowBlank(
    z
      .string()
      .toLowerCase()
      .refine(
        (text) => valuesBySpelling.has(text),
        withMessages({ en: `Write one of: ${mainSpellings}.` }),
      )
      .transform((text) => valuesBySpelling.get(text)),
  );
}
