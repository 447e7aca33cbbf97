// The reading list, newest first.
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { FlatList } from 'react-native';
import { MAX_BOOKMARK_COUNT } from '@sarsarti/rules/schemas/bookmark.js';
import Icon from '../../../components/Icon.jsx';
import IconBadge from '../../../components/IconBadge.jsx';
import Notice from '../../../components/Notice.jsx';
import Panel from '../../../components/Panel.jsx';
import StatusMessage from '../../../components/StatusMessage.jsx';
import Typography from '../../../components/Typography.jsx';
import { useLocale } from '../../../i18n/useLocale.js';
import { refreshBookmarks, useBookmarks } from '../../../state/bookmarks.js';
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
  // Two merged lists can exceed the limit. The excess stays on the device until there is room.
  if (bookmarkCount <= MAX_BOOKMARK_COUNT) return null;
  return (
    <Notice tone="warning" style={styles.header}>
      {t('saved.listFull', { limit: MAX_BOOKMARK_COUNT })}
    </Notice>
  );
}

export default function SavedScreen({ navigation }) {
  const { t } = useLocale();
  const bookmarks = useBookmarks();
  const refresh = useMutation({ mutationFn: refreshBookmarks, onError: showErrorToast });
  useEffect(() => {
    // The stored list is already on screen, so only a pull reports a failure.
    refreshBookmarks().catch(() => {});
  }, []);

  return (
    <Screen title={t('saved.title')}>
      {bookmarks.length === 0 ? (
        <StatusMessage
          icon="bookmark-outline"
          title={t('saved.emptyTitle')}
          message={t('saved.emptyMessage')}
          action={{
            label: t('saved.browse'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
          }}
        />
      ) : (
        <FlatList
          data={bookmarks}
          keyExtractor={(bookmark) => bookmark.storyId}
          renderItem={renderRow}
          ListHeaderComponent={<ListHeader bookmarkCount={bookmarks.length} />}
          refreshing={refresh.isPending}
          onRefresh={refresh.mutate}
        />
      )}
    </Screen>
  );
}

const useStyles = createStyleHook(({ gutter }) => ({
  header: { marginHorizontal: gutter, marginVertical: 4 },
  signIn: { padding: 12, flexDirection: 'row', alignItems: 'center', gap: 12 },
  signInLabel: { flex: 1 },
}));
