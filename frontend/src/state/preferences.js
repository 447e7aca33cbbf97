// The reader's settings for this device. Change one with `usePreferences.setState`.
import { z } from 'zod';
import { LANGUAGES } from '@sarsarti/rules/schemas/common.js';
import { THEME_OPTIONS } from '@sarsarti/rules/schemas/notification.js';
import i18n from '../i18n/index.js';
import { platform } from '../services/platform.js';
import { createPersistedStore } from './persistedStore.js';

export { THEME_OPTIONS };
export const STORY_LANGUAGE_OPTIONS = [...LANGUAGES, 'both'];

export const usePreferences = createPersistedStore(
  'preferences',
  z.object({
    theme: z.enum(THEME_OPTIONS).catch('system'),
    // null follows the device's language.
    language: z.enum(LANGUAGES).nullable().catch(null),
    storyLanguage: z.enum(STORY_LANGUAGE_OPTIONS).catch('both'),
    isDataSaverOn: z.boolean().catch(false),
  }),
);

function applyLanguage() {
  const deviceLanguage = platform.device.getLanguageCode() === 'ne' ? 'ne' : 'en';
  const language = usePreferences.getState().language ?? deviceLanguage;
  if (language !== i18n.language) i18n.changeLanguage(language);
}

export const preferencesSubject = {
  stores: [usePreferences],
  start() {
    applyLanguage();
    usePreferences.subscribe(applyLanguage);
  },
};
