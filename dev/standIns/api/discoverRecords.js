// The in-memory API's records for Discover and the match centre.
import { HOUR_MS } from '@sarsarti/rules/nepalTime.js';
import { findRateItem } from '@sarsarti/rules/rates/catalog.js';
import { NO_PRICES } from '@sarsarti/rules/rates/prices.js';
import { SIGNS } from '@sarsarti/rules/signs.js';
import { getIllustrationUrl } from './storyRecords.js';
import { NOW, subtractFromNow, TODAY } from './time.js';

const PRICES_BY_CODE = {
  USD: { buy: '152.40', sell: '153.00', change: '0.25' },
  INR: { buy: '160.00', sell: '160.15', change: '0.00' },
  QAR: { buy: '41.80', sell: '41.96', change: '-0.04' },
  fine_gold: { price: '306800.00', tenGramPrice: '263030.00', change: '900.00' },
  tejabi_gold: {},
  silver: { price: '4750.00', tenGramPrice: '4072.50', change: '-15.00' },
  petrol: { price: '200.00' },
  diesel: { price: '188.00' },
  kerosene: { price: '188.00' },
};

export const RATES = Object.entries(PRICES_BY_CODE).map(([code, prices]) => {
  const { kind, label, nepaliLabel, unit } = findRateItem(code);
  const figures = { ...NO_PRICES, tenGramPrice: null, change: null, ...prices };
  return { kind, code, label, nepaliLabel, unit, ...figures, effectiveAt: NOW, checkedAt: NOW };
});

export const CALENDAR_INDEX = {
  corrections: {},
  dayOffRules: [{ startsOn: '2026-04-06', weekdays: [0, 6] }],
  publishedYears: [2083],
};

export const CALENDAR_EVENT = {
  id: 'maghe-sankranti',
  bsDate: '2083-10-01',
  nameEn: 'Maghe Sankranti',
  nameNe: 'माघे सङ्क्रान्ति',
  scope: 'national',
  isHoliday: true,
};

export const READINGS = SIGNS.flatMap((sign) => [
  { sign, date: TODAY, language: 'en', text: 'A good day to finish what you have started.' },
  { sign, date: TODAY, language: 'ne', text: 'थालेको काम सक्न आज राम्रो दिन छ।' },
]);

export const MEME = {
  id: 'meme',
  imageUrl: getIllustrationUrl('rhino'),
  imagePlaceholder: '',
  width: 1200,
  height: 1000,
  altText: 'A rhino after a third helping of dal bhat.',
  publishedAt: subtractFromNow(HOUR_MS),
};

export const POLL = {
  id: 'poll',
  date: TODAY,
  question: 'Tea or coffee on a winter morning?',
  options: [
    { id: 'tea', label: 'Tea', votes: 214 },
    { id: 'coffee', label: 'Coffee', votes: 85 },
  ],
  totalVotes: 299,
  closesAt: '2027-01-08T18:15:00.000Z',
};

export const MATCH = {
  id: 'match',
  teams: ['Nepal', 'Oman'],
  scores: ['182/4 (18.2)', ''],
  status: 'live',
  statusText: 'Nepal chose to bat',
  startsAt: subtractFromNow(2 * HOUR_MS),
  version: 1,
  title: '1st T20',
  venue: 'Kirtipur',
  source: 'newsroom',
  situation: null,
  liveSummary: null,
};
