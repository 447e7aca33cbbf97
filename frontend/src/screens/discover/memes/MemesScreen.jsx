import PagedList from '../../../components/PagedList.jsx';
import QueryContent from '../../../components/QueryContent.jsx';
import StatusMessage from '../../../components/StatusMessage.jsx';
import { useLocale } from '../../../i18n/useLocale.js';
import { useMemes } from '../../../state/memes.js';
import { createStyleHook } from '../../../theme/theme.js';
import Screen from '../../shared/Screen.jsx';
import MemeCard from './MemeCard.jsx';

export default function MemesScreen() {
  const styles = useStyles();
  const { t } = useLocale();
  const query = useMemes();
  return (
    <Screen title={t('memes.title')}>
      <QueryContent query={query} skeletonHeights={[380, 380]}>
        {() => (
          <PagedList
            query={query}
            renderItem={({ item }) => <MemeCard meme={item} />}
            // A rendered card downloads its image, so a small window saves the reader's data.
            initialNumToRender={2}
            windowSize={3}
            ListEmptyComponent={
              <StatusMessage
                icon="sticker-emoji"
                title={t('memes.emptyTitle')}
                message={t('memes.emptyMessage')}
              />
            }
            contentContainerStyle={styles.list}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

const useStyles = createStyleHook(({ gutter }) => ({
  list: { padding: gutter, paddingTop: 4, gap: gutter },
}));
