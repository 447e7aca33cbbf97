import { nativeModules } from '../../../jest/nativeModules.js';
import { haptics } from './haptics.js';

test.each([
  ['playTap', 'impactLight'],
  ['playSuccess', 'notificationSuccess'],
])('%s triggers %s and respects the system setting', (methodName, feedbackType) => {
  haptics[methodName]();
  expect(nativeModules.RNHapticFeedback.trigger).toHaveBeenLastCalledWith(
    feedbackType,
    expect.objectContaining({ ignoreAndroidSystemSettings: false }),
  );
});
