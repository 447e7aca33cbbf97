import { View } from 'react-native';
import { createStyleHook } from '../theme/theme.js';
import Touchable from './Touchable.jsx';
import Typography from './Typography.jsx';

/** A pill-shaped button. Its touch target is taller than the visible pill. */
export default function Pill({ label, isSelected, style, ...props }) {
  const styles = useStyles();
  return (
    <Touchable style={[styles.target, style]} {...props}>
      <View style={[styles.pill, isSelected && styles.selected]}>
        <Typography
          variant="label"
          maxFontSizeMultiplier={1.5}
          color={isSelected ? 'onAccent' : 'secondary'}
        >
          {label}
        </Typography>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, radii, touchSize }) => ({
  target: { minHeight: touchSize, justifyContent: 'center' },
  pill: {
    minHeight: 34,
    minWidth: touchSize,
    paddingHorizontal: 14,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.fill,
  },
  selected: { backgroundColor: colors.accent },
}));
