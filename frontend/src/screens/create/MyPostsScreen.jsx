import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import ConfirmSheet from '../../components/ConfirmSheet.jsx';
import PagedList from '../../components/PagedList.jsx';
import OwnPostCard from '../../components/post/OwnPostCard.jsx';
import QueryContent from '../../components/QueryContent.jsx';
import StatusMessage from '../../components/StatusMessage.jsx';
import { useLocale } from '../../i18n/useLocale.js';
import { useNowMs } from '../../state/clock.js';
import { openDraft } from '../../state/postDrafts.js';
import { useDeletePost, useOwnPosts } from '../../state/posts.js';
import { useMember } from '../../state/session.js';
import { showToast } from '../../state/toasts.js';
import { createStyleHook } from '../../theme/theme.js';
import MemberGate from '../shared/MemberGate.jsx';
import Screen from '../shared/Screen.jsx';

const SKELETON_HEIGHTS = [148, 148, 148];

function OwnPost({ post }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const nowMs = useNowMs();
  const isActive = useMember()?.status === 'active';
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useDeletePost(post, {
    onSuccess() {
      setIsConfirming(false);
      showToast(t('community.deleted'));
    },
  });
  const writeActions = {
    onEdit: () => navigation.navigate('PostForm', { draftKey: openDraft(post) }),
    onDelete: () => setIsConfirming(true),
  };

  return (
    <>
      <OwnPostCard
        post={post}
        nowMs={nowMs}
        onView={() => navigation.navigate('Story', { id: post.storyId })}
        {...(isActive && writeActions)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('community.deleteTitle')}
        message={t('community.deleteMessage')}
        confirmLabel={t('community.delete')}
        isLoading={deletion.isPending}
        error={deletion.error}
        onConfirm={deletion.mutate}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

function OwnPostList() {
  const styles = useStyles();
  const { t } = useLocale();
  const navigation = useNavigation();
  const query = useOwnPosts();
  const emptyState = (
    <StatusMessage
      icon="pencil-outline"
      title={t('community.noPosts')}
      message={t('community.invitation')}
      action={{
        label: t('community.createFirstPost'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Create' }),
      }}
    />
  );

  return (
    <QueryContent query={query} skeletonHeights={SKELETON_HEIGHTS}>
      {() => (
        <PagedList
          query={query}
          renderItem={({ item }) => <OwnPost post={item} />}
          ListEmptyComponent={emptyState}
          contentContainerStyle={styles.list}
        />
      )}
    </QueryContent>
  );
}

export default function MyPostsScreen() {
  const { t } = useLocale();
  return (
    <Screen title={t('community.myPosts')}>
      <MemberGate message={t('community.invitation')}>
        <OwnPostList />
      </MemberGate>
    </Screen>
  );
}

const useStyles = createStyleHook(({ gutter }) => ({
  list: { padding: gutter, paddingTop: 4, gap: 12 },
}));
