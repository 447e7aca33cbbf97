import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { buildSummary } from './summaries.js';

const repeatWord = (count) => Array(count).fill('Word').join(' ');

describe('buildSummary', () => {
  for (const dateline of [
    '५ पुस, पोखरा । ',
    '५ पुस,जुम्ला।',
    '५ माघ २०८३, न्यु योर्क । ',
    'धरान, मङ्सिर १२ गते । ',
    'पहाड समाचारदाताधरान, फागुन १२ गते । ',
    'इलाम, ३ चैत (रासस) : ',
    'बुटवल — ',
  ]) {
    it(`removes the Nepali dateline "${dateline}"`, () => {
      assert.equal(buildSummary(`${dateline}नयाँ पुल खुल्यो ।`), 'नयाँ पुल खुल्यो ।');
    });
  }

  for (const dateline of ['POKHARA, JANUARY 7', 'Pokhara, Jan. 7: ', 'NEW DELHI (RSS) - ']) {
    it(`removes the English dateline "${dateline}"`, () => {
      assert.equal(buildSummary(`${dateline}The bridge opened.`), 'The bridge opened.');
    });
  }

  for (const text of [
    '५ पुससम्म बाटो बन्द हुनेछ ।',
    '२ मरे, तीन घाइते ।',
    'UN agencies opened the bridge.',
    'CPN-UML leaders met.',
    'A teaser without a period',
  ]) {
    it(`leaves "${text}" unchanged`, () => assert.equal(buildSummary(text), text));
  }

  for (const [description, teaser, expected] of [
    ['drops a truncated last sentence', 'पुल खुल्यो । अब बजार पु […]', 'पुल खुल्यो ।'],
    ['ends at a danda without a space', 'पुल खुल्यो। अब बजार पु...', 'पुल खुल्यो।'],
    ['drops a character truncated by bytes', 'पुल खुल्यो । अब \ufffd...', 'पुल खुल्यो ।'],
    ['does not end at "डा."', 'पुल खुल्यो । उद्घाटन डा. राईले […]', 'पुल खुल्यो ।'],
    ['does not end at a title or an initial', 'It opened. Dr. K.P. Rai said…', 'It opened.'],
    ['does not end at a decimal point', 'It opened. It cost Rs. 2.5 million and…', 'It opened.'],
    ['does not end inside a quotation', 'पुल खुल्यो । ‘सजिलो भयो । अब […]', 'पुल खुल्यो ।'],
    ['keeps a closing quotation mark', 'She said “it is open.” Then…', 'She said “it is open.”'],
    ['marks an incomplete first sentence', 'The bridge that [...]', 'The bridge that…'],
    ['drops the WordPress footer', 'It opened. The post A appeared first on B.', 'It opened.'],
    ['returns nothing for a bare mark', '[…]', ''],
    ['drops a sentence that exceeds 60 words', `It opened. ${repeatWord(59)}.`, 'It opened.'],
    ['keeps exactly 60 words', `${repeatWord(60)}. More.`, `${repeatWord(60)}.`],
    ['truncates one long sentence', `${repeatWord(61)}.`, `${repeatWord(60)}…`],
  ]) {
    it(description, () => assert.equal(buildSummary(teaser), expected));
  }
});
