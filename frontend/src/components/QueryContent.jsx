import { View } from 'react-native';
import { useLocale } from '../i18n/useLocale.js';
import { createStyleHook } from '../theme/theme.js';
import LoadFailure from './LoadFailure.jsx';
import SkeletonBlock from './SkeletonBlock.jsx';

const DEFAULT_SKELETON_HEIGHTS = [72, 72, 72, 72, 72];

/**
 * Renders `children(data)` once a query has data, fresh or cached. Until then it renders the
 * failure with Retry, or one skeleton block per entry of `skeletonHeights`.
 */
export default function QueryContent({
  query,
  skeletonHeights = DEFAULT_SKELETON_HEIGHTS,
  errorTitle,
  children,
}) {
  const styles = useStyles();
  const { t } = useLocale();
  if (query.data !== undefined) return children(query.data);
  if (query.error)
    return <LoadFailure error={query.error} title={errorTitle} onRetry={query.refetch} />;
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      {skeletonHeights.map((height, index) => (
        <SkeletonBlock key={index} height={height} />
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ gutter }) => ({
  skeleton: { flexShrink: 1, padding: gutter, gap: 12, overflow: 'hidden' },
}));
