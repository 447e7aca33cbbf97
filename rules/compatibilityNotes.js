// The sentences from which the default note of each pair of signs is composed.
import { SIGN_DETAILS } from './signs.js';

const STRENGTHS = {
  aries: { en: 'courage', ne: 'साहस' },
  taurus: { en: 'steadiness', ne: 'स्थिरता' },
  gemini: { en: 'curiosity', ne: 'जिज्ञासा' },
  cancer: { en: 'tenderness', ne: 'ममता' },
  leo: { en: 'confidence', ne: 'आत्मविश्वास' },
  virgo: { en: 'good sense', ne: 'सुझबुझ' },
  libra: { en: 'balance', ne: 'सन्तुलन' },
  scorpio: { en: 'devotion', ne: 'समर्पण' },
  sagittarius: { en: 'optimism', ne: 'उत्साह' },
  capricorn: { en: 'discipline', ne: 'अनुशासन' },
  aquarius: { en: 'fresh ideas', ne: 'नयाँ सोच' },
  pisces: { en: 'compassion', ne: 'करुणा' },
};

const PLANET_NAMES = {
  sun: { en: 'the Sun', ne: 'सूर्य' },
  moon: { en: 'the Moon', ne: 'चन्द्रमा' },
  mars: { en: 'Mars', ne: 'मंगल' },
  mercury: { en: 'Mercury', ne: 'बुध' },
  jupiter: { en: 'Jupiter', ne: 'बृहस्पति' },
  venus: { en: 'Venus', ne: 'शुक्र' },
  saturn: { en: 'Saturn', ne: 'शनि' },
};

const FRIENDSHIP_SENTENCES = {
  same: {
    en: 'Both are ruled by {rulers}, so they tend to want the same things.',
    ne: 'दुवैको स्वामी {rulers} भएकाले चाहना र सोच मिल्छ।',
  },
  'friend-friend': {
    en: 'Their rulers, {rulers}, are friends, so trust comes easily.',
    ne: 'राशिस्वामी {rulers} मित्र भएकाले विश्वास सजिलै बस्छ।',
  },
  'friend-neutral': {
    en: 'Their rulers, {rulers}, are on good terms, and warmth grows with time.',
    ne: 'राशिस्वामी {rulers}को सम्बन्ध राम्रो भएकाले समयसँगै आत्मीयता बढ्छ।',
  },
  'neutral-neutral': {
    en: 'Their rulers, {rulers}, are neutral, so the bond is what they make of it.',
    ne: 'राशिस्वामी {rulers} सम भएकाले सम्बन्ध आफ्नै प्रयासमा भर पर्छ।',
  },
  'enemy-friend': {
    en: 'Their rulers, {rulers}, see each other differently, so one may give more than the other.',
    ne: 'राशिस्वामी {rulers}को मित्रता एकतर्फी भएकाले एक जनाले बढी सम्झौता गर्नुपर्न सक्छ।',
  },
  'enemy-neutral': {
    en: 'Their rulers, {rulers}, are not close, so understanding takes patience.',
    ne: 'राशिस्वामी {rulers}बीच निकटता नभएकाले एकअर्कालाई बुझ्न धैर्य चाहिन्छ।',
  },
  'enemy-enemy': {
    en: 'Their rulers, {rulers}, pull in different directions, so opinions can clash.',
    ne: 'राशिस्वामी {rulers}को स्वभाव विपरीत भएकाले विचार बाझिन सक्छ।',
  },
};

// Indexed by the steps between the two signs.
const DISTANCE_SENTENCES = [
  {
    en: 'They understand each other quickly, and share the same blind spots.',
    ne: 'एकअर्कालाई छिट्टै बुझ्छन्, तर कमजोरी पनि उस्तै हुन सक्छ।',
  },
  {
    en: 'As neighbouring signs, they do well to agree early about money.',
    ne: 'छिमेकी राशि हुनाले खर्च र बचतबारे पहिल्यै सल्लाह गर्नु राम्रो।',
  },
  {
    en: 'Their positions favour friendship and shared gains.',
    ne: 'राशिको स्थितिले मित्रता र साझा लाभमा साथ दिन्छ।',
  },
  {
    en: 'Their positions favour a settled home and working together.',
    ne: 'राशिको स्थितिले घरपरिवार र काममा साथ दिन्छ।',
  },
  {
    en: 'It helps to talk openly about family plans and beliefs.',
    ne: 'परिवारका योजना र मान्यताबारे खुलेर कुरा गर्दा सहज हुन्छ।',
  },
  {
    en: 'Their daily habits differ, so small quarrels are best settled early.',
    ne: 'बानीबेहोरा फरक हुने हुँदा साना मनमुटाव बेलैमा मिलाउनु राम्रो।',
  },
  {
    en: 'As opposite signs, each has what the other lacks.',
    ne: 'आमनेसामनेका राशि हुनाले एकको कमी अर्कोले पूरा गर्छ।',
  },
];

function describeStrengths({ signA, signB }, language) {
  const [nameA, nameB] = [signA, signB].map((sign) => SIGN_DETAILS[sign][language]);
  const [strengthA, strengthB] = [signA, signB].map((sign) => STRENGTHS[sign][language]);
  const sentences =
    signA === signB
      ? { en: `Each brings ${strengthA}.`, ne: `यो जोडीमा दुवैतिर ${strengthA} हुन्छ।` }
      : {
          en: `${nameA} brings ${strengthA} and ${nameB} brings ${strengthB}.`,
          ne: `यो जोडीमा ${nameA}को ${strengthA} र ${nameB}को ${strengthB} जोडिन्छ।`,
        };
  return sentences[language];
}

export function composeNote({ rulers, friendship, distance, ...pair }, language) {
  const rulerNames = [...new Set(rulers)]
    .map((planet) => PLANET_NAMES[planet][language])
    .join(language === 'ne' ? ' र ' : ' and ');
  return [
    describeStrengths(pair, language),
    FRIENDSHIP_SENTENCES[friendship][language].replace('{rulers}', rulerNames),
    DISTANCE_SENTENCES[distance][language],
  ].join(' ');
}
