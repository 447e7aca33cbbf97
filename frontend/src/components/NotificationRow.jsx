import { View } from 'react-native';
import { useLocale } from '../i18n/useLocale.js';
import { createStyleHook } from '../theme/theme.js';
import IconBadge from './IconBadge.jsx';
import Touchable from './Touchable.jsx';
import Typography from './Typography.jsx';

export const TOPIC_BADGES = {
  breaking: { icon: 'flash', color: 'red' },
  pack: { icon: 'fire', color: 'flame' },
  matches: { icon: 'cricket', color: 'accent' },
};

export default function NotificationRow({ notification, timeText, onPress, style }) {
  const styles = useStyles();
  const { language } = useLocale();
  const { title, body } = notification.text[language];
  return (
    <Touchable pressedScale={0.98} onPress={onPress} style={[styles.row, style]}>
      <IconBadge {...TOPIC_BADGES[notification.topic]} />
      <View style={styles.text}>
        <Typography variant="caption" color="muted">
          {timeText ? `${title} · ${timeText}` : title}
        </Typography>
        <Typography variant="bodyStrong" numberOfLines={3}>
          {body}
        </Typography>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(() => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
}));
