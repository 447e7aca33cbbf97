// Confetti that fills its parent, behind the parent's other children.
import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { ARTWORK_COLORS } from '@sarsarti/rules/tokens.js';

const VIEW_SIZE = 360;
const PIECE_COUNT = 120;
const COLOR_NAMES = ['crimson', 'yellow', 'blue', 'orange', 'sky'];
const SHAPES = [
  { width: 11, height: 4, rx: 2 },
  { width: 6, height: 6, rx: 3 },
  { width: 7, height: 7, rx: 1 },
];

// The R2 low-discrepancy sequence scatters the pieces evenly, and identically on every render.
const PIECES = Array.from({ length: PIECE_COUNT }, (_, index) => {
  const [x, y] = [0.7549, 0.5698].map((step) => Math.round(((index * step) % 1) * VIEW_SIZE));
  return {
    ...SHAPES[index % SHAPES.length],
    fill: ARTWORK_COLORS[COLOR_NAMES[index % COLOR_NAMES.length]],
    transform: `translate(${x} ${y}) rotate(${(index * index * 37) % 360})`,
  };
});

export default function Confetti() {
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${VIEW_SIZE} ${VIEW_SIZE}`}
      preserveAspectRatio="xMidYMin slice"
      style={StyleSheet.absoluteFill}
    >
      {PIECES.map((piece) => (
        <Rect key={piece.transform} {...piece} />
      ))}
    </Svg>
  );
}
