import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { SourceError } from '../sources/sourceError.js';
import { MAX_INLINE_BYTES, parseFile } from './fileParsing.js';

function parseCalendar(name) {
  const blankRows = '\n'.repeat(MAX_INLINE_BYTES);
  return parseFile('calendar', Buffer.from(`Date,English\n2083-09-23,${name}${blankRows}`));
}

describe('parsing in a worker thread', () => {
  it('gives each concurrent call its own result', async () => {
    const results = await Promise.all(['Lhosar', 'Maghi'].map(parseCalendar));
    const names = results.map(({ items }) => items[0].nameEn);
    assert.deepEqual(names, ['Lhosar', 'Maghi']);
  });

  it('keeps the class of a SourceError', async () => {
    await assert.rejects(parseFile('feed', Buffer.from('')), SourceError);
  });

  it('runs the next call after a worker crashes', async () => {
    await assert.rejects(parseFile('unknown', Buffer.from('')), TypeError);
    assert.equal((await parseCalendar('Maghi')).items.length, 1);
  });
});
