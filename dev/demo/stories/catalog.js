// The demo stories, all fictional. An entry in a category file has an `id`, a `title`, a `summary`
// and `illustrations` (names, cover first), and optionally `body` (paragraphs), `sourceUrl` and
// `correctionNote`. Each file alternates between English and Nepali, newest first.
import { MINUTE_MS } from '@sarsarti/rules/nepalTime.js';
import { detectLanguage } from '@sarsarti/rules/text.js';
import { INTERNATIONAL_STORIES } from './international.js';
import { NATIONAL_STORIES } from './national.js';
import { PHOTOGRAPHY_STORIES } from './photography.js';
import { POLITICS_STORIES } from './politics.js';
import { SPORTS_STORIES } from './sports.js';
import { WORLD_STORIES } from './world.js';

const ENTRIES_BY_CATEGORY = {
  national: NATIONAL_STORIES,
  photography: PHOTOGRAPHY_STORIES,
  sports: SPORTS_STORIES,
  international: INTERNATIONAL_STORIES,
  politics: POLITICS_STORIES,
  world: WORLD_STORIES,
};
const SOURCE_NAMES = { en: 'Sarsarti desk', ne: 'सरसर्ती डेस्क' };
const PHOTO_CREDITS = { en: 'Sarsarti studio', ne: 'सरसर्ती स्टुडियो' };

/** Takes one entry from each category in turn. */
function interleaveCategories() {
  return Object.entries(ENTRIES_BY_CATEGORY)
    .flatMap(([category, entries]) => entries.map((entry, index) => ({ entry, category, index })))
    .sort((first, second) => first.index - second.index)
    .map(({ entry, category }) => ({ ...entry, category }));
}

/** Grows quadratically, from 4 minutes for the first story to about two days for the last. */
function computeAgeMs(feedIndex) {
  return Math.round(4 + feedIndex * 8 + feedIndex ** 2 / 2) * MINUTE_MS;
}

function buildStory(entry, feedIndex) {
  const language = detectLanguage(entry.title);
  return {
    ...entry,
    language,
    body: entry.body?.join('\n\n'),
    sourceName: SOURCE_NAMES[language],
    photoCredit: entry.category === 'photography' ? PHOTO_CREDITS[language] : null,
    ageMs: computeAgeMs(feedIndex),
  };
}

/** In feed order. Every property except `illustrations` and `ageMs` is a Story column. */
export const DEMO_STORIES = interleaveCategories().map(buildStory);
