// One category's cards, with paging, pull-to-refresh and the "New stories" pill.
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import CardPager from '../../components/CardPager.jsx';
import PullToRefresh from '../../components/PullToRefresh.jsx';
import { useCardKeys } from '../../state/ads.js';
import { useIsOffline } from '../../state/connectivity.js';
import { useFeed, useHasNewStories } from '../../state/feed.js';
import { getCachedStory } from '../../state/stories/storyCache.js';
import { getAdIndex, isAdKey } from '../../utils/adPlacement.js';
import StoryPage from '../shared/StoryPage.jsx';
import AdCard from './AdCard.jsx';
import FeedStatusCard from './FeedStatusCard.jsx';
import NewStoriesPill from './NewStoriesPill.jsx';

const PREFETCH_CARD_COUNT = 3;
const TOP_POSITION = { index: 0, storyId: null, newestSeenAt: null };

function renderCard(key) {
  return isAdKey(key) ? <AdCard index={getAdIndex(key)} /> : <StoryPage key={key} storyId={key} />;
}

export default function Feed({ filter }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const [position, setPosition] = useState(TOP_POSITION);
  const [resetCount, setResetCount] = useState(0);
  const feed = useFeed(filter, position.storyId);
  const keys = useCardKeys(feed.storyIds);

  const newestSeenAt = position.newestSeenAt ?? getCachedStory(keys[0])?.publishedAt;
  const hasNewStories = useHasNewStories(filter, newestSeenAt, isFocused && feed.query.isSuccess);

  const { hasNextPage, fetchNextPage } = feed.query;
  const loadedPageCount = feed.query.data?.pages.length;
  const isNearEnd = !feed.isOfflineList && keys.length - 1 - position.index <= PREFETCH_CARD_COUNT;
  useEffect(() => {
    if (isNearEnd && hasNextPage && !isOffline) fetchNextPage({ cancelRefetch: false });
  }, [isNearEnd, hasNextPage, isOffline, loadedPageCount, fetchNextPage]);

  function handleIndexChange(index) {
    const storyId = keys.slice(0, index + 1).findLast((key) => !isAdKey(key));
    setPosition(index === 0 ? TOP_POSITION : { index, storyId, newestSeenAt });
  }

  function refreshFromTop() {
    if (position.index > 0) setResetCount(resetCount + 1);
    setPosition(TOP_POSITION);
    feed.refresh.mutate();
  }

  const handleTabPress = useEffectEvent(() => isFocused && refreshFromTop());
  useEffect(() => navigation.addListener('tabPress', () => handleTabPress()), [navigation]);

  const statusCard = (
    <FeedStatusCard feed={feed} isOffline={isOffline} onRefresh={refreshFromTop} />
  );
  return (
    <PullToRefresh
      isEnabled={position.index === 0}
      isRefreshing={feed.refresh.isPending}
      onRefresh={refreshFromTop}
    >
      {keys.length === 0 ? (
        statusCard
      ) : (
        <CardPager
          key={resetCount}
          keys={keys}
          renderCard={renderCard}
          footer={statusCard}
          onIndexChange={handleIndexChange}
        />
      )}
      {hasNewStories && !feed.refresh.isPending && <NewStoriesPill onPress={refreshFromTop} />}
    </PullToRefresh>
  );
}
