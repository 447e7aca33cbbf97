import { Pressable } from 'react-native';
import { Switch } from 'react-native-paper';
import { useAppTheme } from '../theme/theme.js';
import MenuRow from './MenuRow.jsx';

/** The whole row toggles, because the switch alone is smaller than a touch target. */
export default function SwitchRow({ isOn, onChange, ...rowProps }) {
  const { colors } = useAppTheme();
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => onChange(!isOn)}>
      <MenuRow
        {...rowProps}
        trailing={
          <Switch
            aria-label={rowProps.label}
            value={isOn}
            thumbColor={isOn ? colors.accent : colors.muted}
            trackColor={{ true: colors.accentTint, false: colors.hairline }}
            onValueChange={onChange}
          />
        }
      />
    </Pressable>
  );
}
