// One page of a story pager: the card of a cached story, which opens Story detail.
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import StoryCard from '../../components/story/StoryCard.jsx';
import { useBsCorrections } from '../../state/calendar.js';
import { useNowMs } from '../../state/clock.js';
import { useCardImageUri } from '../../state/stories/offlineImages.js';
import { useStory } from '../../state/stories/storyCache.js';
import StoryActions from './StoryActions.jsx';

export default memo(function StoryPage({ storyId }) {
  const navigation = useNavigation();
  const { story } = useStory(storyId);
  const imageUri = useCardImageUri(story?.imageUrls[0]);
  const nowMs = useNowMs();
  const bsCorrections = useBsCorrections();
  if (!story) return null;

  return (
    <StoryCard
      story={story}
      imageUri={imageUri}
      nowMs={nowMs}
      bsCorrections={bsCorrections}
      actionBar={<StoryActions story={story} />}
      onPress={() => navigation.navigate('Story', { id: storyId })}
    />
  );
});
