// Recognizes rate items and their units by the names that spreadsheets give them.
import { RATE_ITEMS } from '@sarsarti/rules/rates/catalog.js';
import { toAsciiDigits } from '@sarsarti/rules/numbers.js';

// Besides an item's code and labels: the names that the bank, the dealers and the press use.
const ITEM_ALIASES = {
  INR: ['IC', 'भारु'],
  SAR: ['Saudi Arabian riyal', 'साउदी अरब रियाल'],
  KRW: ['South Korean won', 'दक्षिण कोरियाली वन'],
  EUR: ['European euro', 'युरोपियन युरो'],
  GBP: ['UK pound sterling', 'British pound', 'पाउन्ड स्टर्लिङ'],
  KWD: ['Kuwaity dinar'],
  BHD: ['Bahrain dinar'],
  SEK: ['Swedish kroner'],
  DKK: ['Danish kroner'],
  fine_gold: ['Gold', 'Hallmark gold', 'Gold hallmark', '9999', 'सुन'],
  tejabi_gold: ['Tejabi', 'Gold tejabi', 'तेजाबी'],
  silver: ['असली चाँदी', 'चांदी'],
  petrol: ['MS'],
  diesel: ['HSD', 'डिजल'],
  kerosene: ['SKO', 'मट्टीतेल'],
};

const UNIT_PATTERNS = {
  tola: /^1?(tola|तोला)$/,
  litre: /^1?(l|ltr|litre|liter|लिटर)$/,
};

const toKey = (text) =>
  toAsciiDigits(text)
    .toLowerCase()
    .replace(/[^\p{L}\p{M}\p{N}]/gu, '');

const ITEMS_BY_KEY = new Map(
  RATE_ITEMS.flatMap((item) => {
    const names = [item.code, item.label, item.nepaliLabel, ...(ITEM_ALIASES[item.code] ?? [])];
    return names.map((name) => [toKey(name), item]);
  }),
);

export function isUnitOfItem(text, item) {
  const key = toKey(text.replace(/[.,]0{1,2}$/, '')).replace(/^(per|प्रति)/, '');
  return UNIT_PATTERNS[item.unit]?.test(key) ?? key === item.unit;
}

/**
 * Accepts "USD", "USD (U.S. Dollar)" and "Silver (1 tola)". Every part must agree, so that
 * "Silver (10 g)" is not taken for a price per tola.
 */
export function findItemByName(text) {
  const parts = text.split(/[()/]| - /).filter((part) => toKey(part));
  const item = parts.map((part) => ITEMS_BY_KEY.get(toKey(part))).find(Boolean);
  const isConsistent = (part) => ITEMS_BY_KEY.get(toKey(part)) === item || isUnitOfItem(part, item);
  return item && parts.every(isConsistent) ? item : null;
}
