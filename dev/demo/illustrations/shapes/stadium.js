import { createRandom } from '../geometry.js';
import { drawFlagpole } from './ornaments.js';
import { drawGround } from './terrain.js';
import { drawCircle, drawGlow, drawGrid, drawGroup, drawRect, drawSeries } from '../svg.js';

export function drawStands(y) {
  const { getNumber, pickItem } = createRandom(y);
  return [
    drawRect(0, y, 1200, 130, '#1f2c5c'),
    drawGroup(
      { y, opacity: 0.6 },
      drawGrid(60, 5, (column, row) => {
        const x = column * 20 + getNumber(0, 12);
        return [
          drawRect(
            x - 7,
            row * 22 + 13,
            14,
            14,
            pickItem(['#e0344b', '#2f6fde', '#e8ecf5', '#2f6fde']),
            5,
          ),
          drawCircle(x, row * 22 + 8, 5, '#d9a070'),
        ];
      }),
    ),
    [130, 330, 880, 1060].map((x) => drawFlagpole(x, y + 40, 100, 0.55)),
    drawSeries(8, (index) =>
      drawRect(index * 150, y + 114, 150, 28, index % 2 ? '#f4f6fa' : '#ffc93c'),
    ),
  ];
}

export function drawFloodlight(x, y) {
  return [
    drawRect(x - 5, y, 10, 320, '#39456e'),
    drawGlow(x, y, 230, '#fff6d8'),
    drawRect(x - 54, y - 34, 108, 66, '#39456e', 8),
    drawGrid(4, 2, (column, row) =>
      drawCircle(x - 37 + column * 25, y - 15 + row * 28, 10, '#fffbe8'),
    ),
  ];
}

export function drawTurf(y) {
  return [
    drawGround(y, ['#62b552', '#1f7040']),
    drawSeries(5, (index) =>
      drawRect(0, y + 16 + index * 44 + index ** 2 * 11, 1200, 18 + index * 11, '#ffffff14'),
    ),
  ];
}
