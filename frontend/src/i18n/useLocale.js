import { create } from 'zustand';
import i18n from './index.js';

const buildLocale = (language) => ({ t: i18n.getFixedT(language), language });

/** Returns the translate function and the app's language, which the rules' formatters take. */
export const useLocale = create((setState) => {
  i18n.on('languageChanged', (language) => setState(buildLocale(language)));
  return buildLocale(i18n.language);
});
