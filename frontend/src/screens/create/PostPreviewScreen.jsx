// The last two steps of making a post: the draft as its feed card, and publishing it.
import { View } from 'react-native';
import { getRenditionUrl } from '@sarsarti/rules/images.js';
import { getStoryContent, postRequestSchema } from '@sarsarti/rules/schemas/post.js';
import { REACTION_TYPES } from '@sarsarti/rules/schemas/story.js';
import ActionButton from '../../components/ActionButton.jsx';
import Notice from '../../components/Notice.jsx';
import StepIndicator from '../../components/post/StepIndicator.jsx';
import StoryActionBar from '../../components/story/StoryActionBar.jsx';
import StoryCard from '../../components/story/StoryCard.jsx';
import { translateError } from '../../i18n/errors.js';
import { useLocale } from '../../i18n/useLocale.js';
import { useBsCorrections } from '../../state/calendar.js';
import { useNowMs } from '../../state/clock.js';
import { useIsOffline } from '../../state/connectivity.js';
import { useDraft } from '../../state/postDrafts.js';
import { usePublishDraft } from '../../state/posts.js';
import { requireMember, useMember } from '../../state/session.js';
import { showToast } from '../../state/toasts.js';
import { createStyleHook } from '../../theme/theme.js';
import Screen from '../shared/Screen.jsx';
import MissingDraft from './MissingDraft.jsx';

const NO_REACTIONS = Object.fromEntries(REACTION_TYPES.map((type) => [type, 0]));

function PreviewCard({ post }) {
  const { t } = useLocale();
  const member = useMember();
  const nowMs = useNowMs();
  const bsCorrections = useBsCorrections();
  const explainPreview = () => showToast(t('community.previewOnly'));
  const story = {
    ...getStoryContent(post),
    kind: 'community',
    authorName: member?.displayName,
    postType: post.type,
    postFields: post.fields,
    imagePlaceholders: [],
    publishedAt: nowMs,
  };
  return (
    <StoryCard
      story={story}
      imageUri={getRenditionUrl(post.imageUrl, 'card')}
      nowMs={nowMs}
      bsCorrections={bsCorrections}
      actionBar={
        <StoryActionBar
          reactionCounts={NO_REACTIONS}
          isMemorial={post.type === 'condolence'}
          canReact
          onReact={explainPreview}
          onSave={explainPreview}
          onShare={explainPreview}
        />
      }
    />
  );
}

function PublishControls({ publication: { error, isPending, progress }, onPublish }) {
  const { t } = useLocale();
  const isOffline = useIsOffline();
  const idleLabel = error ? t('common.retry') : t('community.publish');
  const progressLabel =
    progress < 1
      ? t('community.uploading', { percent: Math.floor(progress * 100) })
      : t('community.sending');
  return (
    <>
      {error && (
        <Notice tone="error">{`${translateError(error)} ${t('community.draftKept')}`}</Notice>
      )}
      <ActionButton
        label={isPending ? progressLabel : idleLabel}
        isLoading={isPending}
        disabled={isOffline}
        hasHaptics
        onPress={onPublish}
      />
    </>
  );
}

export default function PostPreviewScreen({ navigation, route }) {
  const styles = useStyles();
  const { t } = useLocale();
  const { data: post } = postRequestSchema.safeParse(useDraft(route.params.draftKey));
  const publication = usePublishDraft(route.params.draftKey, { onPublished: handlePublished });

  function handlePublished() {
    showToast(t('community.submitted'));
    // The member may have left this screen during a slow upload.
    if (!navigation.isFocused()) return;
    const [tabsRoute] = navigation.getState().routes;
    navigation.reset({ index: 1, routes: [tabsRoute, { name: 'MyPosts' }] });
  }

  if (!post) return <MissingDraft />;
  const handlePublish = () => requireMember(publication.mutate);
  return (
    <Screen
      title={t('community.steps.preview')}
      footer={<PublishControls publication={publication} onPublish={handlePublish} />}
    >
      <View style={styles.steps}>
        {publication.isPending ? (
          <StepIndicator step="publish" progress={publication.progress} />
        ) : (
          <StepIndicator step="preview" />
        )}
      </View>
      <PreviewCard post={post} />
    </Screen>
  );
}

const useStyles = createStyleHook(({ gutter }) => ({
  steps: { paddingHorizontal: gutter, paddingTop: 4 },
}));
