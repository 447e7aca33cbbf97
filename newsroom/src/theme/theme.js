// Mantine's theme, built from the shared tokens. Every token is a CSS variable (var(--accent)) and
// works as a `color` or `c` prop: accent, red, flame, green, muted and secondary.
import { createTheme, defaultVariantColorsResolver } from '@mantine/core';
import { PALETTES, RADII } from '@sarsarti/rules/tokens.js';

// The tint and the on-colour text of each named colour.
const COLOR_ROLES = {
  accent: ['accentTint', 'onAccent'],
  red: ['redTint', 'onRed'],
  flame: ['flameTint', 'page'],
  green: ['greenTint', 'page'],
  muted: ['fill', 'page'],
  secondary: ['fill', 'page'],
};

function resolveVariantColors(input) {
  const name = input.color ?? 'accent';
  const defaults = defaultVariantColorsResolver(input);
  if (!COLOR_ROLES[name]) return defaults;

  const [color, tint, onColor] = [name, ...COLOR_ROLES[name]].map((token) => `var(--${token})`);
  const mixWithText = (base) => `color-mix(in srgb, ${base} 88%, var(--text))`;
  const overrides = {
    filled: { background: color, hover: mixWithText(color), color: onColor },
    light: { background: tint, hover: mixWithText(tint), color: mixWithText(color) },
    subtle: { background: 'transparent', hover: tint, color },
    outline: { hover: tint, color, border: `1px solid ${color}` },
  };
  return { ...defaults, ...overrides[input.variant] };
}

export const theme = createTheme({
  fontFamily: 'Mukta, sans-serif',
  fontSizes: { xs: '13px', sm: '15px', md: '16px', lg: '18px', xl: '22px' },
  headings: {
    sizes: {
      h1: { fontSize: '26px', lineHeight: '1.45' },
      h2: { fontSize: '18px', lineHeight: '1.5' },
      h3: { fontSize: '16px', lineHeight: '1.55' },
    },
  },
  radius: { md: `${RADII.small}px`, lg: `${RADII.medium}px`, xl: `${RADII.large}px` },
  defaultRadius: 'md',
  primaryColor: 'accent',
  colors: Object.fromEntries(
    Object.keys(COLOR_ROLES).map((name) => [name, Array(10).fill(`var(--${name})`)]),
  ),
  variantColorResolver: resolveVariantColors,
  respectReducedMotion: true,
  cursorType: 'pointer',
  components: {
    ActionIcon: { defaultProps: { size: 'var(--controlSize)' } },
    Badge: { defaultProps: { variant: 'light', tt: 'none', size: 'lg', lts: 0 } },
    Checkbox: { defaultProps: { radius: 'sm', iconColor: 'var(--onAccent)' } },
    CloseButton: { defaultProps: { 'aria-label': 'Close', iconSize: 20 } },
    Modal: {
      // A stray click must not discard what was typed in a dialog.
      defaultProps: { centered: true, radius: 'xl', closeOnClickOutside: false },
    },
    Paper: { defaultProps: { withBorder: true, radius: 'lg', bg: 'var(--card)' } },
    Radio: { defaultProps: { iconColor: 'var(--onAccent)' } },
  },
});

function buildSchemeVariables(palette) {
  return {
    ...Object.fromEntries(Object.entries(palette).map(([name, color]) => [`--${name}`, color])),
    '--mantine-color-body': palette.page,
    '--mantine-color-text': palette.text,
    '--mantine-color-dimmed': palette.muted,
    '--mantine-color-placeholder': palette.muted,
    '--mantine-color-disabled': palette.fill,
    '--mantine-color-disabled-color': palette.muted,
    '--mantine-color-error': palette.red,
    '--mantine-primary-color-contrast': palette.onAccent,
    '--mantine-primary-color-light': palette.accentTint,
    '--mantine-primary-color-light-hover': palette.accentTint,
    // Mantine's components take their surfaces and borders from these shades.
    '--mantine-color-gray-0': palette.fill,
    '--mantine-color-gray-1': palette.fill,
    '--mantine-color-gray-2': palette.hairline,
    '--mantine-color-gray-3': palette.hairline,
    '--mantine-color-dark-0': palette.text,
    '--mantine-color-dark-1': palette.secondary,
    '--mantine-color-dark-2': palette.muted,
    '--mantine-color-dark-4': palette.hairline,
    '--mantine-color-dark-5': palette.hairline,
    '--mantine-color-dark-6': palette.fill,
    '--mantine-color-dark-7': palette.card,
    '--mantine-color-dark-8': palette.page,
  };
}

export function resolveCssVariables() {
  return {
    variables: {},
    light: buildSchemeVariables(PALETTES.light),
    dark: buildSchemeVariables(PALETTES.dark),
  };
}
