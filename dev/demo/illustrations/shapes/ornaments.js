import { buildCablePath, getCablePoint } from '../geometry.js';
import {
  drawCircle,
  drawEllipse,
  drawGlow,
  drawGroup,
  drawPath,
  drawPolygon,
  drawSeries,
  drawStroke,
} from '../svg.js';

export const FESTIVE_COLORS = ['#2f6fde', '#ffffff', '#e0344b', '#27a567', '#ffc93c'];

export function drawPrayerFlags(from, to, sag, size = 26) {
  const cable = { from, to, sag };
  const count = Math.round(Math.hypot(to[0] - from[0], to[1] - from[1]) / (size * 1.35));
  return [
    drawStroke(buildCablePath(cable), '#ffffffaa', 2),
    drawSeries(count, (index) => {
      const start = getCablePoint(cable, (index + 0.15) / count);
      const end = getCablePoint(cable, (index + 0.88) / count);
      const flutter = Math.sin(index * 1.7) * size * 0.14;
      const hem = [end, start].map(([x, y]) => [x + flutter, y + size * 1.15]);
      return drawPolygon([start, end, ...hem], FESTIVE_COLORS[index % FESTIVE_COLORS.length]);
    }),
  ];
}

export function drawNepalPennant(transform) {
  const outline = 'M0 0 78 50H26L78 104H0Z';
  return drawGroup(transform, [
    drawPath(outline, '#dc143c'),
    drawStroke(outline, '#003893', 4.5),
    drawPath('M8 31A13 13 0 0 0 34 31 15 12 0 0 1 8 31Z', '#fff'),
    drawCircle(21, 34, 6, '#fff'),
    drawSeries(12, (index) =>
      drawGroup({ x: 21, y: 80, angle: index * 30 }, drawPath('M-5 0 0-15 5 0Z', '#fff')),
    ),
  ]);
}

export function drawFlagpole(x, y, height, scale = 1) {
  return [
    drawStroke(`M${x} ${y}v${-height}`, '#e9e6df', 6 * scale),
    drawCircle(x, y - height, 6 * scale, '#f0b93c'),
    drawNepalPennant({ x: x + 4 * scale, y: y - height + 8 * scale, scale }),
  ];
}

export function drawGarland(from, to, sag, radius = 12, colors = ['#f07f13', '#ffb627']) {
  const count = Math.round(
    Math.hypot(to[0] - from[0], Math.abs(to[1] - from[1]) + sag * 3) / (radius * 1.5),
  );
  return drawSeries(count + 1, (index) => {
    const [x, y] = getCablePoint({ from, to, sag }, index / count);
    return [
      drawCircle(x, y, radius, colors[index % colors.length]),
      drawCircle(x, y, radius * 0.4, '#8a3a0030'),
    ];
  });
}

export function drawOilLamp(x, y, scale) {
  return drawGroup({ x, y, scale }, [
    drawGlow(0, -40, 170, '#ffab3d'),
    drawPath('M-70 0Q-58 52 0 52T70 0Z', ['#cf622b', '#74281c']),
    drawEllipse(0, 0, 70, 15, '#ee9448'),
    drawEllipse(0, 1, 56, 9, '#8f3d18'),
    drawSeries(7, (index) => drawCircle(index * 15 - 45, 32 - (index - 3) ** 2, 3.2, '#ffd784')),
    drawPath('M0 2C-38-18-8-56 3-92 12-56 36-20 0 2Z', ['#ff9b28', '#ffd95e']),
    drawPath('M0 0C-17-12-4-30 1-48 6-30 16-12 0 0Z', '#fffbe6'),
  ]);
}

export function drawKite(transform, [mainColor, accentColor]) {
  return drawGroup(transform, [
    drawPath('M0 58 20 92H-20Z', accentColor),
    drawPath('M0-70 70 0 0 70-70 0Z', mainColor),
    drawPath('M0-70 70 0H0ZM0 70-70 0H0Z', accentColor),
    drawStroke('M0-70V70M-70 0Q0-70 70 0', '#0004', 2),
  ]);
}
