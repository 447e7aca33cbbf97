import PagedList from '../../../components/PagedList.jsx';
import QueryContent from '../../../components/QueryContent.jsx';
import StatusMessage from '../../../components/StatusMessage.jsx';
import { useLocale } from '../../../i18n/useLocale.js';
import { useSearchResults } from '../../../state/search.js';
import { useStory, useVisibleStoryIds } from '../../../state/stories/storyCache.js';
import StoryListItem from '../../shared/StoryListItem.jsx';

function ResultRow({ id, onOpen }) {
  const { story } = useStory(id);
  return story && <StoryListItem story={story} onPress={() => onOpen(id)} />;
}

export default function SearchResults({ text, category, onOpenStory, onClearCategory }) {
  const { t } = useLocale();
  const query = useSearchResults({ text, category });
  const storyIds = useVisibleStoryIds(query.data ?? []);
  const clearCategoryAction = { label: t('search.searchAll'), onPress: onClearCategory };

  return (
    <QueryContent query={query} skeletonHeights={[96, 96, 96, 96]}>
      {() => (
        <PagedList
          // A new search starts at the top.
          key={`${category}:${text}`}
          query={query}
          data={storyIds}
          keyExtractor={(id) => id}
          renderItem={({ item }) => <ResultRow id={item} onOpen={onOpenStory} />}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          ListEmptyComponent={
            <StatusMessage
              icon="text-search"
              title={t('search.emptyTitle')}
              message={t('search.emptyMessage')}
              action={category === 'all' ? null : clearCategoryAction}
            />
          }
        />
      )}
    </QueryContent>
  );
}
