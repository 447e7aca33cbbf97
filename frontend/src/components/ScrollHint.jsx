import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useAppTheme } from '../theme/theme.js';
import Icon from './Icon.jsx';

/** A fade and a chevron over the right edge of a horizontal list that has more to show. */
export default function ScrollHint() {
  const { colors } = useAppTheme();
  const gradientId = `fade${useId().replace(/\W/g, '')}`;
  return (
    <View aria-hidden testID="scroll-hint" style={styles.hint}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
            <Stop offset="0" stopColor={colors.page} stopOpacity={0} />
            <Stop offset="0.5" stopColor={colors.page} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      <Icon name="chevron-right" size={22} color="secondary" />
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: 40,
    alignItems: 'flex-end',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
