import { formatNumber } from '@sarsarti/rules/numbers.js';

/** Formats a count with its noun, as "1 story" or "1,200 stories". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count, 'en')} ${count === 1 ? singular : plural}`;
}
