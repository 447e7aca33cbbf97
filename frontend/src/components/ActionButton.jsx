import { ActivityIndicator } from 'react-native';
import { createStyleHook, useAppTheme } from '../theme/theme.js';
import Icon from './Icon.jsx';
import Touchable from './Touchable.jsx';
import Typography from './Typography.jsx';

const VARIANTS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'fill', foreground: 'accent' },
  danger: { background: 'red', foreground: 'onRed' },
  text: { foreground: 'accent' },
};

export default function ActionButton({
  label,
  icon,
  variant = 'primary',
  isCompact,
  isLoading,
  disabled,
  style,
  ...props
}) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      pressedScale={0.98}
      style={[
        styles.button,
        { backgroundColor: colors[background] },
        isCompact && styles.compact,
        disabled && styles.disabled,
        style,
      ]}
      {...props}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} size={20} color={foreground} />}
      <Typography
        variant="bodyStrong"
        maxFontSizeMultiplier={1.5}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Typography>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ radii, touchSize }) => ({
  button: {
    minHeight: 52,
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderRadius: radii.medium,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  compact: { minHeight: touchSize, borderRadius: radii.pill },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.4 },
}));
