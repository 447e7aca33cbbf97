// The action bar of a story, connected to the reader's reaction and reading list.
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import StoryActionBar from '../../components/story/StoryActionBar.jsx';
import { toggleSaved, useIsSaved } from '../../state/bookmarks.js';
import { useIsOffline } from '../../state/connectivity.js';
import { useReaction } from '../../state/reactions.js';

export default memo(function StoryActions({ story }) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const isSaved = useIsSaved(story.id);
  const { reactionCounts, myReaction, toggleReaction } = useReaction(story);
  return (
    <StoryActionBar
      reactionCounts={reactionCounts}
      myReaction={myReaction}
      isMemorial={story.postType === 'condolence'}
      isSaved={isSaved}
      canReact={!isOffline}
      onReact={toggleReaction}
      onSave={() => toggleSaved(story.id)}
      onShare={() => navigation.navigate('Share', { id: story.id })}
    />
  );
});
