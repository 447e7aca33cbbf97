import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { FlatList } from 'react-native';
import ActionButton from '../../components/ActionButton.jsx';
import ConfirmSheet from '../../components/ConfirmSheet.jsx';
import OwnPostCard from '../../components/post/OwnPostCard.jsx';
import QueryContent from '../../components/QueryContent.jsx';
import StatusMessage from '../../components/StatusMessage.jsx';
import { translateError } from '../../i18n/errors.js';
import { useLocale } from '../../i18n/useLocale.js';
import { useNowMs } from '../../state/clock.js';
import { openDraft } from '../../state/postDrafts.js';
import { useDeletePost, useOwnPosts } from '../../state/posts.js';
import { useMember } from '../../state/session.js';
import { showErrorToast, showToast } from '../../state/toasts.js';
import { createStyleHook } from '../../theme/theme.js';
import Screen from '../shared/Screen.jsx';
import MemberGate from './MemberGate.jsx';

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
        errorMessage={deletion.error && translateError(deletion.error)}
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
  // Separate from the query's own state, so that polling does not show the refresh indicator.
  const refresh = useMutation({
    mutationFn: () => query.refetch({ throwOnError: true }),
    onError: showErrorToast,
  });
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
  const olderPostsButton = (
    <ActionButton
      variant="secondary"
      label={t('community.olderPosts')}
      isLoading={query.isFetchingNextPage}
      onPress={query.fetchNextPage}
    />
  );

  return (
    <QueryContent query={query} skeletonHeights={SKELETON_HEIGHTS}>
      {(posts) => (
        <FlatList
          data={posts}
          renderItem={({ item }) => <OwnPost post={item} />}
          refreshing={refresh.isPending}
          onRefresh={refresh.mutate}
          ListEmptyComponent={emptyState}
          ListFooterComponent={query.hasNextPage ? olderPostsButton : null}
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
  list: { flexGrow: 1, padding: gutter, paddingTop: 4, gap: 12 },
}));
