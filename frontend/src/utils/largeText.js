import { useWindowDimensions } from 'react-native';

const MAX_REGULAR_FONT_SCALE = 1.15;

export const isLargeText = (fontScale) => fontScale > MAX_REGULAR_FONT_SCALE;

/** Whether the system text size is one at which side-by-side layouts must stack. */
export const useIsLargeText = () => isLargeText(useWindowDimensions().fontScale);
