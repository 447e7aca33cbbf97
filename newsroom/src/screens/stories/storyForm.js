// Converts between a story and the values of the editor's form.
import { z } from 'zod';
import { parseDate } from '@sarsarti/rules/dateParsing.js';
import { toNepalDate, toNepalTime } from '@sarsarti/rules/nepalTime.js';
import { storyRequestSchema } from '@sarsarti/rules/schemas/deskStory.js';
import { detectLanguage } from '@sarsarti/rules/text.js';

export const FIELD_LABELS = {
  title: 'Headline',
  summary: 'Summary',
  body: 'Longer text',
  category: 'Category',
  language: 'Language',
  sourceName: 'Source or byline',
  sourceUrl: 'Source link',
  imageUrls: 'Photos',
  photoCredit: 'Photo credit',
  isBreaking: 'Breaking news',
  correctionNote: 'Correction note',
  isScheduled: 'Publish later',
  scheduledDate: 'Date',
  scheduledTime: 'Nepal time',
};

export const hasBeenPublished = (story) => Boolean(story?.publishedAt);
export const detectStoryLanguage = ({ title, summary }) => detectLanguage(`${title} ${summary}`);

export function toFormValues(story = {}) {
  const { language, scheduledAt } = story;
  return {
    title: story.title ?? '',
    summary: story.summary ?? '',
    body: story.body ?? '',
    category: story.category ?? 'national',
    language: language && language !== detectStoryLanguage(story) ? language : 'auto',
    sourceName: story.sourceName ?? '',
    sourceUrl: story.sourceUrl ?? '',
    imageUrls: story.imageUrls ?? [],
    photoCredit: story.photoCredit ?? '',
    isBreaking: story.isBreaking ?? false,
    correctionNote: story.correctionNote ?? '',
    isScheduled: Boolean(scheduledAt),
    scheduledDate: scheduledAt ? toNepalDate(scheduledAt) : '',
    scheduledTime: scheduledAt ? toNepalTime(scheduledAt) : '',
  };
}

/** Returns the fields of `values` that differ from `baseValues`. */
export function findChanges(baseValues, values) {
  const isChanged = (name) => JSON.stringify(values[name]) !== JSON.stringify(baseValues[name]);
  const changedNames = Object.keys(FIELD_LABELS).filter(isChanged);
  return Object.fromEntries(changedNames.map((name) => [name, values[name]]));
}

function toStoryRequest(values, corrections) {
  const { date = '' } = parseDate(values.scheduledDate, { corrections });
  const time = values.scheduledTime.trim().padStart('HH:MM'.length, '0');
  const scheduledAt = `${date}T${time}:00+05:45`;
  return {
    ...values,
    language: values.language === 'auto' ? detectStoryLanguage(values) : values.language,
    scheduledAt: values.status === 'scheduled' ? scheduledAt : null,
  };
}

export function createStoryFormSchema(corrections) {
  return z.preprocess((values) => toStoryRequest(values, corrections), storyRequestSchema);
}

export function getFieldProps(form, name) {
  const error = form.formState.errors[name]?.message;
  return { label: FIELD_LABELS[name], error, ...form.register(name) };
}
