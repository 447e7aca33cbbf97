import { buildCablePath } from '../geometry.js';
import { drawHouse, drawLatticeWindow, drawPylon, drawSkyline } from '../shapes/buildings.js';
import { drawFlagpole } from '../shapes/ornaments.js';
import { drawForestedHill, drawPine, drawTree } from '../shapes/plants.js';
import { drawBirds, drawCloud, drawSky, drawStars, drawStratus, drawSun } from '../shapes/sky.js';
import {
  drawDistantRange,
  drawGround,
  drawHill,
  drawRange,
  drawRipples,
  drawRoad,
} from '../shapes/terrain.js';
import { drawAirliner, drawBus, drawTruck } from '../shapes/vehicles.js';
import {
  drawCircle,
  drawGlow,
  drawGrid,
  drawGroup,
  drawPath,
  drawRect,
  drawSeries,
  drawStroke,
} from '../svg.js';

function drawDam() {
  return [
    drawSky('day', 460),
    drawCloud(980, 130, 0.7),
    drawRange(
      [
        [300, 190],
        [880, 180],
        [590, 110],
      ],
      460,
    ),
    drawForestedHill([250, 320, 380, 340, 240], ['#548f94', '#548f94'], 0.25),
    drawRect(0, 384, 1200, 80, ['#8fe0dc', '#2aa0b8']),
    drawPath('M150 440Q600 410 1050 440L940 780H260Z', ['#e9e6df', '#9aa0ac']),
    drawStroke('M150 440Q600 410 1050 440', '#fbf8f0', 16),
    drawSeries(5, (index) =>
      drawStroke(
        `M180 ${500 + index * 56}Q600 ${470 + index * 56} 1020 ${500 + index * 56}`,
        '#5a647a22',
        3,
      ),
    ),
    drawGround(750, ['#8fdde0', '#16749c']),
    drawRipples(760),
    [430, 555, 680].map((x) => [
      drawRect(x - 10, 384, 110, 70, '#f4efe4'),
      drawRect(x - 16, 374, 122, 14, '#c8452f'),
      drawRect(x + 20, 402, 50, 18, '#3f5f7e'),
      drawRect(x, 460, 90, 30, '#2b3a54'),
      drawPath(`M${x} 480h90l12 280h-114Z`, ['#3fb0d8', '#c9f0fa', '#ffffff']),
      drawStroke(`M${x + 18} 500l-5 150M${x + 46} 530v180M${x + 72} 494l5 120`, '#ffffffbb', 5),
    ]),
    [450, 600, 750].map((x) => drawCloud(x, 790, 0.85)),
    drawForestedHill(
      [340, 450, 900, 1150, 1150, 1150, 900, 450, 330],
      ['#2a7050', '#123f38'],
      0.62,
    ),
    [{}, { x: 1200, isMirrored: true }].map((transform) =>
      drawGroup(
        transform,
        drawGrid(3, 6, (column, row) =>
          drawPine(
            column * (50 + row * 11) + (row % 2) * 26,
            540 + row * 92 + column * 14,
            0.8 + row * 0.16,
            (column + row) % 2 ? '#17503f' : '#3a8a5a',
          ),
        ),
      ),
    ),
    drawPylon(1120, 420, 0.55, '#27345c'),
  ];
}

function drawPowerLines() {
  const pylons = [
    { x: -200, y: 960, scale: 1.7 },
    { x: 400, y: 790, scale: 1.35 },
    { x: 820, y: 720, scale: 0.8 },
    { x: 1080, y: 680, scale: 0.45 },
    { x: 1260, y: 660, scale: 0.3 },
  ];
  const getTip = ({ x, y, scale }, [offsetX, offsetY]) => [
    x + offsetX * scale,
    y + offsetY * scale,
  ];
  const drawSpan = (index) =>
    [
      [-80, -250],
      [80, -250],
      [-60, -310],
      [60, -310],
    ].map((tip) =>
      drawStroke(
        buildCablePath({
          from: getTip(pylons[index], tip),
          to: getTip(pylons[index + 1], tip),
          sag: 36 * pylons[index].scale,
        }),
        '#241f4a',
        2.2,
      ),
    );
  return [
    drawSky('dusk'),
    drawStars(50, 240),
    drawSun(640, 580, 70),
    drawStratus(930, 330, 1.3, '#ffb0a0'),
    drawHill([540, 580, 630, 610, 560], ['#a85a88', '#d9808a']),
    drawHill([660, 650, 700, 700, 640], ['#5f3c7c', '#7a4a84']),
    drawSeries(4, drawSpan),
    pylons.map(({ x, y, scale }) => drawPylon(x, y, scale, '#241f4a')),
    drawForestedHill([800, 770, 800, 850, 810], ['#2f2858', '#171436'], 0.45),
    [660, 820, 980].map((x, index) => [
      drawGlow(x, 860, 130, '#ffb84f'),
      drawHouse(x, 890 + (index % 2) * 30, 0.66, '#6e2c3c'),
    ]),
  ];
}

function drawElectricBus() {
  return [
    drawSky('mint'),
    drawSun(980, 220, 52),
    drawCloud(420, 170, 0.8),
    drawRange(
      [
        [600, 290],
        [1080, 300],
        [820, 230],
      ],
      600,
      'haze',
    ),
    drawHill([350, 370, 410, 420, 400], ['#5c9ca0', '#9cc8b4']),
    drawPath('M196 680 208 270H252L264 680ZM204 250Q230 196 256 250V272H204Z', [
      '#ffffff',
      '#e3dccf',
    ]),
    drawStroke('M230 224V180M196 272H264M196 330H264', '#c99a3c', 7),
    drawSkyline(690, 270, ['#f0c9a0', '#e59f86', '#f6e6c8', '#a9c8d8'], '#4a5f7e'),
    drawTree(70, 690, 1.15),
    drawTree(1150, 690, 1.2),
    drawRoad(690),
    drawBus({ x: 570, y: 750, scale: 1.08 }),
    drawStroke('M1010 640Q980 740 946 660', '#1b1f2e', 8),
    drawRect(1004, 550, 70, 180, '#f8fbfc', 14),
    drawRect(1016, 566, 46, 66, '#0e8560', 8),
    drawPath('M1044 574 1026 602H1038L1034 624 1054 594H1042Z', '#ffe45e'),
  ];
}

function drawAirport() {
  return [
    drawSky('dawn', 760),
    drawStratus(950, 200, 1.3),
    drawStratus(200, 300),
    drawSun(1020, 520, 54),
    drawDistantRange(500, 'dawn'),
    drawHill([700, 680, 720, 700, 670], '#565a96'),
    drawRect(330, 730, 700, 80, '#a9503a'),
    drawPath('M300 734 340 700H1020L1060 734Z', '#5c302c'),
    drawSeries(16, (index) => drawRect(350 + index * 42, 750, 28, 42, '#ffd784')),
    drawRect(176, 630, 48, 180, ['#c9784f', '#94432f']),
    drawPath('M146 586H254L238 636H162Z', '#ffd784'),
    drawStroke('M144 584H256M160 636H240M182 586V634M218 586V634M200 584V546', '#3a2a44', 7),
    drawRoad(812),
    drawSeries(12, (index) => [
      drawGlow(50 + index * 100, 850, 30, '#ffd784'),
      drawCircle(50 + index * 100, 850, 5, '#fff6d8'),
    ]),
    drawAirliner({ x: 640, y: 430, angle: -13, scale: 1.05 }),
  ];
}

function drawBorderTrucks() {
  return [
    drawSky('golden'),
    drawSun(250, 330, 70),
    drawBirds(380, 260, '#8a3f34'),
    drawHill([560, 520, 560, 540, 570], '#e0a070'),
    drawSeries(8, (index) => drawTree(index * 170, 690, 0.8, ['#8a8f48', '#a3a050'])),
    drawGroup({ x: 860, y: 690 }, [
      [-220, 160].map((x) => [
        drawRect(x, -300, 60, 300, ['#fff3dc', '#e0c4a0']),
        drawLatticeWindow(x + 16, -240, 28, 50),
      ]),
      drawRect(-230, -340, 460, 56, '#b8452f'),
      drawSeries(11, (index) => drawCircle(index * 40 - 200, -308, 9, '#ffd76a')),
      drawRect(-80, -430, 160, 56, '#b8452f'),
      drawPath('M-280-336-190-386H190L280-336ZM-130-420-50-466H50L130-420Z', '#5c302c'),
      drawPath('M-16-464 0-520 16-464Z', '#ffd76a'),
      drawFlagpole(190, -386, 110, 0.7),
    ]),
    drawRoad(690),
    drawTruck({ x: 800, y: 730, scale: 0.9 }, ['#1f8fa8', '#e0344b']),
    drawTruck({ x: 310, y: 770, scale: 1.08 }, ['#d92f48', '#f09a1c']),
  ];
}

export const INFRASTRUCTURE_SCENES = {
  dam: drawDam,
  powerLines: drawPowerLines,
  electricBus: drawElectricBus,
  airport: drawAirport,
  borderTrucks: drawBorderTrucks,
};
