import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { LANGUAGES } from '@sarsarti/rules/schemas/common.js';
import { MAX_SUMMARY_WORDS, NEWS_CATEGORIES } from '@sarsarti/rules/schemas/story.js';
import { countCharacters, countWords } from '@sarsarti/rules/text.js';
import { DEMO_STORIES } from './catalog.js';

function assertEveryStory(stories, predicate) {
  const failingIds = stories.filter((story, index) => !predicate(story, index)).map(({ id }) => id);
  assert.deepEqual(failingIds, []);
}

function filterStories(category, language) {
  return DEMO_STORIES.filter(
    (story) =>
      ['all', story.category].includes(category) && ['both', story.language].includes(language),
  );
}

describe('DEMO_STORIES', () => {
  it('has unique ids', () => {
    assert.equal(new Set(DEMO_STORIES.map(({ id }) => id)).size, DEMO_STORIES.length);
  });

  it('has at least five stories in each category and language', () => {
    for (const category of NEWS_CATEGORIES) {
      for (const language of LANGUAGES) {
        assert.ok(filterStories(category, language).length >= 5, `${category}, ${language}`);
      }
    }
  });

  it('has summaries of 45 to 60 words', () => {
    assertEveryStory(DEMO_STORIES, ({ summary }) => {
      const wordCount = countWords(summary);
      return wordCount >= 45 && wordCount <= MAX_SUMMARY_WORDS;
    });
  });

  it('has headlines under 100 characters', () => {
    assertEveryStory(DEMO_STORIES, ({ title }) => countCharacters(title) < 100);
  });

  it('has no body shorter than its summary', () => {
    assertEveryStory(
      DEMO_STORIES,
      ({ body, summary }) => !body || countWords(body) > countWords(summary),
    );
  });

  it('gives each photography story a gallery of 2 to 4 pictures', () => {
    assertEveryStory(
      filterStories('photography', 'both'),
      ({ illustrations }) => illustrations.length >= 2 && illustrations.length <= 4,
    );
  });

  it('repeats no picture on adjacent cards, under any feed filter', () => {
    for (const category of ['all', ...NEWS_CATEGORIES]) {
      for (const language of ['both', ...LANGUAGES]) {
        const stories = filterStories(category, language);
        assertEveryStory(stories, ({ illustrations }, index) =>
          illustrations.every((name) => !stories[index + 1]?.illustrations.includes(name)),
        );
      }
    }
  });
});
