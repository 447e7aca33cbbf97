import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { parseRateSheet } from '../../backend/src/lib/rates/rateSheet.js';
import { TEST_DATE } from '../support/clock.js';
import { createMutationArbitrary } from '../support/textMutations.js';

const CLEAN_SHEET =
  'Date,Item,Unit,Buy,Sell,Price\n2027-01-07,USD,1,152.39,152.99,\n2027-01-07,Fine gold,tola,,,306800\n';

function parseSheet(text) {
  return parseRateSheet(Buffer.from(text), { defaultDate: TEST_DATE, lastAllowedDate: TEST_DATE });
}

const summarizeItem = ({ code, date, sell, price }) => `${code} ${date} ${sell ?? price}`;

const EQUIVALENT_SHEETS = {
  'a clean sheet': CLEAN_SHEET,
  'a sheet with unfilled template rows': `${CLEAN_SHEET}2027-01-07,Euro,1,,,\n2027-01-07,Tejabi gold,tola,,,`,
  "Excel's semicolons, decimal commas and title row":
    '\ufeffRates;;;;\r\n\r\nDATE;ITEM;BUY;SELL;PRICE\r\n2083/9/23;usd;152,39;152,99;\r\n;;;;\r\n2083/9/23;Gold;;;306.800,00',
  'cells pasted in Nepali':
    'मिति\tवस्तु\tखरिद\tबिक्री\tमूल्य\n२३ पुस २०८३\tअमेरिकी डलर\t१५२.३९\t१५२.९९\t\n२३ पुस २०८३\tछापावाल सुन (१ तोला)\t\t\tरु. ३,०६,८००',
  'a sheet without dates':
    'Currency,Buying rate,Selling rate,Rate\nUSD (U.S. Dollar),152.39,152.99,\nFine gold,,,"Rs 3,06,800"',
  'a sheet with dashes for blanks': `${CLEAN_SHEET.replace(',,,', ',-,-,')}2027-01-07,Tejabi,,,,-`,
};

for (const [name, text] of Object.entries(EQUIVALENT_SHEETS)) {
  test(`reads ${name}`, () => {
    const { items, problems } = parseSheet(text);
    assert.deepEqual(problems, []);
    assert.deepEqual(items.map(summarizeItem), [
      'USD 2027-01-07 152.99',
      'fine_gold 2027-01-07 306800.00',
    ]);
  });
}

// The extra row, and the column that its problem names.
const BAD_ROWS = {
  'an unknown item': ['2027-01-07,Platinum,,,,9000', 'Item'],
  'a name with another unit': ['2027-01-07,Silver (10 g),,,,4089.5', 'Item'],
  'another unit': ['2027-01-07,INR,1,1.60,1.60,', 'Unit'],
  'an ambiguous price': ['2027-01-07,Silver,,,,4.770', 'Price'],
  'a buy without a sell': ['2027-01-07,EUR,1,176,,', 'Sell'],
  'a price in the wrong column': ['2027-01-07,Petrol,,200,,', 'Buy'],
  'a zero': ['2027-01-07,Petrol,,,,0', 'Price'],
  'a blank date': [',Petrol,,,,200', 'Date'],
  'a future date': ['2027-02-07,Petrol,,,,200', 'Date'],
  'a second price for one item and day': ['2027-01-07,Gold,,,,306900', null],
};

for (const [name, [row, column]] of Object.entries(BAD_ROWS)) {
  test(`${name} is a problem`, () => {
    const [problem] = parseSheet(CLEAN_SHEET + row).problems;
    assert.deepEqual([problem.row, problem.column], [4, column]);
  });
}

test('a mutated sheet gives well-formed items or problems', () => {
  const property = fc.property(createMutationArbitrary(CLEAN_SHEET), (text) => {
    const { items, problems } = parseSheet(text);
    assert.ok(items.length + problems.length > 0);
    for (const item of items) assert.match(summarizeItem(item), /^\w+ [\d-]{10} \d{1,8}\.\d\d$/);
  });
  fc.assert(property, { seed: 2083, numRuns: 500 });
});
