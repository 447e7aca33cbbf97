// The illustration of empty, error and offline states: a badge that rises over the hills.
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { createStyleHook, useAppTheme } from '../theme/theme.js';
import Icon from './Icon.jsx';

export default function StatusArtwork({ icon }) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  return (
    <View aria-hidden>
      <Svg width={200} height={124} viewBox="0 0 200 124">
        <Circle cx={100} cy={56} r={54} fill={colors.accentTint} opacity={0.5} />
        <Circle cx={100} cy={56} r={38} fill={colors.accentTint} />
        <Path d="M6 120 46 70l20 24 9-8 30 34ZM104 120l46-58 44 58Z" fill={colors.hairline} />
        <Path
          d="m46 70-10 13 8-2 4 5 8-4ZM150 62l-12 15 9-2 5 6 9-4Z"
          fill={colors.accent}
          opacity={0.55}
        />
        <Path d="M24 120q40-26 78-10t76 10Z" fill={colors.accent} opacity={0.25} />
        <Path d="M2 121h196" stroke={colors.hairline} strokeWidth={3} strokeLinecap="round" />
      </Svg>
      <Icon name={icon} size={40} color="accent" style={styles.icon} />
    </View>
  );
}

const useStyles = createStyleHook(() => ({ icon: { position: 'absolute', left: 80, top: 35 } }));
