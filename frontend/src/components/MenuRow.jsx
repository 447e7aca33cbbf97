import { View } from 'react-native';
import { createStyleHook } from '../theme/theme.js';
import Icon from './Icon.jsx';
import IconBadge from './IconBadge.jsx';
import Touchable from './Touchable.jsx';
import Typography from './Typography.jsx';

/** A row of a menu or settings list. `trailing` replaces the chevron of a pressable row. */
export default function MenuRow({
  icon,
  label,
  description,
  trailing,
  isDestructive,
  onPress,
  disabled,
}) {
  const styles = useStyles();
  const content = (
    <>
      {icon && <IconBadge icon={icon} color={isDestructive ? 'red' : 'accent'} />}
      <View style={styles.text}>
        <Typography variant="label" color={isDestructive ? 'red' : 'text'}>
          {label}
        </Typography>
        {Boolean(description) && (
          <Typography variant="caption" color="muted">
            {description}
          </Typography>
        )}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-right" color="muted" />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled}
      pressedScale={0.98}
      style={[styles.row, disabled && styles.disabled]}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createStyleHook(() => ({
  row: { minHeight: 56, paddingVertical: 8, flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
  disabled: { opacity: 0.5 },
}));
