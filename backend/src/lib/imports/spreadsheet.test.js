import assert from 'node:assert/strict';
import { test } from 'node:test';
import { z } from 'zod';
import { parseSpreadsheet } from './spreadsheet.js';

const FORMAT = {
  columns: [
    { name: 'date', aliases: ['मिति'], isDate: true, isRequired: true },
    { name: 'eventName', isRequired: true },
  ],
  rowSchema: z.object({ date: z.iso.date(), eventName: z.string().min(1) }),
};
const HEADER = 'date,event_name\n';
const ROW = '2083-09-23,मेला\n';

const parseContent = (content) => parseSpreadsheet(Buffer.from(content), FORMAT);

const ACCEPTED_FILES = {
  'a byte order mark and CRLF': `\ufeff${HEADER}${ROW}`.replaceAll('\n', '\r\n'),
  'UTF-16': Buffer.from(`\ufeff${HEADER}${ROW}`, 'utf16le'),
  semicolons: `sep=,\n${HEADER}${ROW}`.replaceAll(',', ';'),
  tabs: `${HEADER}${ROW}`.replaceAll(',', '\t'),
  'a title and blank rows': `Events, by date\n\n${HEADER},\n${ROW}\n`,
  'other header spellings': ` मिति ,EVENT Name\n${ROW}`,
  'reordered and unknown columns': 'S.N.,Event name,Date\n1,मेला,२३ पुस २०८३',
  'a repeated header': `${HEADER}${HEADER}${ROW}`,
  'a cell protected from Excel': `${HEADER}"=""2083-09-23""",मेला`,
};

const REFUSED_FILES = {
  'no header': [ROW, { row: null, column: null, message: /No header row/ }],
  'no rows': [HEADER, { row: null, column: null, message: /no rows/ }],
  'too many rows': [
    HEADER + ROW.repeat(5001),
    { row: null, column: null, message: /at most 5000/ },
  ],
  'a missing column': ['date\n2083-09-23', { row: 1, column: 'eventName', message: /missing/ }],
  'a repeated column': [
    `मिति,${HEADER}x,${ROW}`,
    { row: 1, column: 'date', message: /the same as/ },
  ],
  'an unquoted delimiter': [
    `${HEADER}2083-09-23,Books, maps`,
    { row: 2, column: null, message: /more cells/ },
  ],
  'an unclosed quote': [
    `${HEADER}${ROW}2083-09-24,"Fair\n${ROW}`,
    { row: 3, column: null, message: /quotation/ },
  ],
  'lost Devanagari': [
    `${HEADER}2083-09-23,????`,
    { row: 2, column: 'event_name', message: /CSV UTF-8/ },
  ],
  'an ambiguous date': [
    `Title\n\n${HEADER}1/2/2083,Fair`,
    { row: 4, column: 'date', message: /ambiguous/ },
  ],
};

for (const [name, content] of Object.entries(ACCEPTED_FILES)) {
  test(`reads a file with ${name}`, () => {
    const { items, problems } = parseContent(content);
    assert.deepEqual(problems, []);
    assert.deepEqual(
      items.map(({ row, ...values }) => values),
      [{ date: '2027-01-07', eventName: 'मेला' }],
    );
  });
}

for (const [name, [content, expected]] of Object.entries(REFUSED_FILES)) {
  test(`locates the problem in a file with ${name}`, () => {
    const [{ row, column, message }] = parseContent(content).problems;
    assert.deepEqual([row, column], [expected.row, expected.column]);
    assert.match(message, expected.message);
  });
}
