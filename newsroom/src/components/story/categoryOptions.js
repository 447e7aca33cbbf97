import { CATEGORY_NAMES } from '@sarsarti/rules/categoryNames.js';
import { NEWS_CATEGORIES } from '@sarsarti/rules/schemas/story.js';

export const CATEGORY_OPTIONS = NEWS_CATEGORIES.map((value) => ({
  value,
  label: CATEGORY_NAMES.en[value],
}));
