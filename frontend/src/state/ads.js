import { useMemo } from 'react';
import { getAdSlot } from '../services/adSlot.js';
import { insertAdKeys } from '../utils/adPlacement.js';
import { getCachedStory } from './stories/storyCache.js';

const isMemorial = (storyId) => getCachedStory(storyId)?.postType === 'condolence';

/** Returns the feed's card keys: `storyIds`, with ad keys among them if there is an ad provider. */
export function useCardKeys(storyIds) {
  return useMemo(() => (getAdSlot() ? insertAdKeys(storyIds, isMemorial) : storyIds), [storyIds]);
}

export const renderAd = (slot) => getAdSlot().renderAd(slot);
