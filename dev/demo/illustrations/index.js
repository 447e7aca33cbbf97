// Demo pictures. Cards crop the 1200×1000 canvas to anything from 1:1 to 3:1, so each scene keeps
// its subject between y = 300 and y = 700.
import sharp from 'sharp';
import { CIVIC_SCENES } from './scenes/civic.js';
import { COMMUNITY_SCENES, PORTRAIT_SIZE } from './scenes/community.js';
import { COUNTRYSIDE_SCENES } from './scenes/countryside.js';
import { HERITAGE_SCENES } from './scenes/heritage.js';
import { INFRASTRUCTURE_SCENES } from './scenes/infrastructure.js';
import { MOUNTAIN_SCENES } from './scenes/mountains.js';
import { SPORTS_SCENES } from './scenes/sports.js';
import { WORLD_SCENES } from './scenes/world.js';
import { buildDocument, CANVAS_HEIGHT, CANVAS_WIDTH } from './svg.js';

const SCENES = {
  ...MOUNTAIN_SCENES,
  ...COUNTRYSIDE_SCENES,
  ...HERITAGE_SCENES,
  ...CIVIC_SCENES,
  ...SPORTS_SCENES,
  ...INFRASTRUCTURE_SCENES,
  ...WORLD_SCENES,
  ...COMMUNITY_SCENES,
};
const DEFAULT_SIZE = { width: CANVAS_WIDTH, height: CANVAS_HEIGHT };
const SIZE_OVERRIDES = { elderPortrait: PORTRAIT_SIZE };

export const ILLUSTRATION_NAMES = Object.keys(SCENES);

/** Returns the illustration as a JPEG buffer. `name` is one of ILLUSTRATION_NAMES. */
export async function renderIllustration(name) {
  if (!ILLUSTRATION_NAMES.includes(name)) throw new Error(`Unknown illustration name "${name}"`);
  const { width, height } = SIZE_OVERRIDES[name] ?? DEFAULT_SIZE;
  const svg = buildDocument(width, height, SCENES[name]());
  return sharp(Buffer.from(svg)).jpeg({ quality: 92, chromaSubsampling: '4:4:4' }).toBuffer();
}
