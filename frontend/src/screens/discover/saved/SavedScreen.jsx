// The reading list, newest first.
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { FlatList } from 'react-native';
import { MAX_BOOKMARK_COUNT } from '@sarsarti/rules/schemas/bookmark.js';
import Icon from '../../../components/Icon.jsx';
import IconBadge from '../../../components/IconBadge.jsx';
import Notice from '../../../components/Notice.jsx';
import Panel from '../../../components/Panel.jsx';
import QueryContent from '../../../components/QueryContent.jsx';
import StatusMessage from '../../../components/StatusMessage.jsx';
import ThemedRefreshControl from '../../../components/ThemedRefreshControl.jsx';
import Typography from '../../../components/Typography.jsx';
import { useLocale } from '../../../i18n/useLocale.js';
import { refreshBookmarks, useBookmarksQuery } from '../../../state/bookmarks.js';
import { openSignIn, useMember } from '../../../state/session.js';
import { showErrorToast } from '../../../state/toasts.js';
import { createStyleHook } from '../../../theme/theme.js';
import Screen from '../../shared/Screen.jsx';
import SavedRow from './SavedRow.jsx';

const renderRow = ({ item }) => <SavedRow {...item} />;

function ListHeader({ bookmarkCount }) {
  const styles = useStyles();
  const { t } = useLocale();
  const member = useMember();
  if (!member) {
    return (
      <Panel onPress={() => openSignIn()} style={[styles.header, styles.signIn]}>
        <IconBadge icon="cloud-sync-outline" />
        <Typography variant="label" style={styles.signInLabel}>
          {t('saved.signInPrompt')}
        </Typography>
        <Icon name="chevron-right" color="muted" />
      </Panel>
    );
  }
  if (member.status === 'suspended') {
    return (
      <Notice tone="warning" style={styles.header}>
        {t('saved.suspended')}
      </Notice>
    );
  }
  // Two merged lists can exceed the limit. The excess stays on the device until there is room.
  if (bookmarkCount <= MAX_BOOKMARK_COUNT) return null;
  return (
    <Notice tone="warning" style={styles.header}>
      {t('saved.listFull', { limit: MAX_BOOKMARK_COUNT })}
    </Notice>
  );
}

function SavedList({ bookmarks }) {
  const navigation = useNavigation();
  const { t } = useLocale();
  const refresh = useMutation({ mutationFn: refreshBookmarks, onError: showErrorToast });

  if (bookmarks.length === 0) {
    return (
      <StatusMessage
        icon="bookmark-outline"
        title={t('saved.emptyTitle')}
        message={t('saved.emptyMessage')}
        action={{
          label: t('saved.browse'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
        }}
      />
    );
  }
  return (
    <FlatList
      data={bookmarks}
      keyExtractor={(bookmark) => bookmark.storyId}
      renderItem={renderRow}
      ListHeaderComponent={<ListHeader bookmarkCount={bookmarks.length} />}
      refreshControl={
        <ThemedRefreshControl refreshing={refresh.isPending} onRefresh={refresh.mutate} />
      }
    />
  );
}

export default function SavedScreen() {
  const { t } = useLocale();
  const bookmarksQuery = useBookmarksQuery();
  return (
    <Screen title={t('saved.title')}>
      <QueryContent query={bookmarksQuery}>
        {(bookmarks) => <SavedList bookmarks={bookmarks} />}
      </QueryContent>
    </Screen>
  );
}

const useStyles = createStyleHook(({ gutter }) => ({
  header: { marginHorizontal: gutter, marginVertical: 4 },
  signIn: { padding: 12, flexDirection: 'row', alignItems: 'center', gap: 12 },
  signInLabel: { flex: 1 },
}));
