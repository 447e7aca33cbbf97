import { useNavigation } from '@react-navigation/native';
import StoryRow from '../../components/story/StoryRow.jsx';
import { useNowMs } from '../../state/clock.js';
import { useImageUri } from '../../state/stories/offlineImages.js';

/** A story's list row, which opens Story detail. */
export default function StoryListItem({ story, ...rowProps }) {
  const navigation = useNavigation();
  const imageUri = useImageUri(story.imageUrls[0], 'small');
  const nowMs = useNowMs();
  return (
    <StoryRow
      story={story}
      imageUri={imageUri}
      nowMs={nowMs}
      onPress={() => navigation.navigate('Story', { id: story.id })}
      {...rowProps}
    />
  );
}
