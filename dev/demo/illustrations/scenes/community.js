import { createRandom } from '../geometry.js';
import {
  drawDauraAndJacket,
  drawDhakaTopi,
  drawFace,
  drawShoulders,
  drawSymmetric,
} from '../shapes/faces.js';
import { drawGarland, FESTIVE_COLORS } from '../shapes/ornaments.js';
import { drawForestedHill } from '../shapes/plants.js';
import { drawSky } from '../shapes/sky.js';
import { drawDistantRange, drawGround, drawRange } from '../shapes/terrain.js';
import {
  drawCircle,
  drawEllipse,
  drawGlow,
  drawGrid,
  drawGroup,
  drawPath,
  drawRect,
  drawSeries,
  drawStroke,
} from '../svg.js';

const HAIR_COLOR = '#241c26';
const GOLD_COLOR = '#f7c23c';

const PARTED_HAIR = drawSymmetric(
  drawPath('M-1-104Q50-50 110-20C130-120 70-160-1-156Z', HAIR_COLOR),
);
const EARRINGS = drawSymmetric([
  drawCircle(112, 48, 7, GOLD_COLOR),
  drawPath('M98 78Q112 38 126 78Z', GOLD_COLOR),
]);

export const PORTRAIT_SIZE = { width: 900, height: 1125 };

function drawElderPortrait() {
  return [
    drawRect(0, 0, PORTRAIT_SIZE.width, PORTRAIT_SIZE.height, ['#9db4c8', '#e9e0d0', '#d9c8ac']),
    drawGroup(
      { opacity: 0.45 },
      drawRange(
        [
          [90, 560],
          [820, 520],
        ],
        1125,
      ),
    ),
    drawGlow(450, 440, 480, '#fff8e6'),
    drawGroup({ x: 450, y: 470, scale: 1.45 }, [
      drawDauraAndJacket(['#3a4054', '#20242f']),
      drawFace({ browColor: '#e9e6e0', isMouthClosed: true }),
      drawSymmetric([
        drawPath('M110-62 90-66Q98-30 104 4 116-24 110-62Z', '#e3e0da'),
        drawStroke('M30 20Q48 28 68 17M78 0l13-5M78 8l12 5M30 52Q54 70 56 100', '#b0714aaa', 3),
        drawPath('M-1 68Q34 60 52 94 22 100-1 88Z', '#efece6'),
        drawStroke('M0-6Q8-8 13-3C12-30 84-30 84-2 84 44 14 44 13-3M84-6 106-12', '#6b4a2c', 3.5),
      ]),
      drawStroke('M-52-54Q0-64 52-54M-18 124Q0 130 18 124', '#b0714aaa', 3),
      drawDhakaTopi(),
    ]),
  ];
}

function drawMortarboard(transform) {
  return drawGroup(transform, [
    drawPath('M-106-76V-150H106V-76Q0-112-106-76Z', '#161c38'),
    drawPath('M0-214 200-160 0-112-200-160Z', '#27305c'),
    drawStroke('M0-164 150-146V-80', GOLD_COLOR, 6),
    drawPath('M143-86H157L166-30H134Z', GOLD_COLOR),
  ]);
}

function drawGraduation() {
  const { getNumber, pickItem } = createRandom(8);
  return [
    drawSky('morning', 900),
    drawDistantRange(580),
    drawForestedHill([800, 830, 850, 820, 790], ['#3f8672', '#27634c']),
    drawGlow(600, 450, 460, '#fff0c2'),
    drawSeries(90, () =>
      drawGroup(
        { x: getNumber(0, 1200), y: getNumber(0, 760), angle: getNumber(0, 180) },
        drawRect(0, 0, 20, 9, pickItem(FESTIVE_COLORS), 2),
      ),
    ),
    drawMortarboard({ x: 230, y: 440, scale: 0.5, angle: -24 }),
    drawMortarboard({ x: 980, y: 380, scale: 0.42, angle: 28 }),
    drawGroup({ x: 600, y: 470 }, [
      drawRect(-136, -130, 272, 380, HAIR_COLOR, 110),
      drawShoulders(['#27305c', '#161c38']),
      drawSymmetric([
        drawPath('M56 160 124 186Q100 360 112 540H40Q30 320 56 160Z', ['#e0344b', '#a11d3a']),
        drawRect(39, 470, 70, 12, GOLD_COLOR),
      ]),
      drawFace({ lipColor: '#b8324a' }),
      PARTED_HAIR,
      EARRINGS,
      drawCircle(0, -42, 6, '#c21836'),
      drawMortarboard({}),
      drawGroup({ x: 230, y: 330, angle: 20 }, [
        drawRect(-26, -170, 52, 300, '#fffaf0', 10),
        drawEllipse(0, -164, 24, 9, '#d9c9b4'),
        drawRect(-28, -70, 56, 24, '#c21836'),
        drawSeries(4, (index) => drawRect(-36, index * 21, 72, 23, ['#dca377', '#c08055'], 11)),
      ]),
    ]),
  ];
}

function drawWedding() {
  const veil = 'M0-182C130-182 160-60 170 60L270 420H-270L-170 60C-160-60-130-182 0-182Z';
  const grassGarland = drawGarland([-104, 190], [104, 190], 290, 23, [
    '#3f8f3f',
    '#62ad48',
    '#3f8f3f',
    GOLD_COLOR,
  ]);
  return [
    drawGround(0, ['#7a1232', '#d9484a', '#f7a05c']),
    drawGlow(600, 480, 640, '#ffe0a0'),
    [40, 110, 180, 1020, 1090, 1160].map((x) =>
      drawGarland([x, 0], [x, Math.abs(x - 600) * 2 - 320], 0, 15),
    ),
    drawSeries(4, (index) => drawGarland([index * 300, 20], [index * 300 + 300, 20], 110, 18)),
    drawGroup({ x: 430, y: 470, scale: 0.86 }, [
      drawDauraAndJacket(['#33304f', '#1f1c33']),
      drawFace(),
      drawSymmetric(drawPath('M110-62 86-68Q98-30 104 4 116-24 110-62Z', HAIR_COLOR)),
      drawDhakaTopi(),
      drawEllipse(0, -50, 11, 13, '#d5142f'),
      grassGarland,
    ]),
    drawGroup({ x: 770, y: 500, scale: 0.8, angle: -3 }, [
      drawPath(veil, ['#d5142f', '#8f0f2a']),
      drawStroke(veil, GOLD_COLOR, 12),
      drawRect(-126, -130, 252, 310, HAIR_COLOR, 110),
      drawShoulders(['#d5142f', '#9c0f2a']),
      drawGrid(10, 8, (column, row) =>
        drawCircle(column * 46 - 218 + (row % 2) * 23, 280 + row * 46, 5, GOLD_COLOR),
      ),
      drawFace({ lipColor: '#c2183a' }),
      PARTED_HAIR,
      EARRINGS,
      drawStroke('M0-154V-100', GOLD_COLOR, 5),
      drawCircle(0, -90, 15, GOLD_COLOR),
      drawCircle(0, -44, 9, '#d5142f'),
      drawGarland([-56, 168], [56, 168], 60, 9, [GOLD_COLOR]),
      grassGarland,
    ]),
  ];
}

export const COMMUNITY_SCENES = {
  elderPortrait: drawElderPortrait,
  graduation: drawGraduation,
  wedding: drawWedding,
};
