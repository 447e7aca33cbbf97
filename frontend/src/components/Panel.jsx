import { View } from 'react-native';
import { createStyleHook } from '../theme/theme.js';
import Touchable from './Touchable.jsx';

/** A card surface with a hairline. It is a button when it has `onPress`. */
export default function Panel({ style, onPress, ...props }) {
  const styles = useStyles();
  if (!onPress) return <View style={[styles.panel, style]} {...props} />;
  return (
    <Touchable onPress={onPress} pressedScale={0.98} style={[styles.panel, style]} {...props} />
  );
}

const useStyles = createStyleHook(({ colors, radii, gutter }) => ({
  panel: {
    padding: gutter,
    borderRadius: radii.medium,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
}));
