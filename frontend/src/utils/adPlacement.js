// Places ad cards among a feed's story ids.

const STORIES_PER_AD = 8;
const AD_KEY_PREFIX = 'ad:';

export const isAdKey = (key) => key.startsWith(AD_KEY_PREFIX);
export const getAdIndex = (key) => Number(key.slice(AD_KEY_PREFIX.length));

/**
 * Returns `storyIds` with an ad key after every STORIES_PER_AD stories. An ad that would touch a
 * memorial moves later. Ads go only between stories, so appending a page never moves a card.
 */
export function insertAdKeys(storyIds, isMemorial) {
  const keys = [];
  let adCount = 0;
  let storiesSinceAd = 0;
  for (const [index, storyId] of storyIds.entries()) {
    if (
      storiesSinceAd >= STORIES_PER_AD &&
      !isMemorial(storyIds[index - 1]) &&
      !isMemorial(storyId)
    ) {
      keys.push(`${AD_KEY_PREFIX}${adCount}`);
      adCount += 1;
      storiesSinceAd = 0;
    }
    keys.push(storyId);
    storiesSinceAd += 1;
  }
  return keys;
}
