import { drawLatticeWindow } from './buildings.js';
import { drawCircle, drawGroup, drawPath, drawRect, drawSeries, drawStroke } from '../svg.js';

const GOLD = ['#ffd76a', '#dc9a26'];

export function drawStupa(transform) {
  const eye = [
    drawPath('M10-292Q28-310 48-294 28-282 10-292Z', '#fff'),
    drawCircle(29, -295, 7, '#1c3f94'),
    drawStroke('M9-292Q28-310 49-294M10-312Q30-325 50-311', '#23203c', 3.5),
  ];
  return drawGroup(transform, [
    drawPath('M-235-80C-225-200-120-256 0-256S225-200 235-80Z', ['#fffaf0', '#f6e2d2']),
    drawPath('M30-255C140-246 226-190 235-80H140C142-160 105-226 30-255Z', '#b98ca844'),
    drawStroke(
      'M-170-186Q-140-150-108-196-74-146-36-198 0-146 36-198 74-146 108-196 140-150 170-186',
      '#f0ae3caa',
      6,
    ),
    drawRect(-285, -84, 570, 34, '#efdccd'),
    drawSeries(22, (index) => drawRect(index * 25 - 268, -76, 11, 19, '#b9782f', 4)),
    drawRect(-350, -50, 700, 34, '#ddc4bd'),
    drawRect(-420, -16, 840, 40, '#c5a8ae'),
    drawSeries(6, (index) =>
      drawRect(-44 - index * 6, -50 + index * 12.4, 88 + index * 12, 10, '#fff3e4'),
    ),
    drawRect(-62, -334, 124, 84, GOLD),
    eye,
    drawGroup({ isMirrored: true }, eye),
    drawStroke('M-4-278c-4-12 14-12 9 0-2 5-8 6-4 16', '#a32a2e', 3),
    drawSeries(13, (step) => drawRect(step * 3 - 54, -358 - step * 10, 108 - step * 6, 10.5, GOLD)),
    drawRect(-72, -350, 144, 20, '#bd2340', 3),
    drawRect(-32, -496, 64, 20, '#bd2340'),
    drawPath('M-38-494Q-10-506 0-550 10-506 38-494Z', GOLD),
  ]);
}

function drawPagodaTier(y, scale) {
  return drawGroup({ y, scale }, [
    drawRect(-105, -112, 210, 114, ['#5a2622', '#b8543a']),
    [-78, -18, 42].map((x) => drawLatticeWindow(x, -56, 36, 44)),
    drawStroke('M-105-30-160-92M105-30 160-92', '#38201e', 8),
    drawRect(-186, -94, 372, 15, '#cf2440'),
    drawRect(-186, -81, 372, 4, '#ffd76a'),
    drawPath('M-208-108Q-186-98-160-112L-76-164H76L160-112Q186-98 208-108L192-90H-192Z', [
      '#7d4234',
      '#45242a',
    ]),
    drawSeries(15, (index) =>
      drawStroke(`M${(index - 7) * 10} -162L${(index - 7) * 24} -94`, '#ffb27a30', 3),
    ),
    drawSeries(9, (index) => drawCircle(index * 45 - 180, -70, 4.5, '#ffd76a')),
  ]);
}

export function drawPagoda(transform) {
  return drawGroup(transform, [
    drawPath('M-26-424Q-24-452-7-456L0-505 7-456Q24-452 26-424Z', GOLD),
    drawPagodaTier(-336, 0.56),
    drawPagodaTier(-222, 0.78),
    drawPagodaTier(-72, 1),
    drawSeries(3, (step) =>
      drawRect(-150 - step * 36, step * 24 - 72, 300 + step * 72, 24, ['#c9784f', '#86402f']),
    ),
    drawSeries(6, (step) => drawRect(-34, step * 12 - 72, 68, 12, ['#f0d9bd', '#b99a86'])),
  ]);
}

export function drawChorten(x, y, scale, color) {
  return drawGroup({ x, y, scale }, [
    drawPath('M-12-120 0-190 12-120Z', GOLD),
    drawPath('M-28-70Q-52-124 0-124T28-70Z', color),
    drawRect(-46, -66, 92, 46, color),
    drawRect(-56, -76, 112, 12, '#5b3028'),
    drawRect(-62, -22, 124, 24, '#f3e1c8'),
  ]);
}
