import { readFileSync } from 'node:fs';
import { globSync } from 'tinyglobby';
import i18n from './index.js';
import { TRANSLATIONS_BY_AREA } from './translations.js';

function listKeys(node, prefix) {
  if (typeof node === 'string') return [prefix.replace(/_(one|other)$/, '')];
  return Object.entries(node).flatMap(([name, child]) => listKeys(child, `${prefix}.${name}`));
}

test.each(Object.entries(TRANSLATIONS_BY_AREA))(
  '%s has the same keys in both languages',
  (name, area) => {
    expect(new Set(listKeys(area.ne, name))).toEqual(new Set(listKeys(area.en, name)));
  },
);

test('every literal key in the source has a translation', () => {
  const sourcePaths = globSync('**/*.{js,jsx}', {
    cwd: `${__dirname}/..`,
    absolute: true,
    ignore: 'i18n/**',
  });
  const keys = sourcePaths.flatMap((path) =>
    [...readFileSync(path, 'utf8').matchAll(/\bt\(\s*'([^']+)'/g)].map((match) => match[1]),
  );
  expect(keys.filter((key) => !i18n.exists(key, { count: 2 }))).toEqual([]);
});

test('interpolated numbers use Devanagari digits in Nepali', () => {
  expect(i18n.t('common.timeAgo.minutes', { count: 25, lng: 'ne' })).toBe('२५ मिनेटअघि');
});
