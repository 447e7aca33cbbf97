// Design tokens for the app, the newsroom and the public pages. LOOK.md explains their use.

export const PALETTES = {
  light: {
    page: '#ffffff',
    card: '#ffffff',
    fill: '#f1f3f6',
    hairline: '#dfe3e8',
    text: '#12161c',
    secondary: '#4a525d',
    muted: '#646c78',
    accent: '#0b3c91',
    onAccent: '#ffffff',
    accentTint: '#e7eefb',
    red: '#c21836',
    onRed: '#ffffff',
    redTint: '#fdecef',
    flame: '#b85c00',
    flameBright: '#f08a12',
    flameTint: '#fff1dc',
    green: '#17703c',
    greenTint: '#e5f5ea',
    memorial: '#faf8f2',
    memorialLine: '#d9cfb8',
    memorialText: '#6b5a33',
    celebration: '#fff4e4',
    scrim: 'rgba(8, 11, 16, 0.6)',
    onScrim: '#ffffff',
    shadow: 'rgba(18, 22, 28, 0.14)',
  },
  dark: {
    page: '#0e1116',
    card: '#171b22',
    fill: '#222731',
    hairline: '#2a303b',
    text: '#eceff3',
    secondary: '#b4bbc6',
    muted: '#929aa7',
    accent: '#8db4ff',
    onAccent: '#08183a',
    accentTint: '#1b2840',
    red: '#ff7a8a',
    onRed: '#2b060c',
    redTint: '#371a21',
    flame: '#ffb648',
    flameBright: '#ffb648',
    flameTint: '#33260f',
    green: '#6fd397',
    greenTint: '#142c1e',
    memorial: '#1c1a16',
    memorialLine: '#463f30',
    memorialText: '#d3c294',
    celebration: '#281a2b',
    scrim: 'rgba(0, 0, 0, 0.7)',
    onScrim: '#ffffff',
    shadow: 'rgba(0, 0, 0, 0.5)',
  },
};

// The names are both the font file names (Android) and the PostScript names (iOS).
export const FONTS = { regular: 'Mukta-Regular', medium: 'Mukta-Medium', bold: 'Mukta-Bold' };

// Line heights stay at 1.35 or more because a tight line clips Devanagari vowel signs.
export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.bold, fontSize: 40, lineHeight: 56 },
  title: { fontFamily: FONTS.bold, fontSize: 26, lineHeight: 38 },
  headline: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 31 },
  subtitle: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 27 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 25 },
  bodyStrong: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 25 },
  label: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 23 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 20 },
  captionStrong: { fontFamily: FONTS.bold, fontSize: 13, lineHeight: 20 },
  small: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 18 },
};

// A card's type steps down through these scales once its image has shrunk to the minimum.
export const MIN_CARD_IMAGE_HEIGHT = 72;
export const CARD_TYPE_SCALES = [
  { title: TYPOGRAPHY.headline, summary: TYPOGRAPHY.body },
  { title: { fontSize: 19, lineHeight: 27 }, summary: { fontSize: 15, lineHeight: 22 } },
  { title: { fontSize: 17, lineHeight: 24 }, summary: { fontSize: 14, lineHeight: 20 } },
];

export const RADII = { small: 12, medium: 16, large: 24, pill: 999 };
export const GUTTER = 16;
export const MIN_TOUCH_SIZE = 44;

// The mark: two upward chevrons, stroked on a rounded square, in a 36-unit viewBox.
export const BRAND_MARK = {
  size: 36,
  cornerRadius: 10,
  strokeWidth: 3.4,
  path: 'M9.5 17.5 18 9.5l8.5 8M9.5 26.5l8.5-8 8.5 8',
};

// Artwork keeps its colours in both themes.
export const ARTWORK_COLORS = {
  yellow: '#ffc93c',
  amber: '#f0a020',
  orange: '#f2682f',
  crimson: '#e8344e',
  blue: '#2f74e0',
  sky: '#4db5f5',
  ink: '#4a2c08',
  white: '#ffffff',
};

// The cover of a story without an image: a sky gradient behind two ridges, in a 360×300 viewBox.
export const CATEGORY_COVERS = {
  national: { icon: 'image-filter-hdr', top: '#0b3c91', bottom: '#5b8fe0' },
  international: { icon: 'airplane', top: '#0b5566', bottom: '#45b0b8' },
  politics: { icon: 'bank', top: '#3d2a7a', bottom: '#9578d8' },
  sports: { icon: 'cricket', top: '#14573a', bottom: '#56b27c' },
  photography: { icon: 'camera-iris', top: '#7a2f52', bottom: '#ee9468' },
  world: { icon: 'earth', top: '#1d2f4d', bottom: '#6488b5' },
  community: { icon: 'account-group', top: '#8a4a0b', bottom: '#f0b254' },
};
export const COVER_RIDGE_PATHS = [
  'M0 300V215l58-52 44 40 66-78 62 72 40-34 90 66v71Z',
  'M0 300v-48q70-42 150-12t210-14v74Z',
];
