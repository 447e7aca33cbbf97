// The card after the last story, or in place of the stories when there are none.
import LoadFailure from '../../components/LoadFailure.jsx';
import StatusMessage from '../../components/StatusMessage.jsx';
import CardFrame from '../../components/story/CardFrame.jsx';
import CardSkeleton from '../../components/story/CardSkeleton.jsx';
import { useLocale } from '../../i18n/useLocale.js';

const MESSAGES = {
  empty: { icon: 'newspaper-variant-outline', actionKey: 'home.refresh' },
  end: { icon: 'check-bold', actionKey: 'home.backToTop' },
  endOfSaved: { icon: 'cellphone-check', actionKey: 'home.refresh' },
};

function getFeedStatus({ storyIds, isOfflineList, query }, isOffline) {
  const hasStories = storyIds.length > 0;
  if (hasStories && (isOfflineList || (isOffline && query.hasNextPage))) return 'endOfSaved';
  if (query.isFetching) return 'loading';
  if (query.error) return 'error';
  if (query.hasNextPage) return 'loading';
  return hasStories ? 'end' : 'empty';
}

export default function FeedStatusCard({ feed, isOffline, onRefresh }) {
  const { t } = useLocale();
  const { query } = feed;
  const status = getFeedStatus(feed, isOffline);
  if (status === 'loading') return <CardSkeleton />;

  return (
    <CardFrame>
      {status === 'error' ? (
        <LoadFailure
          error={query.error}
          onRetry={query.hasNextPage ? query.fetchNextPage : query.refetch}
        />
      ) : (
        <StatusMessage
          icon={MESSAGES[status].icon}
          title={t(`home.${status}Title`)}
          message={t(`home.${status}Message`)}
          action={{ label: t(MESSAGES[status].actionKey), onPress: onRefresh }}
        />
      )}
    </CardFrame>
  );
}
