import Svg, { Path, Rect } from 'react-native-svg';
import { BRAND_MARK } from '@sarsarti/rules/tokens.js';
import { useAppTheme } from '../theme/theme.js';

export default function BrandMark({ color = 'accent', chevronColor = 'onAccent' }) {
  const { colors } = useAppTheme();
  return (
    <Svg
      width={BRAND_MARK.size}
      height={BRAND_MARK.size}
      viewBox={`0 0 ${BRAND_MARK.size} ${BRAND_MARK.size}`}
      aria-hidden
    >
      <Rect
        width={BRAND_MARK.size}
        height={BRAND_MARK.size}
        rx={BRAND_MARK.cornerRadius}
        fill={colors[color]}
      />
      <Path
        d={BRAND_MARK.path}
        fill="none"
        stroke={colors[chevronColor]}
        strokeWidth={BRAND_MARK.strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
