import { View } from 'react-native';
import { createStyleHook, useAppTheme } from '../theme/theme.js';
import { useAnnouncement } from '../utils/useAnnouncement.js';
import Icon from './Icon.jsx';
import Typography from './Typography.jsx';

const TONES = {
  info: { color: 'accent', icon: 'information-outline' },
  warning: { color: 'flame', icon: 'alert-outline' },
  error: { color: 'red', icon: 'alert-circle-outline' },
};

/** An inline message on a tinted background. */
export default function Notice({ tone = 'info', style, children }) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const { color, icon } = TONES[tone];
  useAnnouncement(tone === 'error' && children);
  return (
    <View
      role={tone === 'error' ? 'alert' : 'note'}
      style={[styles.notice, { backgroundColor: colors[`${color}Tint`] }, style]}
    >
      <Icon name={icon} size={20} color={color} />
      <Typography variant="caption" style={styles.text}>
        {children}
      </Typography>
    </View>
  );
}

const useStyles = createStyleHook(({ radii }) => ({
  notice: { padding: 12, flexDirection: 'row', gap: 8, borderRadius: radii.small },
  text: { flex: 1 },
}));
