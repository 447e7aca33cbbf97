export const LANGUAGE_NAMES = { ne: 'Nepali', en: 'English' };
