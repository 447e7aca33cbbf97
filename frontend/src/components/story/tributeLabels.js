// The lines around the name on a condolence or congratulations post.
import { convertAdToBs } from '@sarsarti/rules/bikramSambat.js';
import { formatAdDate, formatBsDate } from '@sarsarti/rules/dateFormats.js';
import { joinLabels } from '../../utils/joinLabels.js';

/** "In loving memory", or "Congratulations on your wedding" */
export function formatTributeHeading({ postType, postFields }, t) {
  return postType === 'condolence'
    ? t('community.memorialHeading')
    : t(`community.congratulationsHeadings.${postFields.occasion}`);
}

/** "20 Poush 2083 · 4 January 2027" */
export function formatDualDate(adDate, language, bsCorrections) {
  const bsDate = convertAdToBs(adDate, bsCorrections);
  return joinLabels([bsDate && formatBsDate(bsDate, language), formatAdDate(adDate, language)]);
}

/** Returns the lines under the name: "Aged 82 · Tansen" and the date for a memorial, else none. */
export function formatTributeDetails({ postType, postFields }, { t, language }, bsCorrections) {
  if (postType !== 'condolence') return [];
  const { age, place, dateOfPassing } = postFields;
  return [
    joinLabels([age > 0 && t('community.aged', { age }), place.replace(/\s+/g, ' ')]),
    formatDualDate(dateOfPassing, language, bsCorrections),
  ];
}
