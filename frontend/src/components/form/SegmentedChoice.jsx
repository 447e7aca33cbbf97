import { View } from 'react-native';
import { createStyleHook } from '../../theme/theme.js';
import Touchable from '../Touchable.jsx';
import Typography from '../Typography.jsx';

/** A radio group in one capsule. `options` is a list of `{ value, label }`. */
export default function SegmentedChoice({ label, options, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          hasHaptics
          onPress={() => onChange(option.value)}
          style={[styles.segment, option.value === value && styles.selected]}
        >
          <Typography
            variant="label"
            maxFontSizeMultiplier={1.3}
            align="center"
            color={option.value === value ? 'onAccent' : 'secondary'}
          >
            {option.label}
          </Typography>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii, touchSize }) => ({
  group: { flexDirection: 'row', borderRadius: radii.pill, backgroundColor: colors.fill },
  segment: {
    flex: 1,
    minHeight: touchSize,
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: colors.fill,
  },
  selected: { backgroundColor: colors.accent },
}));
