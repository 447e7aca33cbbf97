// Recognizes sign names, and splits a pasted horoscope column into readings.
import { getReadingKey, SIGN_DETAILS, SIGNS } from './signs.js';
import { detectLanguage, normalizeText } from './text.js';

const SIGN_PATTERNS = {
  aries: /^(aries|mesha?|मे[षशस])$/,
  taurus: /^(taurus|[bv]r[iu]sh?(a|abha?)?|[वब]ृ[षशस]भ?)$/,
  gemini: /^(gemini|mithuna?|म[िी]थ[ुू]न)$/,
  cancer: /^(cancer|kark(a|ata?)?|कर्कट?)$/,
  leo: /^(leo|si(m|ng?)ha?|सि(ं|ङ्|म्)[हघ])$/,
  virgo: /^(virgo|kanya|कन्या)$/,
  libra: /^(libra|tula|त[ुू]ला)$/,
  scorpio: /^(scorpio|[bv]r[iu]sh?chika?|[वब]ृ[शषस]्च[िी]क)$/,
  sagittarius: /^(sagittarius|dhanu(sh?)?|धन[ुू])$/,
  capricorn: /^(capricorn|makara?|मकर)$/,
  aquarius: /^(aquarius|kumbha?|कु(म्|ं)भ)$/,
  pisces: /^(pisces|m(ee|i)na?|म[िी]न)$/,
};

// Any numbering or symbol, a word, and an optional "राशि". Typists use the visarga (ः) as a colon.
const LEADING_NAME =
  /^\P{L}*((?:(?!ः|रा[शस][िी])[\p{L}\p{M}])+)(?: *(?:रा[शस][िी]|rashi)(?=ः|[^\p{L}\p{M}]|$))?/iu;
const HEADING_END = /^ *([ः:：\t|,;/(–—।-]|$)/;
const LEADING_SEPARATORS = /^[ः :：|,;/–—।-]+/;
const LEADING_PARENTHESES = /^\([^)]{0,80}\)/;
const LEADING_SYLLABLES = /^([\u0904-\u0939][\u093e-\u094c]?([, ]+|$|(?=[ः:]))){6,}/;
const INVISIBLE_OR_MARKUP = /[\u200b\ufeff*]/g;
const LANGUAGE_CELL = /^(ne|en|nepali|english|नेपाली)$/i;

/** Returns `{ sign, remainder }` if `text` starts with the name of a sign, otherwise null. */
function matchLeadingSign(text) {
  const [prefix, word] = LEADING_NAME.exec(text) ?? [];
  const sign = word && SIGNS.find((candidate) => SIGN_PATTERNS[candidate].test(word.toLowerCase()));
  return sign ? { sign, remainder: text.slice(prefix.length) } : null;
}

/** Returns the sign that `text` names, such as "Leo", "सिंह राशि" or "सिंह (Leo)", or null. */
export function findSign(text) {
  const first = matchLeadingSign(normalizeText(text));
  if (!first) return null;
  const second = matchLeadingSign(first.remainder);
  if (second && second.sign !== first.sign) return null;
  return /\p{L}/u.test(stripHeadingDetails((second ?? first).remainder)) ? null : first.sign;
}

/** Removes what columns print between a sign and its reading: separators and name syllables. */
function stripHeadingDetails(text) {
  return [
    LEADING_SEPARATORS,
    LEADING_PARENTHESES,
    LEADING_SYLLABLES,
    LEADING_PARENTHESES,
    LEADING_SEPARATORS,
  ].reduce((remainder, pattern) => remainder.replace(pattern, '').trim(), text);
}

function matchHeading(line) {
  const first = matchLeadingSign(line);
  if (!first) return null;
  // A heading may name its sign twice, as in "मेष / Aries:".
  const second = matchLeadingSign(first.remainder);
  const heading =
    second?.sign === first.sign && HEADING_END.test(second.remainder) ? second : first;
  return { ...heading, hasSeparator: HEADING_END.test(heading.remainder) };
}

// A line such as "Leo is a good partner today" is a heading only if Leo has no heading with a separator.
function splitSections(lines) {
  const headings = lines.map(matchHeading);
  const separatedSigns = new Set(headings.map((heading) => heading?.hasSeparator && heading.sign));
  const sections = [];
  for (const [index, heading] of headings.entries()) {
    if (heading && (heading.hasSeparator || !separatedSigns.has(heading.sign))) {
      sections.push({ sign: heading.sign, lines: [heading.remainder] });
    } else {
      sections.at(-1)?.lines.push(lines[index]);
    }
  }
  return sections;
}

function cleanCell(cell) {
  const text = cell.replace(/\s+/g, ' ').trim();
  return stripHeadingDetails(text.replace(/^"(.*)"$/, (_, quoted) => quoted.replaceAll('""', '"')));
}

function readSection({ sign, lines }) {
  return lines
    .join(' ')
    .split('\t')
    .map(cleanCell)
    .filter((text) => /\p{L}/u.test(text) && !LANGUAGE_CELL.test(text))
    .map((text) => ({ sign, language: detectLanguage(text), text }));
}

/** Turns cells with the signs across the top into one line per sign. Other lines are unchanged. */
function transposeSignColumns(lines) {
  const rows = lines.map((line) => line.split('\t'));
  const headerIndex = rows.findIndex((cells) => cells.filter(findSign).length > 2);
  if (headerIndex < 0) return lines;
  const tableRows = rows.slice(headerIndex);
  return tableRows[0].map((_, index) => tableRows.map((cells) => cells[index]).join('\t'));
}

/**
 * Returns `{ readings, problems }` for paragraphs that each start with a sign, or for spreadsheet
 * cells. A reading is `{ sign, language, text }`. Text before the first sign is ignored.
 */
export function parseReadings(text) {
  const lines = text
    .normalize('NFC')
    .replace(INVISIBLE_OR_MARKUP, '')
    .replace(/\u00a0/g, ' ')
    .split(/\r\n?|\n/);
  const sections = splitSections(transposeSignColumns(lines));
  const readingsByKey = new Map();
  const problems = new Set();
  if (sections.length === 0)
    problems.add('No sign was found. Start each reading with its sign, as in "मेष: …".');

  for (const section of sections) {
    const signName = SIGN_DETAILS[section.sign].en;
    const readings = readSection(section);
    if (readings.length === 0) problems.add(`${signName} has no reading.`);
    for (const reading of readings) {
      const key = getReadingKey(reading);
      if (readingsByKey.has(key)) problems.add(`${signName} has two readings. The first is used.`);
      else readingsByKey.set(key, reading);
    }
  }
  return { readings: [...readingsByKey.values()], problems: [...problems] };
}
