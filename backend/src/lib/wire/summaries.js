// Turns a feed's teaser into a card summary of whole sentences.
import { MAX_SUMMARY_LENGTH } from '@sarsarti/rules/schemas/deskStory.js';
import { MAX_SUMMARY_WORDS } from '@sarsarti/rules/schemas/story.js';
import { countCharacters, countWords, truncateWords } from '@sarsarti/rules/text.js';
import { removeDateline } from './datelines.js';

const MAX_TEASER_LENGTH = 3000;

const BOILERPLATE =
  / ?(?:The post .+ (?:appeared first|first appeared) on .+|(?:Continue reading|Read [Mm]ore|पूरा पढ्नुहोस्).{0,200})$/;
// A teaser that was truncated by byte count ends in a replacement character.
const TRUNCATION_MARK = /\ufffd? ?(?:[[(](?:…|\.{3})[\])]|…|\.{3,5})$|\ufffd$/;
const SENTENCE_END = /(?:[।॥]|(?<=[\u0900-\u0963] ?)\|)[’”)]*|[.?!]['"’”)]*(?= \P{Ll}|$)/gu;
// An initial, a title or a short month name; in Devanagari, a period only ever abbreviates (डा.).
const ABBREVIATION =
  /(?:(?:^|\P{L})(?:\p{L}|Mrs?|Ms|Dr|Prof|Gen|Lt|Col|Capt|St|Mt|No|Rs|Jr|Sr|vs|Pvt|Jan|Feb|Aug|Sept?|Oct|Nov|Dec)|[\u0900-\u0963])$/u;
const OPEN_QUOTATION = /‘[^’']*$|“[^”"]*$/;

/** Returns each prefix of `text` that ends with a whole sentence, shortest first. */
function listSentencePrefixes(text) {
  const isAbbreviation = (match) =>
    match[0] === '.' && ABBREVIATION.test(text.slice(0, match.index).split(' ').at(-1));
  return [...text.matchAll(SENTENCE_END)]
    .filter((match) => match.index < MAX_SUMMARY_LENGTH && !isAbbreviation(match))
    .map((match) => text.slice(0, match.index + match[0].length));
}

const fitsOnCard = (text) =>
  countWords(text) <= MAX_SUMMARY_WORDS && countCharacters(text) <= MAX_SUMMARY_LENGTH;

/** Truncates `text` at a word, so that it has at most `maxLength` characters with its ellipsis. */
export function truncateCharacters(text, maxLength) {
  if (countCharacters(text) <= maxLength) return text;
  const prefix = [...text].slice(0, maxLength - 1).join('');
  return `${prefix.replace(/ \S*$/, '')}…`;
}

/** Ends in an ellipsis only when not even the first sentence is complete and short enough. */
export function buildSummary(teaser) {
  const markedText = removeDateline(teaser.slice(0, MAX_TEASER_LENGTH)).replace(BOILERPLATE, '');
  const text = markedText.replace(TRUNCATION_MARK, '');
  if (countWords(text) === 0) return '';

  const isTruncated = text !== markedText;
  if (!isTruncated && text.endsWith('.') && fitsOnCard(text)) return text;

  const prefixes = listSentencePrefixes(text).filter(fitsOnCard);
  if (prefixes.length > 0) {
    return prefixes.findLast((prefix) => !OPEN_QUOTATION.test(prefix)) ?? prefixes.at(-1);
  }
  const fragment = truncateWords(isTruncated ? `${text}…` : text, MAX_SUMMARY_WORDS);
  return truncateCharacters(fragment, MAX_SUMMARY_LENGTH);
}
