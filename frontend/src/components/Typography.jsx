import { Text } from 'react-native';
import { useAppTheme } from '../theme/theme.js';
import { useAnnouncement } from '../utils/useAnnouncement.js';

// Text follows the system size up to 200%. Headings start large, so they grow less.
const DEFAULT_MAX_FONT_SCALE = 2;
const MAX_FONT_SCALES = { display: 1.3, title: 1.4, headline: 1.6, subtitle: 1.8 };

// On a phone, Text ignores `aria-live`. `children` must be one string.
function LiveText(props) {
  useAnnouncement(props.children);
  return <Text {...props} />;
}

/** Text in one of the theme's styles. `variant` and `color` are token names. */
export default function Typography({ variant = 'body', color = 'text', align, style, ...props }) {
  const { typography, colors, allowFontScaling } = useAppTheme();
  const TextComponent = props['aria-live'] ? LiveText : Text;
  return (
    <TextComponent
      allowFontScaling={allowFontScaling}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
