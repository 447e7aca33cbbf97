// The five reactions, drawn in SVG so that they do not depend on the phone's emoji font.
import { memo } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { ARTWORK_COLORS } from '@sarsarti/rules/tokens.js';

const { yellow, amber, orange, crimson, blue, sky, ink, white } = ARTWORK_COLORS;
const LINE = {
  fill: 'none',
  stroke: ink,
  strokeWidth: 1.5,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
};

const ARTWORK = {
  like: (
    <>
      <Path
        fill={yellow}
        d="M7.5 10.5c2.3-1.7 3.6-4.3 4-7.3.2-1.4 1.8-1.7 2.7-.8 1.5 1.5 1.2 4.2.4 6.4h5.6c1.6 0 2.7 1.4 2.4 2.9l-1.5 7.5c-.3 1.5-1.6 2.6-3.2 2.6h-6.6c-1.3 0-2.6-.4-3.8-1Z"
      />
      <Path {...LINE} stroke={amber} strokeWidth={1.1} d="M18.5 13h3.2M18 17h3" />
      <Path
        fill={blue}
        d="M2.7 9.5h3.6c.7 0 1.2.5 1.2 1.2v10.1c0 .7-.5 1.2-1.2 1.2H2.7c-.7 0-1.2-.5-1.2-1.2V10.7c0-.7.5-1.2 1.2-1.2Z"
      />
    </>
  ),
  love: (
    <>
      <Path
        fill={crimson}
        d="M12 22C5.5 17.3 1 13.3 1 8.5 1 5 3.7 2.5 6.9 2.5c2.2 0 4 1.2 5.1 3.1 1.1-1.9 2.9-3.1 5.1-3.1C20.3 2.5 23 5 23 8.5c0 4.8-4.5 8.8-11 13.5Z"
      />
      <Path {...LINE} stroke={white} opacity={0.6} d="M4 8.3c.1-1.6 1.2-2.7 2.7-2.8" />
    </>
  ),
  haha: (
    <>
      <Circle cx={12} cy={12} r={11} fill={yellow} />
      <Path {...LINE} d="m6 7.2 3.4 1.6L6 10.2M18 7.2l-3.4 1.6 3.4 1.4" />
      <Path fill={ink} d="M5.5 12.7h13c0 4.2-2.8 7.2-6.5 7.2s-6.5-3-6.5-7.2Z" />
      <Path fill={crimson} d="M8 18.5c2-2.6 6-2.6 8 0-2.2 1.9-5.8 1.9-8 0Z" />
    </>
  ),
  angry: (
    <>
      <Circle cx={12} cy={12} r={11} fill={orange} />
      <Path {...LINE} d="m5.5 8.5 4.7 2.2M18.5 8.5l-4.7 2.2M8.5 18q3.5-2.8 7 0" />
      <Path {...LINE} strokeWidth={2.6} d="M8.2 12.3v.4M15.8 12.3v.4" />
    </>
  ),
  sad: (
    <>
      <Circle cx={12} cy={12} r={11} fill={yellow} />
      <Path {...LINE} d="M5.5 8.5q2.2-.2 3.5-1.8M18.5 8.5q-2.2-.2-3.5-1.8M9 17.8q3-3 6 0" />
      <Path {...LINE} strokeWidth={2.6} d="M8.3 11.2v.6M15.7 11.2v.6" />
      <Path
        fill={sky}
        d="M18.3 13.4c1.5 2.1 2.4 3.4 2.4 4.6a2.4 2.4 0 0 1-4.8 0c0-1.2.9-2.5 2.4-4.6Z"
      />
    </>
  ),
};

export default memo(function ReactionIcon({ type }) {
  return (
    <Svg width={22} height={22} viewBox="0 0 24 24" aria-hidden>
      {ARTWORK[type]}
    </Svg>
  );
});
