import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PALETTES } from './tokens.js';

const TEXT_COLORS = ['text', 'secondary', 'muted', 'accent', 'red', 'green'];
const FOREGROUNDS_BY_BACKGROUND = {
  page: TEXT_COLORS,
  card: TEXT_COLORS,
  fill: TEXT_COLORS,
  accent: ['onAccent'],
  accentTint: ['text', 'accent'],
  red: ['onRed'],
  memorial: ['text', 'secondary', 'muted', 'memorialText'],
};

function getLuminance(hexColor) {
  const [red, green, blue] = [...Buffer.from(hexColor.slice(1), 'hex')]
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

for (const [name, palette] of Object.entries(PALETTES)) {
  test(`text has a contrast of 4.5 in the ${name} theme`, () => {
    for (const [background, foregrounds] of Object.entries(FOREGROUNDS_BY_BACKGROUND)) {
      for (const foreground of foregrounds) {
        assert.ok(
          getContrastRatio(palette[foreground], palette[background]) >= 4.5,
          `${foreground} on ${background}`,
        );
      }
    }
  });
}
