import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/static';
import { useAppTheme } from '../theme/theme.js';

/** A decorative Material Design icon. `color` is a token name. */
export default function Icon({ name, size = 24, color = 'text', style }) {
  const { colors } = useAppTheme();
  return (
    <MaterialDesignIcons name={name} size={size} color={colors[color]} style={style} aria-hidden />
  );
}
