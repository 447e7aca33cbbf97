// The action bar of a story, connected to the reader's reaction and reading list.
import { useNavigation } from '@react-navigation/native';
import { memo, useCallback } from 'react';
import StoryActionBar from '../../components/story/StoryActionBar.jsx';
import { toggleSaved, useIsSaved } from '../../state/bookmarks.js';
import { useIsOffline } from '../../state/connectivity.js';
import { toggleReaction, useReaction } from '../../state/reactions.js';

export default memo(function StoryActions({ story }) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const isSaved = useIsSaved(story.id);
  const { reactionCounts, myReaction } = useReaction(story);

  // Memoized so that a tap renders only the buttons that it changes.
  const { id } = story;
  const handleReact = useCallback((type) => toggleReaction(id, type), [id]);
  const handleSave = useCallback(() => toggleSaved(id), [id]);
  const handleShare = useCallback(() => navigation.navigate('Share', { id }), [navigation, id]);

  return (
    <StoryActionBar
      reactionCounts={reactionCounts}
      myReaction={myReaction}
      isMemorial={story.postType === 'condolence'}
      isSaved={isSaved}
      canReact={!isOffline}
      onReact={handleReact}
      onSave={handleSave}
      onShare={handleShare}
    />
  );
});
