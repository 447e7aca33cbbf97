import { View } from 'react-native';
import { createStyleHook } from '../theme/theme.js';
import { useIsLargeText } from '../utils/largeText.js';
import IconBadge from './IconBadge.jsx';
import Panel from './Panel.jsx';
import SkeletonBlock from './SkeletonBlock.jsx';
import Typography from './Typography.jsx';

/**
 * A tile of the Discover screen. `subtitle` goes under the title and `note` to its right; `value`,
 * `caption` and `children` show today's answer below.
 */
export default function DiscoverTile({
  icon,
  title,
  subtitle,
  note,
  value,
  caption,
  isLoading,
  onPress,
  children,
}) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <Panel onPress={onPress} style={[styles.tile, !isLargeText && styles.inRow]}>
      <View style={styles.header}>
        <IconBadge icon={icon} />
        <View style={styles.title}>
          <Typography variant="bodyStrong">{title}</Typography>
          {Boolean(subtitle) && (
            <Typography variant="caption" color="muted">
              {subtitle}
            </Typography>
          )}
        </View>
        {Boolean(note) && (
          <Typography variant="caption" color="muted">
            {note}
          </Typography>
        )}
      </View>
      {isLoading && <SkeletonBlock height={40} style={styles.value} />}
      {Boolean(value) && (
        <Typography variant="subtitle" style={styles.value}>
          {value}
        </Typography>
      )}
      {Boolean(caption) && (
        <Typography variant="caption" color="muted" style={!value && styles.value}>
          {caption}
        </Typography>
      )}
      {children}
    </Panel>
  );
}

const useStyles = createStyleHook(() => ({
  tile: { padding: 12 },
  inRow: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  // The negative margin keeps "Gold & Silver" on one line at a width of 360.
  title: { flex: 1, marginRight: -8 },
  value: { marginTop: 8 },
}));
