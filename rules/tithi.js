// Names of the lunar days: 1 to 15 are the waxing fortnight and 16 to 30 the waning one.

export const TITHI_COUNT = 30;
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
