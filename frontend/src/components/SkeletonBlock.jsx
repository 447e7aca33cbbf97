import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { useAppTheme } from '../theme/theme.js';
import { USE_NATIVE_DRIVER, useIsMotionReduced } from '../utils/motion.js';

const PULSE_DURATION_MS = 700;

/** A pulsing block that stands for content while it loads. */
export default function SkeletonBlock({ width, height, style }) {
  const { colors, radii } = useAppTheme();
  const isMotionReduced = useIsMotionReduced();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced) return undefined;
    const fadeTo = (toValue) =>
      Animated.timing(opacity, {
        toValue,
        duration: PULSE_DURATION_MS,
        useNativeDriver: USE_NATIVE_DRIVER,
      });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.45), fadeTo(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity, isMotionReduced]);

  return (
    <Animated.View
      style={[
        { width, height, opacity, borderRadius: radii.small, backgroundColor: colors.fill },
        style,
      ]}
    />
  );
}
