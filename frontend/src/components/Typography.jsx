import { Text } from 'react-native';
import { useAppTheme } from '../theme/theme.js';
import { useAnnouncement } from '../utils/useAnnouncement.js';

// On a phone, Text ignores `aria-live`. `children` must be one string.
function LiveText(props) {
  useAnnouncement(props.children);
  return <Text {...props} />;
}

/** Text in one of the theme's styles. `variant` and `color` are token names. */
export default function Typography({ variant = 'body', color = 'text', align, style, ...props }) {
  const { typography, colors } = useAppTheme();
  const TextComponent = props['aria-live'] ? LiveText : Text;
  return (
    <TextComponent
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
