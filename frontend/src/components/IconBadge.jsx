import { View } from 'react-native';
import { createStyleHook, useAppTheme } from '../theme/theme.js';
import Icon from './Icon.jsx';

/** An icon on a tinted square. `color` is a token that has a tint: accent, red, flame or green. */
export default function IconBadge({ icon, color = 'accent' }) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${color}Tint`] }]}>
      <Icon name={icon} size={20} color={color} />
    </View>
  );
}

const useStyles = createStyleHook(({ radii }) => ({
  badge: {
    width: 36,
    height: 36,
    borderRadius: radii.small,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
