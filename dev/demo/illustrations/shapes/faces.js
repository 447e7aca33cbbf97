// Parts of a head-and-shoulders portrait. The origin is the point between the eyes.
import {
  drawCircle,
  drawClipped,
  drawEllipse,
  drawGrid,
  drawGroup,
  drawPath,
  drawRect,
  drawStroke,
} from '../svg.js';

const SKIN_GRADIENT = ['#dca377', '#cc8d60'];
const SKIN_SHADE = '#b0714a';

export const drawSymmetric = (half) => [half, drawGroup({ isMirrored: true }, half)];

export function drawShoulders(fill) {
  return [
    drawPath(
      'M-270 700-250 300Q-240 218-150 196L-56 164H56L150 196Q240 218 250 300L270 700Z',
      fill,
    ),
    drawPath('M-50 90H50L56 170Q0 236-56 170Z', SKIN_SHADE),
    drawSymmetric(drawStroke('M180 350 190 700', '#00000022', 6)),
  ];
}

export function drawFace({
  browColor = '#2a1e24',
  lipColor = '#964636',
  isMouthClosed = false,
} = {}) {
  return [
    drawSymmetric([
      drawEllipse(108, 16, 18, 31, '#c8885c'),
      drawEllipse(112, 16, 7, 17, SKIN_SHADE),
    ]),
    drawPath(
      'M-106-40C-106-170 106-170 106-40V24C104 100 52 146 0 146S-104 100-106 24Z',
      SKIN_GRADIENT,
    ),
    drawSymmetric([
      drawEllipse(64, 48, 25, 17, '#d9604c2e'),
      drawPath('M24 2Q44-18 68 1 46 12 24 2Z', '#fbf3e8'),
      drawCircle(45, -2, 9.5, '#33211e'),
      drawStroke('M23 2Q44-19 69 1', '#33211e', 4),
      drawStroke('M23-30Q48-43 75-27', browColor, 8),
    ]),
    [-42, 48].map((x) => drawCircle(x, -5, 2.6, '#fff')),
    drawStroke('M-10 14-20 48Q-20 57-10 56 0 63 10 56 20 57 20 48', SKIN_SHADE, 4.5),
    isMouthClosed
      ? drawStroke('M-28 98Q0 112 28 98', lipColor, 5)
      : [
          drawPath('M-38 86Q0 97 38 86 24 110 0 110T-38 86Z', lipColor),
          drawPath('M-29 90Q0 98 29 90 0 108-29 90Z', '#fff8ee'),
        ],
  ];
}

export function drawDhakaTopi() {
  const outline = 'M-111-56-102-156Q-30-178 52-222 82-206 98-178L111-56Q0-92-111-56Z';
  const colors = ['#b92b43', '#27303f', '#e07b39', '#2f7566'];
  return drawClipped('topi', outline, [
    drawPath(outline, '#f3d5c4'),
    drawGrid(9, 9, (column, row) =>
      drawGroup({ x: column * 30 - 128 + (row % 2) * 15, y: row * 21 - 226 }, [
        drawPath('M0-14 12 0 0 14-12 0Z', colors[row % colors.length]),
        drawRect(-3, -3, 6, 6, '#fdf0e0'),
      ]),
    ),
    drawPath('M52-222Q72-150 72-60H120V-220Z', '#40182830'),
  ]);
}

/** A jacket worn over a cross-tied daura. */
export function drawDauraAndJacket(jacketFill) {
  return [
    drawShoulders(jacketFill),
    drawPath('M-60 152Q0 206 60 152L84 200 0 500-84 200Z', '#f4ead6'),
    drawStroke('M-58 182Q0 232 58 182M30 204Q10 270-44 300', '#cbb999', 4),
    drawStroke('M18 236l18 24M18 236l26 4', '#b5a17c', 4),
    drawSymmetric([
      drawPath('M62 160 126 236 100 262 122 290 0 520Q56 330 62 160Z', jacketFill),
      drawPath('M62 160 126 236 100 262 122 290 0 520Q56 330 62 160Z', '#ffffff1c'),
    ]),
  ];
}
