// Draws a meme: a setup line above an illustration, and a punchline below it.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { ARTWORK_COLORS, PALETTES } from '@sarsarti/rules/tokens.js';
import { renderIllustration } from './index.js';

const FONT_PATH = fileURLToPath(
  new URL('../../../frontend/assets/fonts/Mukta-Bold.ttf', import.meta.url),
);
const WIDTH = 1080;
const ILLUSTRATION_HEIGHT = 720;
const CAPTION_PADDING = 52;

async function renderCaption(text, { color, background }) {
  const { data, info } = await sharp({
    text: {
      text: `<span foreground="${color}">${text}</span>`,
      font: 'Mukta Bold 62',
      fontfile: FONT_PATH,
      width: WIDTH - 2 * CAPTION_PADDING,
      align: 'centre',
      rgba: true,
    },
  })
    .png()
    .toBuffer({ resolveWithObject: true });
  const height = info.height + 2 * CAPTION_PADDING;
  const input = await sharp({ create: { width: WIDTH, height, background, channels: 3 } })
    .composite([{ input: data }])
    .png()
    .toBuffer();
  return { input, height };
}

/** Returns a JPEG buffer. `setup` and `punchline` are Pango markup. */
export async function renderMeme({ illustration, setup, punchline }) {
  const { text, page } = PALETTES.light;
  const top = await renderCaption(setup, { color: text, background: page });
  const bottom = await renderCaption(punchline, { color: ARTWORK_COLORS.yellow, background: text });
  return sharp(await renderIllustration(illustration))
    .resize(WIDTH, ILLUSTRATION_HEIGHT)
    .extend({ top: top.height, bottom: bottom.height })
    .composite([
      { input: top.input, gravity: 'north' },
      { input: bottom.input, gravity: 'south' },
    ])
    .jpeg({ quality: 92 })
    .toBuffer();
}
