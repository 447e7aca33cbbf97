// Everything that has a rate, in display order. A code is unique across the kinds.

export const RATE_KINDS = ['forex', 'metal', 'fuel'];

/**
 * A daily kind has a new price every day. A price of any other kind stands until it changes, and
 * is kept fresh by confirming it.
 */
export const KIND_RULES = {
  forex: { priceFields: ['buy', 'sell'], isDaily: true, historyDayCount: 30 },
  metal: { priceFields: ['price'], isDaily: true, historyDayCount: 30 },
  fuel: { priceFields: ['price'], isDaily: false, historyDayCount: 180 },
};

// The units are those that Nepal Rastra Bank quotes.
const CURRENCIES = [
  ['USD', 'US dollar', 'अमेरिकी डलर'],
  ['INR', 'Indian rupee', 'भारतीय रुपैयाँ', '100'],
  ['QAR', 'Qatari riyal', 'कतारी रियाल'],
  ['AED', 'UAE dirham', 'युएई दिर्हाम'],
  ['SAR', 'Saudi riyal', 'साउदी रियाल'],
  ['MYR', 'Malaysian ringgit', 'मलेसियन रिंगिट'],
  ['JPY', 'Japanese yen', 'जापानी येन', '10'],
  ['AUD', 'Australian dollar', 'अस्ट्रेलियन डलर'],
  ['KRW', 'Korean won', 'कोरियन वन', '100'],
  ['EUR', 'Euro', 'युरो'],
  ['GBP', 'Pound sterling', 'बेलायती पाउन्ड'],
  ['KWD', 'Kuwaiti dinar', 'कुवेती दिनार'],
  ['BHD', 'Bahraini dinar', 'बहराइन दिनार'],
  ['OMR', 'Omani rial', 'ओमानी रियाल'],
  ['CAD', 'Canadian dollar', 'क्यानेडियन डलर'],
  ['CNY', 'Chinese yuan', 'चिनियाँ युआन'],
  ['SGD', 'Singapore dollar', 'सिंगापुर डलर'],
  ['HKD', 'Hong Kong dollar', 'हङकङ डलर'],
  ['THB', 'Thai baht', 'थाई भाट'],
  ['CHF', 'Swiss franc', 'स्विस फ्रान्क'],
  ['SEK', 'Swedish krona', 'स्विडिस क्रोनर'],
  ['DKK', 'Danish krone', 'डेनिस क्रोनर'],
].map(([code, label, nepaliLabel, unit = '1']) => ({ code, label, nepaliLabel, unit }));

// `tenGramStep` is the multiple to which the dealers' federation rounds its 10 g price. An
// optional item has no price on many days.
const METALS = [
  { code: 'fine_gold', label: 'Fine gold', nepaliLabel: 'छापावाल सुन', tenGramStep: '5' },
  {
    code: 'tejabi_gold',
    label: 'Tejabi gold',
    nepaliLabel: 'तेजाबी सुन',
    tenGramStep: '5',
    isOptional: true,
  },
  { code: 'silver', label: 'Silver', nepaliLabel: 'चाँदी', tenGramStep: '0.5' },
];

const FUELS = [
  { code: 'petrol', label: 'Petrol', nepaliLabel: 'पेट्रोल' },
  { code: 'diesel', label: 'Diesel', nepaliLabel: 'डिजेल' },
  { code: 'kerosene', label: 'Kerosene', nepaliLabel: 'मट्टितेल' },
];

export const RATE_ITEMS = [
  ...CURRENCIES.map((currency) => ({ kind: 'forex', ...currency })),
  ...METALS.map((metal) => ({ kind: 'metal', unit: 'tola', ...metal })),
  ...FUELS.map((fuel) => ({ kind: 'fuel', unit: 'litre', ...fuel })),
];

export const findRateItem = (code) => RATE_ITEMS.find((item) => item.code === code);
export const listRateItems = (kind) => RATE_ITEMS.filter((item) => item.kind === kind);
