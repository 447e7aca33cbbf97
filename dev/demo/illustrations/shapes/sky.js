import { createRandom } from '../geometry.js';
import {
  CANVAS_HEIGHT,
  CANVAS_WIDTH,
  drawCircle,
  drawGlow,
  drawGroup,
  drawPath,
  drawRect,
  drawSeries,
} from '../svg.js';

const SKY_GRADIENTS = {
  day: ['#2b72d0', '#62a8e8', '#b4dcf5', '#eef7f4'],
  morning: ['#3c74cc', '#84a9e0', '#ecd0c0', '#ffdca6'],
  dawn: ['#33408f', '#8a6cb6', '#f29c9c', '#ffd9a0'],
  golden: ['#d9604c', '#f29455', '#fcc873', '#fff0bd'],
  dusk: ['#1f2862', '#65408a', '#cf587c', '#fca66c'],
  mint: ['#1f86a3', '#6cbfc4', '#cfe8d2', '#fdf1c7'],
  night: ['#080f30', '#142258', '#274487', '#5478b0'],
};

export function drawSky(name, horizonY = 700) {
  const colors = SKY_GRADIENTS[name];
  return [
    drawRect(0, 0, CANVAS_WIDTH, CANVAS_HEIGHT, colors.at(-1)),
    drawRect(0, 0, CANVAS_WIDTH, horizonY, colors),
  ];
}

export function drawSun(x, y, radius = 60) {
  return [drawGlow(x, y, radius * 4.5, '#fff0c2'), drawCircle(x, y, radius, '#fff6d8')];
}

export function drawMoon(x, y) {
  return drawGroup({ x, y }, [
    drawGlow(0, 0, 150, '#8fa6e8'),
    drawPath('M8-44A45 45 0 1 0 42 16 38 38 0 0 1 8-44Z', '#fff4d2'),
  ]);
}

export function drawStars(count, maxY) {
  const { getNumber, pickItem } = createRandom(count);
  return drawSeries(count, () =>
    drawCircle(
      getNumber(0, CANVAS_WIDTH),
      getNumber(0, maxY),
      getNumber(1, 2.8),
      pickItem(['#fff', '#fffa', '#fff5']),
    ),
  );
}

export function drawCloud(x, y, scale = 1, color = '#ffffff') {
  const outline =
    'M-150 0a26 26 0 0 1 34-25 44 44 0 0 1 64-28 60 60 0 0 1 114 4 38 38 0 0 1 56 26A24 24 0 0 1 150 0Z';
  return drawGroup({ x, y, scale }, drawPath(outline, [`${color}f2`, `${color}80`]));
}

export function drawStratus(x, y, scale = 1, color = '#ffe2cf') {
  return drawGroup({ x, y, scale, opacity: 0.4 }, [
    drawRect(-170, 0, 300, 20, color, 10),
    drawRect(-90, -18, 150, 22, color, 11),
    drawRect(-40, 18, 250, 16, color, 8),
  ]);
}

export function drawBirds(x, y, color = '#2b3358') {
  const outline = 'M0 4Q-10-8-26-4-10-16 0-3 10-18 27-9 10-9 0 4Z';
  return drawGroup(
    { x, y },
    drawSeries(5, (index) =>
      drawGroup(
        { x: index * 44, y: (index % 2) * 36 - index * 12, scale: 1 - index * 0.11 },
        drawPath(outline, color),
      ),
    ),
  );
}
