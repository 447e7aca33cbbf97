import { useState } from 'react';
import { View } from 'react-native';
import { Swipeable } from 'react-native-gesture-handler';
import Icon from '../../../components/Icon.jsx';
import Typography from '../../../components/Typography.jsx';
import { useLocale } from '../../../i18n/useLocale.js';
import { createStyleHook } from '../../../theme/theme.js';
import { USE_NATIVE_DRIVER } from '../../../utils/motion.js';

const REMOVAL_DISTANCE = 110;
// The left edge belongs to the iOS back gesture, which must not remove a row.
const GESTURE_HIT_SLOP = { left: -50 };

function RemovalBackdrop({ flexDirection }) {
  const styles = useStyles();
  const { t } = useLocale();
  return (
    <View aria-hidden style={[styles.backdrop, { flexDirection }]}>
      <Icon name="bookmark-remove-outline" color="onRed" />
      <Typography variant="bodyStrong" color="onRed">
        {t('saved.remove')}
      </Typography>
    </View>
  );
}

/**
 * Calls `onRemove` once the row is swiped off either side of the screen. `children(isSwiping)`
 * renders the row, which must not treat the end of a swipe as a press.
 */
export default function SwipeToRemove({ onRemove, children }) {
  const [isSwiping, setIsSwiping] = useState(false);
  return (
    <Swipeable
      hitSlop={GESTURE_HIT_SLOP}
      leftThreshold={REMOVAL_DISTANCE}
      rightThreshold={REMOVAL_DISTANCE}
      renderLeftActions={() => <RemovalBackdrop flexDirection="row" />}
      renderRightActions={() => <RemovalBackdrop flexDirection="row-reverse" />}
      useNativeAnimations={USE_NATIVE_DRIVER}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableOpen={onRemove}
    >
      {children(isSwiping)}
    </Swipeable>
  );
}

const useStyles = createStyleHook(({ colors, gutter }) => ({
  backdrop: {
    flex: 1,
    paddingHorizontal: gutter,
    alignItems: 'center',
    gap: 8,
    backgroundColor: colors.red,
  },
}));
