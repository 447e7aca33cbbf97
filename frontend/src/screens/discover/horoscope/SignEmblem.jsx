import { View } from 'react-native';
import Icon from '../../../components/Icon.jsx';
import { createStyleHook } from '../../../theme/theme.js';

/** The symbol of `sign` on a disc, or a plus when `sign` is null. */
export default function SignEmblem({ sign, size = 44, isFilled }) {
  const styles = useStyles();
  return (
    <View style={[styles.disc, isFilled && styles.filled, { width: size, height: size }]}>
      <Icon
        name={sign ? `zodiac-${sign}` : 'plus'}
        size={Math.round(size * 0.55)}
        color={isFilled ? 'onAccent' : 'accent'}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii }) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accentTint,
  },
  filled: { backgroundColor: colors.accent },
}));
