// The base of everything tappable: a button role, a small spring and an optional haptic tap.
import { useState } from 'react';
import { Animated, Pressable } from 'react-native';
import { isMotionReduced, USE_NATIVE_DRIVER } from '../utils/motion.js';
import { usePlatform } from './PlatformContext.js';

const SpringPressable = Animated.createAnimatedComponent(Pressable);

export default function Touchable({ style, onPress, hasHaptics, pressedScale = 0.96, ...props }) {
  const platform = usePlatform();
  const [scale] = useState(() => new Animated.Value(1));

  function animateScale(toValue) {
    if (pressedScale === 1) return;
    if (isMotionReduced()) scale.setValue(toValue);
    else Animated.spring(scale, { toValue, speed: 40, useNativeDriver: USE_NATIVE_DRIVER }).start();
  }

  function handlePress() {
    if (hasHaptics) platform.haptics.playTap();
    onPress();
  }

  return (
    <SpringPressable
      role="button"
      onPress={handlePress}
      onPressIn={() => animateScale(pressedScale)}
      onPressOut={() => animateScale(1)}
      style={[style, { transform: [{ scale }] }]}
      {...props}
    />
  );
}
