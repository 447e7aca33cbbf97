import fc from 'fast-check';
import { insertAdKeys, isAdKey } from './adPlacement.js';

const isMemorial = (id) => id.startsWith('memorial');
const feedArbitrary = fc
  .array(fc.constantFrom('news', 'news', 'memorial'), { minLength: 20, maxLength: 60 })
  .map((kinds) => kinds.map((kind, index) => `${kind}-${index}`));

test('an ad follows every 8 stories', () => {
  const storyIds = Array.from({ length: 17 }, (_, index) => `news-${index}`);
  const adIndexes = insertAdKeys(storyIds, isMemorial).flatMap((key, index) =>
    isAdKey(key) ? index : [],
  );
  expect(adIndexes).toEqual([8, 17]);
});

test('an ad never touches a memorial', () => {
  const property = fc.property(feedArbitrary, (storyIds) => {
    const keys = insertAdKeys(storyIds, isMemorial);
    const adjacentKeys = keys.flatMap((key, index) =>
      isAdKey(key) ? [keys[index - 1], keys[index + 1]] : [],
    );
    expect(adjacentKeys.filter(isMemorial)).toEqual([]);
  });
  fc.assert(property, { seed: 1 });
});

test('loading another page only appends cards', () => {
  const property = fc.property(feedArbitrary, fc.nat(20), (storyIds, loadedCount) => {
    const loadedKeys = insertAdKeys(storyIds.slice(0, loadedCount), isMemorial);
    expect(insertAdKeys(storyIds, isMemorial).slice(0, loadedKeys.length)).toEqual(loadedKeys);
  });
  fc.assert(property, { seed: 1 });
});
