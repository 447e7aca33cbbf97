import { compile } from 'html-to-text';
import { normalizeText } from '@sarsarti/rules/text.js';

const MAX_HTML_LENGTH = 30_000;
const MAX_HTML_DEPTH = 50;
// Anything smaller is a tracking pixel, an icon or an emoji.
const MIN_IMAGE_EDGE = 100;

const SKIPPED_ELEMENTS = 'h1 h2 h3 h4 h5 h6 hr figcaption script style iframe'.split(' ');
const UNDECORATED_BLOCKS = 'blockquote ul ol li td'.split(' ');
// A zero-width joiner or non-joiner is kept inside a word, where it changes the shaping.
const INVISIBLE_CHARACTERS = /(?!\s)[\p{Cc}\p{Cs}]|[\u00ad\u200b\ufeff]|(?<!\S)\p{Join_Control}/gu;

const convertHtml = compile({
  wordwrap: false,
  limits: { maxDepth: MAX_HTML_DEPTH },
  formatters: {
    collectImage: (element, walk, builder) => builder.metadata.images.push(element.attribs),
  },
  selectors: [
    { selector: 'a', format: 'inline' },
    { selector: 'img', format: 'collectImage' },
    { selector: 'img.wp-smiley', format: 'skip' },
    ...SKIPPED_ELEMENTS.map((selector) => ({ selector, format: 'skip' })),
    ...UNDECORATED_BLOCKS.map((selector) => ({ selector, format: 'block' })),
  ],
});

const isTooSmall = ({ width, height }) =>
  [width, height].some((edge) => Number.parseInt(edge, 10) < MIN_IMAGE_EDGE);

/** Returns the running text of `html` on one line, and the URLs of its pictures. */
export function parseFeedHtml(html = '') {
  const images = [];
  const text = convertHtml(html.slice(0, MAX_HTML_LENGTH), { images });
  return {
    text: normalizeText(text.replace(INVISIBLE_CHARACTERS, '').replace(/\s+/g, ' ')),
    imageUrls: images.filter((image) => !isTooSmall(image)).map((image) => image.src),
  };
}
