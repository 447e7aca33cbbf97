import { Text } from 'react-native';
import { useAppTheme } from '../theme/theme.js';

/** Text in one of the theme's styles. `variant` and `color` are token names. */
export default function Typography({ variant = 'body', color = 'text', align, style, ...props }) {
  const { typography, colors } = useAppTheme();
  return (
    <Text
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
