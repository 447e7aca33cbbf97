import { useState } from 'react';
import { ActivityIndicator, FlatList } from 'react-native';
import { useLocale } from '../i18n/useLocale.js';
import { createStyleHook, useAppTheme } from '../theme/theme.js';
import ActionButton from './ActionButton.jsx';
import ThemedRefreshControl from './ThemedRefreshControl.jsx';

function NextPageStatus({ query }) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const { t } = useLocale();
  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator
        color={colors.accent}
        aria-label={t('common.loading')}
        style={styles.footer}
      />
    );
  }
  if (!query.isFetchNextPageError) return null;
  return (
    <ActionButton
      variant="secondary"
      label={t('common.retry')}
      onPress={query.fetchNextPage}
      style={styles.footer}
    />
  );
}

/** A FlatList over an infinite `query`. It loads the next page near the end and refreshes on a pull. */
export default function PagedList({
  query,
  onRefresh = query.refetch,
  contentContainerStyle,
  ...listProps
}) {
  const styles = useStyles();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshList() {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError) {
      query.fetchNextPage();
    }
  }

  return (
    <FlatList
      data={query.data}
      onEndReached={loadNextPage}
      ListFooterComponent={<NextPageStatus query={query} />}
      refreshControl={<ThemedRefreshControl refreshing={isRefreshing} onRefresh={refreshList} />}
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...listProps}
    />
  );
}

const useStyles = createStyleHook(({ gutter }) => ({
  content: { flexGrow: 1 },
  footer: { margin: gutter },
}));
