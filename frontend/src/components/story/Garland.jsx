// A marigold garland, as hung on the portrait of someone who has died.
import Svg, { Circle, G } from 'react-native-svg';
import { ARTWORK_COLORS } from '@sarsarti/rules/tokens.js';

const VIEW_WIDTH = 200;
const VIEW_HEIGHT = 80;
const FLOWER_COUNT = 19;
const FLOWER_RADIUS = 7;
// The flowers are evenly spaced on a circular arc that spans the view box.
const ARC_RADIUS = 98;
const ARC_HALF_ANGLE = 1.19;
const ARC_CENTER_Y = VIEW_HEIGHT - ARC_RADIUS - 9;

const GARLAND_ASPECT_RATIO = VIEW_WIDTH / VIEW_HEIGHT;

const { amber, orange, yellow } = ARTWORK_COLORS;

const FLOWERS = Array.from({ length: FLOWER_COUNT }, (_, index) => {
  const angle = ((2 * index) / (FLOWER_COUNT - 1) - 1) * ARC_HALF_ANGLE;
  return {
    center: {
      cx: VIEW_WIDTH / 2 + ARC_RADIUS * Math.sin(angle),
      cy: ARC_CENTER_Y + ARC_RADIUS * Math.cos(angle),
    },
    outerColor: index % 2 ? amber : orange,
    innerColor: index % 2 ? yellow : amber,
  };
});

/** A dotted stroke gives the circle a ruffled edge. */
function PetalRing({ color, ...circleProps }) {
  return (
    <Circle
      fill={color}
      stroke={color}
      strokeWidth={3}
      strokeLinecap="round"
      strokeDasharray="0.1 3.04"
      {...circleProps}
    />
  );
}

export default function Garland({ width, style }) {
  return (
    <Svg
      aria-hidden
      width={width}
      height={width / GARLAND_ASPECT_RATIO}
      viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
      style={style}
    >
      {FLOWERS.map(({ center, outerColor, innerColor }) => (
        <G key={center.cx}>
          <PetalRing {...center} r={FLOWER_RADIUS} color={outerColor} />
          <PetalRing {...center} r={FLOWER_RADIUS / 2} color={innerColor} opacity={0.55} />
        </G>
      ))}
    </Svg>
  );
}
