import { createInstance } from 'i18next';
import { formatNumber } from '@sarsarti/rules/numbers.js';
import { TRANSLATIONS_BY_AREA } from './translations.js';

// Replaces i18next's Intl formatter: every interpolated number gets the language's digits and lakh
// grouping. Pass a year as a string to keep it ungrouped.
const numberFormatter = {
  type: 'formatter',
  init() {},
  format: (value, format, language) =>
    Number.isFinite(value) ? formatNumber(value, language) : value,
};

function collectTranslations(language) {
  const areaEntries = Object.entries(TRANSLATIONS_BY_AREA);
  return {
    translation: Object.fromEntries(areaEntries.map(([name, area]) => [name, area[language]])),
  };
}

const i18n = createInstance();
i18n.use(numberFormatter).init({
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  resources: { en: collectTranslations('en'), ne: collectTranslations('ne') },
  interpolation: { escapeValue: false, alwaysFormat: true },
});

export default i18n;
