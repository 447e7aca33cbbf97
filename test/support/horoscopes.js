import { SIGN_DETAILS, SIGNS } from '@sarsarti/rules/signs.js';
import { TEST_DATE } from './clock.js';

/** A Nepali column of all 12 readings, as an editor pastes it. */
export const PASTED_HOROSCOPES = SIGNS.map(
  (sign) => `${SIGN_DETAILS[sign].ne}: आज ${SIGN_DETAILS[sign].ne}लाई लाभ हुनेछ।`,
).join('\n\n');

export function publishReadings(editor, readings, date = TEST_DATE) {
  return editor.patch(`/desk/horoscopes/${date}`, { readings }).expect(200);
}
