import { createRandom, interpolateProfile } from '../geometry.js';
import { drawHill } from './terrain.js';
import { CANVAS_WIDTH, drawCircle, drawGroup, drawPath, drawSeries, drawStroke } from '../svg.js';

export function drawPine(x, y, scale, color) {
  const outline = 'M0-130 20-88H11L31-48H19L42-10H5V8H-5V-10H-42L-19-48H-31L-11-88H-20Z';
  return drawGroup({ x, y, scale }, drawPath(outline, color));
}

export function drawForestedHill(profile, colors, treeScale = 0.4) {
  const { getNumber } = createRandom(profile[0]);
  const trees = drawSeries(Math.round(24 / treeScale), () => {
    const x = getNumber(0, CANVAS_WIDTH);
    return drawPine(
      x,
      interpolateProfile(profile, x) + 8,
      treeScale * getNumber(0.6, 1.2),
      colors[0],
    );
  });
  return [trees, drawHill(profile, [colors[0], ...colors])];
}

export function drawTree(x, y, scale = 1, colors = ['#1f5f48', '#2f7d52', '#56a05c']) {
  const { getNumber } = createRandom(x);
  const drawFoliage = (color, layer) =>
    drawSeries(16, (index) => {
      const distance = Math.sqrt(index / 16) * (1 - layer * 0.22);
      const leafX = Math.cos(index * 2.4) * distance * 95 - layer * 9;
      const leafY = Math.sin(index * 2.4) * distance * 48 - 165 - layer * 15;
      return drawCircle(leafX, leafY, getNumber(26, 36) - layer * 6, color);
    });
  return drawGroup({ x, y, scale }, [
    drawPath(
      'M-18 0Q-6-40-10-80L-52-140H-38L-4-104 0-150H10L10-100 44-140H56L12-74Q8-36 20 0Z',
      '#54382f',
    ),
    colors.map(drawFoliage),
  ]);
}

export function drawPalm(x, y, scale, color) {
  const frond = drawPath('M0 0Q56-52 124 10 60-18 0 0Z', color);
  return drawGroup({ x, y, scale }, [
    drawPath('M-10 0Q-8-130 16-240H24Q6-130 10 0Z', color),
    [-52, -16, 18, 50].map((angle) => [
      drawGroup({ x: 20, y: -238, angle }, frond),
      drawGroup({ x: 20, y: -238, angle: -angle, isMirrored: true }, frond),
    ]),
  ]);
}

export function drawGrass(y, height, color) {
  const { getNumber } = createRandom(y);
  return drawSeries(170, (index) => {
    const lean = getNumber(-0.35, 0.35) * height;
    const length = height * getNumber(0.4, 1);
    return drawPath(
      `M${index * 7.2 - 10} ${y}q0 ${-length * 0.6} ${lean} ${-length}q${8 - lean} ${length * 0.4} ${10 - lean} ${length}Z`,
      color,
    );
  });
}

export function drawBlossomBranch(transform, colors = ['#c81e3e', '#f0526a']) {
  const drawCluster = (x, y) =>
    drawGroup({ x, y, angle: x }, [
      drawSeries(7, (index) =>
        drawGroup(
          { angle: index * 51 },
          drawPath('M0 0Q40-24 82 0 40 22 0 0Z', index % 2 ? '#1d5c42' : '#2f7a4f'),
        ),
      ),
      drawCircle(0, 0, 30, colors[0]),
      drawSeries(7, (index) =>
        drawGroup({ angle: index * 51 }, [
          drawCircle(25, 0, 15, colors[0]),
          drawCircle(23, 0, 10, colors[1]),
          drawCircle(23, 0, 2.5, '#ffe3b0'),
        ]),
      ),
      drawCircle(0, 0, 10, colors[1]),
    ]);
  return drawGroup(transform, [
    drawStroke('M0 0Q90-50 250-70M70-32Q90-110 70-170M120-48 170-150', '#3a2a2a', 10),
    drawCluster(70, -180),
    drawCluster(178, -150),
    drawCluster(255, -66),
    drawCluster(100, -56),
  ]);
}
