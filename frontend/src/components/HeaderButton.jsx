import { createStyleHook } from '../theme/theme.js';
import Icon from './Icon.jsx';
import Touchable from './Touchable.jsx';
import Typography from './Typography.jsx';

/** A capsule in Home's header. `label` is announced; `text` is the optional visible value. */
export default function HeaderButton({ icon, iconColor, text, textColor, label, onPress }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={20} color={iconColor} />
      {Boolean(text) && (
        <Typography variant="captionStrong" color={textColor} maxFontSizeMultiplier={1.3}>
          {text}
        </Typography>
      )}
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, radii, touchSize }) => ({
  button: {
    minHeight: touchSize,
    paddingHorizontal: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.fill,
  },
}));
