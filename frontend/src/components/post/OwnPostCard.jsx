// A post in My posts: its status, the reason for that, and what its author can do with it.
import { View } from 'react-native';
import { getRenditionUrl } from '@sarsarti/rules/images.js';
import { getStoryContent } from '@sarsarti/rules/schemas/post.js';
import { formatTimeAgo } from '../../i18n/relativeTime.js';
import { useLocale } from '../../i18n/useLocale.js';
import { createStyleHook } from '../../theme/theme.js';
import ActionButton from '../ActionButton.jsx';
import Icon from '../Icon.jsx';
import IconAction from '../IconAction.jsx';
import Notice from '../Notice.jsx';
import Panel from '../Panel.jsx';
import Picture from '../Picture.jsx';
import Typography from '../Typography.jsx';

const STATUS_STYLES = {
  pending: { icon: 'clock-outline', color: 'flame' },
  published: { icon: 'check-circle-outline', color: 'green' },
  rejected: { icon: 'close-circle-outline', color: 'red' },
  removed: { icon: 'eye-off-outline', color: 'red' },
};

function NextStep({ status, onView, onEdit }) {
  const styles = useStyles();
  const { t } = useLocale();
  if (status === 'pending') {
    return (
      <Typography variant="caption" color="secondary" style={styles.fill}>
        {t('community.pendingHint')}
      </Typography>
    );
  }
  const action =
    status === 'published'
      ? { label: t('community.viewPost'), onPress: onView }
      : { label: t('community.editAndResubmit'), onPress: onEdit };
  return (
    action.onPress && <ActionButton variant="secondary" isCompact style={styles.fill} {...action} />
  );
}

/** Omit `onEdit` and `onDelete` for a member who may only read. */
export default function OwnPostCard({ post, nowMs, onView, onEdit, onDelete }) {
  const styles = useStyles();
  const { t } = useLocale();
  const { icon, color } = STATUS_STYLES[post.status];
  return (
    <Panel testID="own-post" style={styles.card}>
      <View style={styles.row}>
        <View style={styles.fill}>
          <View style={styles.status}>
            <Icon name={icon} size={16} color={color} />
            <Typography variant="captionStrong" color={color}>
              {t(`community.statuses.${post.status}`)}
            </Typography>
          </View>
          <Typography variant="bodyStrong" numberOfLines={3}>
            {getStoryContent(post).title}
          </Typography>
          <Typography variant="caption" color="muted">
            {`${t(`community.types.${post.type}`)} · ${formatTimeAgo(post.createdAt, nowMs)}`}
          </Typography>
        </View>
        <Picture uri={getRenditionUrl(post.imageUrl, 'small')} style={styles.thumbnail} />
      </View>
      {post.status !== 'pending' && Boolean(post.reason) && (
        <Notice tone="warning">{post.reason}</Notice>
      )}
      <View style={styles.row}>
        <NextStep status={post.status} onView={onView} onEdit={onEdit} />
        {onDelete && (
          <IconAction
            icon="trash-can-outline"
            label={t('community.deletePost')}
            color="secondary"
            onPress={onDelete}
          />
        )}
      </View>
    </Panel>
  );
}

const useStyles = createStyleHook(({ radii }) => ({
  card: { padding: 12, gap: 8 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  fill: { flex: 1 },
  status: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  thumbnail: { width: 72, height: 72, borderRadius: radii.small },
}));
