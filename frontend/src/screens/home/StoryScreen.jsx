// Story detail: the gallery, the whole text, the source link and the action bar.
import { ScrollView } from 'react-native';
import { isTribute } from '@sarsarti/rules/schemas/story.js';
import QueryContent from '../../components/QueryContent.jsx';
import StatusMessage from '../../components/StatusMessage.jsx';
import { useLocale } from '../../i18n/useLocale.js';
import { useStory } from '../../state/stories/storyCache.js';
import Screen from '../shared/Screen.jsx';
import StoryActions from '../shared/StoryActions.jsx';
import PostMenu from './PostMenu.jsx';
import StoryArticle from './StoryArticle.jsx';
import TributeDetail from './TributeDetail.jsx';

const SKELETON_HEIGHTS = [240, 32, 32, 160];

export default function StoryScreen({ navigation, route }) {
  const { t } = useLocale();
  const { story, error, refetch } = useStory(route.params.id, { staleTime: 0 });

  if (story === null || error?.code === 'invalid_input') {
    return (
      <Screen>
        <StatusMessage
          icon="text-box-remove-outline"
          title={t('home.unavailableTitle')}
          message={t('home.unavailableMessage')}
          action={{
            label: t('home.backToFeed'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
          }}
        />
      </Screen>
    );
  }

  return (
    <Screen actions={story?.kind === 'community' && <PostMenu story={story} />}>
      <QueryContent query={{ data: story, error, refetch }} skeletonHeights={SKELETON_HEIGHTS}>
        {() => (
          <>
            <ScrollView key={story.id} tabIndex={0}>
              {isTribute(story) ? <TributeDetail story={story} /> : <StoryArticle story={story} />}
            </ScrollView>
            <StoryActions key={`actions:${story.id}`} story={story} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
