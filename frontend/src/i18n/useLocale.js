import { useTranslation } from 'react-i18next';
import i18n from './index.js';

/** Returns the translate function and the app's language, which the rules' formatters take. */
export function useLocale() {
  const { t } = useTranslation(undefined, { i18n });
  return { t, language: i18n.language };
}
