import { AccessibilityInfo, Platform } from 'react-native';
import { create } from 'zustand';

// react-native-web has no native animation driver.
export const USE_NATIVE_DRIVER = Platform.OS !== 'web';

const useMotionSetting = create((setState) => {
  const storeSetting = (isReduced) => setState({ isReduced });
  AccessibilityInfo.isReduceMotionEnabled().then(storeSetting).catch(console.warn);
  AccessibilityInfo.addEventListener('reduceMotionChanged', storeSetting);
  return { isReduced: false };
});

export const useIsMotionReduced = () => useMotionSetting((setting) => setting.isReduced);
export const isMotionReduced = () => useMotionSetting.getState().isReduced;
