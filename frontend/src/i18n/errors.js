import i18n from './index.js';
import { TRANSLATIONS_BY_AREA } from './translations.js';

/** Returns the reader's sentence for a failed request: any area's `errors.{error.code}` entry. */
export function translateError(error) {
  const keys = Object.keys(TRANSLATIONS_BY_AREA).map((area) => `${area}.errors.${error.code}`);
  return i18n.t([...keys, 'common.errors.unknown']);
}
