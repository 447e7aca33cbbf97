import { memo } from 'react';
import { View } from 'react-native';
import Icon from '../../../components/Icon.jsx';
import IconAction from '../../../components/IconAction.jsx';
import SkeletonBlock from '../../../components/SkeletonBlock.jsx';
import Typography from '../../../components/Typography.jsx';
import { useLocale } from '../../../i18n/useLocale.js';
import { addBookmark, removeBookmark } from '../../../state/bookmarks.js';
import { useMember } from '../../../state/session.js';
import { useStory } from '../../../state/stories/storyCache.js';
import { showToast } from '../../../state/toasts.js';
import { createStyleHook } from '../../../theme/theme.js';
import StoryListItem from '../../shared/StoryListItem.jsx';
import SwipeToRemove from './SwipeToRemove.jsx';

const SYNC_MARKS = {
  synced: { icon: 'cloud-check-outline', color: 'green' },
  waitingToSync: { icon: 'cloud-upload-outline', color: 'flame' },
  onThisPhone: { icon: 'cellphone', color: 'muted' },
};

function SyncMark({ isSynced }) {
  const styles = useStyles();
  const { t } = useLocale();
  const unsyncedStatus = useMember()?.status === 'active' ? 'waitingToSync' : 'onThisPhone';
  const status = isSynced ? 'synced' : unsyncedStatus;
  const { icon, color } = SYNC_MARKS[status];
  return (
    <View style={styles.syncMark}>
      <Icon name={icon} size={16} color={color} />
      <Typography variant="small" color={color}>
        {t(`saved.${status}`)}
      </Typography>
    </View>
  );
}

function MissingStory({ title, message }) {
  const styles = useStyles();
  return (
    <View style={styles.missing}>
      <Typography variant="bodyStrong" color="secondary">
        {title}
      </Typography>
      <Typography variant="caption" color="muted">
        {message}
      </Typography>
    </View>
  );
}

function RowContent({ story, error, isSynced, isSwiping }) {
  const styles = useStyles();
  const { t } = useLocale();
  if (story) {
    return (
      <StoryListItem story={story} disabled={isSwiping} style={styles.story}>
        <SyncMark isSynced={isSynced} />
      </StoryListItem>
    );
  }
  if (story === null) {
    return (
      <MissingStory title={t('home.unavailableTitle')} message={t('home.unavailableMessage')} />
    );
  }
  if (error) {
    return <MissingStory title={t('saved.notLoadedTitle')} message={t('saved.notLoadedMessage')} />;
  }
  return <SkeletonBlock height={84} style={styles.missing} />;
}

export default memo(function SavedRow({ storyId, savedAt, isSynced }) {
  const styles = useStyles();
  const { t } = useLocale();
  const { story, error } = useStory(storyId);

  function removeWithUndo() {
    removeBookmark(storyId);
    showToast(t('saved.removed'), {
      action: { label: t('common.undo'), onPress: () => addBookmark({ storyId, savedAt }) },
    });
  }

  return (
    <SwipeToRemove onRemove={removeWithUndo}>
      {(isSwiping) => (
        <View testID="saved-row" style={styles.row}>
          <RowContent story={story} error={error} isSynced={isSynced} isSwiping={isSwiping} />
          <IconAction
            icon="bookmark-remove-outline"
            color="muted"
            label={story ? t('saved.removeLabel', { title: story.title }) : t('saved.remove')}
            disabled={isSwiping}
            hasHaptics
            onPress={removeWithUndo}
          />
        </View>
      )}
    </SwipeToRemove>
  );
});

const useStyles = createStyleHook(({ colors, gutter }) => ({
  row: {
    paddingLeft: gutter,
    paddingRight: 2,
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
    backgroundColor: colors.page,
  },
  story: {
    flex: 1,
    paddingVertical: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  missing: { flex: 1, marginVertical: 16 },
  syncMark: { flexDirection: 'row', alignItems: 'center', gap: 4 },
}));
