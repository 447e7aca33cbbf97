// Pull-to-refresh for the card pager, which has no RefreshControl.
import { useState } from 'react';
import { Animated, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { ActivityIndicator } from 'react-native-paper';
import { useLocale } from '../i18n/useLocale.js';
import { createStyleHook } from '../theme/theme.js';
import Icon from './Icon.jsx';
import { usePlatform } from './PlatformContext.js';

export const REFRESH_DISTANCE = 90;
// Below the pager's own touch slop (8 dp on Android, 10 pt on iOS), so a pull wins the gesture.
const ACTIVATION_DISTANCE = 6;

export default function PullToRefresh({ isEnabled, isRefreshing, onRefresh, children }) {
  const styles = useStyles();
  const { t } = useLocale();
  const { haptics } = usePlatform();
  const [distance] = useState(() => new Animated.Value(0));

  const pullGesture = Gesture.Pan()
    .withTestId('pull-to-refresh')
    .enabled(isEnabled && !isRefreshing)
    .runOnJS(true)
    .activeOffsetY(ACTIVATION_DISTANCE)
    .failOffsetY(-ACTIVATION_DISTANCE)
    .onUpdate((event) => distance.setValue(event.translationY))
    .onEnd((event, isCompleted) => {
      if (!isCompleted || event.translationY < REFRESH_DISTANCE) return;
      haptics.playTap();
      onRefresh();
    })
    .onFinalize(() => distance.setValue(0));

  const interpolateDistance = (outputRange) =>
    distance.interpolate({ inputRange: [0, REFRESH_DISTANCE], outputRange, extrapolate: 'clamp' });
  const pullStyle = {
    opacity: interpolateDistance([0, 1]),
    transform: [
      { translateY: interpolateDistance([-40, 0]) },
      { rotate: interpolateDistance(['-240deg', '0deg']) },
    ],
  };

  return (
    <GestureDetector gesture={pullGesture}>
      <View collapsable={false} style={styles.container}>
        {children}
        <Animated.View style={[styles.indicator, pullStyle]}>
          <Icon name="refresh" color="accent" />
        </Animated.View>
        {isRefreshing && (
          <View style={styles.indicator}>
            <ActivityIndicator size={20} aria-label={t('home.refreshing')} />
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyleHook(({ colors, radii }) => ({
  container: { flex: 1, overflow: 'hidden' },
  indicator: {
    position: 'absolute',
    top: 24,
    alignSelf: 'center',
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    boxShadow: `0 2px 10px ${colors.shadow}`,
    pointerEvents: 'none',
  },
}));
