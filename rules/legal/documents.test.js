import assert from 'node:assert/strict';
import { it } from 'node:test';
import { PRIVACY_POLICY } from './privacy.js';
import { TERMS } from './terms.js';

const countItems = ({ highlights, sections }) => [
  highlights.length,
  ...sections.map((section) => section.items?.length),
];

for (const { en, ne } of [TERMS, PRIVACY_POLICY]) {
  it(`${en.title} has the same sections and items in both languages`, () => {
    assert.deepEqual(countItems(ne), countItems(en));
  });
}
