// Names of the lunar days: 1 to 15 are the waxing fortnight and 16 to 30 the waning one.
import { toAsciiDigits } from './numbers.js';

export const TITHI_COUNT = 30;
export const TITHI_NUMBERS = Array.from({ length: TITHI_COUNT }, (_, index) => index + 1);
const FULL_MOON = 15;

const NAMES = {
  en: {
    waxing: 'Shukla',
    waning: 'Krishna',
    fullMoon: 'Purnima',
    newMoon: 'Aunsi',
    days: 'Pratipada Dwitiya Tritiya Chaturthi Panchami Shashthi Saptami Ashtami Navami Dashami Ekadashi Dwadashi Trayodashi Chaturdashi',
  },
  ne: {
    waxing: 'शुक्ल',
    waning: 'कृष्ण',
    fullMoon: 'पूर्णिमा',
    newMoon: 'औंसी',
    days: 'प्रतिपदा द्वितीया तृतीया चतुर्थी पञ्चमी षष्ठी सप्तमी अष्टमी नवमी दशमी एकादशी द्वादशी त्रयोदशी चतुर्दशी',
  },
};

export function formatTithi(number, language) {
  const { waxing, waning, fullMoon, newMoon, days } = NAMES[language];
  if (number === FULL_MOON) return fullMoon;
  if (number === TITHI_COUNT) return newMoon;
  return `${number < FULL_MOON ? waxing : waning} ${days.split(' ')[(number - 1) % FULL_MOON]}`;
}

/** Returns the tithi that `text` gives by number or by its name in either language, or null. */
export function findTithi(text) {
  const typedNumber = Number(toAsciiDigits(text));
  if (TITHI_NUMBERS.includes(typedNumber)) return typedNumber;

  const name = text.toLowerCase();
  const hasName = (number) =>
    Object.keys(NAMES).some((language) => formatTithi(number, language).toLowerCase() === name);
  return TITHI_NUMBERS.find(hasName) ?? null;
}
