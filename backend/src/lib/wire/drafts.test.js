import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { storyRequestSchema } from '@sarsarti/rules/schemas/deskStory.js';
import { SourceError } from '../sources/sourceError.js';
import { parseFeedDrafts } from './drafts.js';
import { computeItemHashes } from './duplicates.js';

const wrapItem = (item, channel = '<title>Hill Courier | First with the news</title>') =>
  `<rss version="2.0" xmlns:media="http://search.yahoo.com/mrss/"
    xmlns:content="http://purl.org/rss/1.0/modules/content/">
    <channel>${channel}<language>en-US</language><item>${item}</item></channel></rss>`;

const RSS_FEED = wrapItem(`<title> नयाँ मैदान तयार</title><guid>7</guid>
  <link>https://courier.example/7</link><category>खेलकुद समाचार</category>
  <pubDate>Thu, 07 Jan 2027 10:00:00 +0545</pubDate>
  <description><![CDATA[<p>२३ पुस, धरान । मैदान <b>तयार</b> भयो । पहिलो खेल [&#8230;]</p>]]></description>
  <image>https://courier.example/7.jpg</image>`);

const ATOM_FEED = `<feed xmlns="http://www.w3.org/2005/Atom"><title>Hill Courier</title>
  <link rel="self" href="https://courier.example/news/feed.xml"/>
  <entry><id>7</id><title type="text">Why x &lt;y matters</title><link href="7"/>
  <link rel="enclosure" type="image/png" href="/7.png"/><updated>2027-01-07T04:15:00Z</updated>
  <content type="xhtml"><div><h2>Heading</h2><p>First.</p><p>Second.</p></div></content>
  </entry></feed>`;

const parseText = (text, options) => parseFeedDrafts(Buffer.from(text), options);
const parseItem = (...parts) => parseText(wrapItem(...parts)).drafts[0];

describe('parseFeedDrafts', () => {
  it('makes a clean draft of an RSS item', () => {
    assert.deepEqual(parseText(RSS_FEED).drafts[0], {
      row: 1,
      guid: '7',
      title: 'नयाँ मैदान तयार',
      summary: 'मैदान तयार भयो ।',
      category: 'sports',
      language: 'ne',
      sourceName: 'Hill Courier',
      sourceUrl: 'https://courier.example/7',
      imageUrl: 'https://courier.example/7.jpg',
      publishedAt: new Date('2027-01-07T04:15:00Z'),
    });
  });

  it('reads the text constructs of an Atom entry', () => {
    const [{ title, summary }] = parseText(ATOM_FEED).drafts;
    assert.deepEqual([title, summary], ['Why x <y matters', 'First. Second.']);
  });

  it('resolves relative URLs', () => {
    const [{ sourceUrl, imageUrl }] = parseText(ATOM_FEED).drafts;
    assert.equal(sourceUrl, 'https://courier.example/news/7');
    assert.equal(imageUrl, 'https://courier.example/7.png');
  });

  it('reads a bare ampersand', () => {
    assert.equal(parseItem('<title>Q&A: tea</title>').title, 'Q&A: tea');
  });

  it('decodes entities inside CDATA', () => {
    assert.equal(parseItem('<title><![CDATA[Ilam&#039;s tea]]></title>').title, "Ilam's tea");
  });

  it('keeps a zero-width joiner only inside a word', () => {
    assert.equal(parseItem('<title>\u200cपूरा गर्\u200dयो</title>').title, 'पूरा गर्\u200dयो');
  });

  it('uses the full text when the teaser has no whole sentence', () => {
    const { summary } = parseItem(`<title>A</title><description>The bridge…</description>
      <content:encoded>The bridge opened.</content:encoded>`);
    assert.equal(summary, 'The bridge opened.');
  });

  it('drops a javascript: link', () => {
    assert.equal(parseItem('<title>A</title><link>javascript:alert(1)</link>').sourceUrl, null);
  });

  it('chooses the widest picture', () => {
    const { imageUrl } = parseItem(`<title>A</title>
      <media:content url="https://courier.example/small.jpg" width="140"/>
      <media:thumbnail url="https://courier.example/large.jpg" width="900"/>`);
    assert.equal(imageUrl, 'https://courier.example/large.jpg');
  });

  it('takes neither audio nor a tracking pixel for a picture', () => {
    const { imageUrl } = parseItem(`<title>A</title>
      <enclosure url="https://courier.example/a.mp3" type="audio/mpeg"/>
      <description><![CDATA[<img src="https://courier.example/p" width="1">]]></description>`);
    assert.equal(imageUrl, null);
  });

  it('suggests a category from the section of the link', () => {
    const item = '<title>A</title><link>https://courier.example/visual-stories/a</link>';
    assert.equal(parseItem(item).category, 'photography');
  });

  it('names the site when the title of the feed is a URL', () => {
    const item = '<title>A</title><link>https://www.courier.example/a</link>';
    const { sourceName } = parseItem(item, '<title>https://www.courier.example</title>');
    assert.equal(sourceName, 'courier.example');
  });

  for (const [description, prefix, encoding] of [
    ['declared ISO-8859-1', '<?xml version="1.0" encoding="ISO-8859-1"?>', 'latin1'],
    ['UTF-8 with a BOM', '\ufeff', 'utf8'],
    ['UTF-16 with a BOM', '\ufeff', 'utf16le'],
  ]) {
    it(`decodes ${description}`, () => {
      const file = Buffer.from(`${prefix}${wrapItem('<title>Café</title>')}`, encoding);
      assert.equal(parseFeedDrafts(file).drafts[0].title, 'Café');
    });
  }

  it('decodes the charset of the Content-Type header', () => {
    const file = Buffer.from(wrapItem('<title>Café</title>'), 'latin1');
    const { drafts } = parseFeedDrafts(file, { contentType: 'text/xml; charset=iso-8859-1' });
    assert.equal(drafts[0].title, 'Café');
  });

  it('reports text in an undeclared encoding', () => {
    const { problems } = parseFeedDrafts(Buffer.from(wrapItem('<title>Café</title>'), 'latin1'));
    assert.match(problems[0].message, /Save the file as UTF-8/);
  });

  it('says that an empty file is empty', () => {
    assert.throws(() => parseText(' \n'), { message: 'The feed is empty.' });
  });

  it('does not expand declared entities', () => {
    const text = `<!DOCTYPE rss [<!ENTITY big "expanded">]>${wrapItem('<title>A &big;</title>')}`;
    assert.equal(parseText(text).drafts[0].title, 'A &big;');
  });

  it('reads at most 500 items and says so', () => {
    const items = Array(600).fill('<title>A</title>').join('</item><item>');
    const { drafts, problems } = parseText(wrapItem(items));
    assert.deepEqual([drafts.length, problems.map(({ row }) => row)], [500, [501]]);
  });

  it('reads an item whose HTML is deeply nested', () => {
    const item = `<title>A</title><description><![CDATA[${'<b>'.repeat(9000)}]]></description>`;
    assert.equal(parseItem(item).title, 'A');
  });
});

describe('parseFeedDrafts on mutated feeds', () => {
  const FRAGMENTS = [
    '<',
    '>',
    '&',
    '"',
    '\0',
    '&#0;',
    '&#xD800;',
    ']]>',
    '<![CDATA[',
    '<item>',
    '</item>',
    '<title/>',
    '<link/>',
    '<media:content/>',
    '।',
    'क़'.repeat(800),
    'word '.repeat(90),
  ];
  const mutationArbitrary = fc.record({
    offset: fc.noBias(fc.nat(2000)),
    deleteCount: fc.nat(12),
    insertion: fc.oneof(fc.constantFrom(...FRAGMENTS), fc.uint8Array({ maxLength: 4 })),
  });

  function applyMutation(buffer, { offset, deleteCount, insertion }) {
    const index = offset % buffer.length;
    const suffix = buffer.subarray(index + deleteCount);
    return Buffer.concat([buffer.subarray(0, index), Buffer.from(insertion), suffix]);
  }

  function assertValidOrRefused(buffer) {
    try {
      for (const draft of parseFeedDrafts(buffer).drafts) {
        storyRequestSchema.parse({ ...draft, status: 'draft' });
        computeItemHashes(draft);
      }
    } catch (error) {
      if (!(error instanceof SourceError)) throw error;
    }
  }

  for (const [format, text] of Object.entries({ RSS: RSS_FEED, Atom: ATOM_FEED })) {
    it(`gives valid drafts or a clear refusal for ${format}`, () => {
      const property = fc.property(
        fc.array(mutationArbitrary, { minLength: 1, maxLength: 3 }),
        (mutations) => assertValidOrRefused(mutations.reduce(applyMutation, Buffer.from(text))),
      );
      fc.assert(property, { seed: 2083, numRuns: 1000 });
    });
  }
});
