import { createRandom } from '../geometry.js';
import { drawBrickStreet, drawLatticeWindow } from '../shapes/buildings.js';
import { drawGarland, drawKite, drawOilLamp, drawPrayerFlags } from '../shapes/ornaments.js';
import { drawPerson } from '../shapes/people.js';
import {
  drawBirds,
  drawCloud,
  drawMoon,
  drawSky,
  drawStars,
  drawStratus,
  drawSun,
} from '../shapes/sky.js';
import { drawPagoda, drawStupa } from '../shapes/temples.js';
import { drawDistantRange, drawGround, drawHill, drawMist, drawShadow } from '../shapes/terrain.js';
import {
  drawCircle,
  drawGlow,
  drawGroup,
  drawPath,
  drawRect,
  drawSeries,
  drawStroke,
} from '../svg.js';

function drawStupaAtDusk() {
  return [
    drawSky('dusk'),
    drawStars(70, 280),
    drawMoon(980, 220),
    drawStratus(200, 420, 1.2, '#ffb0a0'),
    drawStratus(1020, 470, 1, '#ffb0a0'),
    drawHill([590, 560, 620, 630, 570, 590], '#5b3a78'),
    drawBrickStreet(790, 0.6),
    drawGlow(600, 520, 480, '#ffc98a'),
    drawGround(786, ['#553560', '#241a3c']),
    drawStupa({ x: 600, y: 780, scale: 1.1 }),
    [
      [-20, 470],
      [-20, 680],
      [1220, 470],
      [1220, 680],
    ].map((anchor) => drawPrayerFlags([anchor[0] < 0 ? 570 : 630, 244], anchor, 56, 21)),
    [230, 310, 900].map((x) =>
      drawPerson({
        x,
        y: 870,
        scale: 0.62,
        pose: 'walk',
        topColor: '#f0a028',
        skirtColor: '#9c1f38',
      }),
    ),
    drawSeries(11, (index) => drawOilLamp(50 + index * 110, 950, 0.48)),
  ];
}

function drawPagodaSquare() {
  return [
    drawSky('golden'),
    drawSun(830, 350, 76),
    drawStratus(240, 210, 1.3),
    drawHill([520, 480, 540, 520, 470, 510], '#dd9070'),
    drawBrickStreet(750, 0.68),
    drawMist(690, '#ffcf94'),
    drawGround(746, ['#d58a5a', '#7d3b33']),
    drawSeries(17, (index) =>
      drawStroke(`M${index * 75} 748L${index * 190 - 920} 1000`, '#5c282426', 3),
    ),
    drawSeries(6, (index) => drawRect(0, 764 + index ** 2 * 6 + index * 14, 1200, 3, '#5c282426')),
    drawPagoda({ x: 210, y: 760, scale: 0.72 }),
    drawPagoda({ x: 1010, y: 760, scale: 0.64 }),
    drawPagoda({ x: 590, y: 776, scale: 1.14 }),
    drawBirds(250, 340, '#5c302c'),
    drawBirds(850, 230, '#5c302c'),
    [340, 850, 930].map((x) => drawShadow(x, 880, 44)),
    drawPerson({
      x: 340,
      y: 880,
      scale: 0.8,
      pose: 'walk',
      skirtColor: '#241c26',
      headwear: 'bun',
    }),
    drawPerson({
      x: 850,
      y: 880,
      scale: 0.82,
      pose: 'walk',
      topColor: '#fff3d6',
      headwear: 'topi',
      isMirrored: true,
    }),
    drawPerson({ x: 930, y: 880, scale: 0.54, pose: 'run', topColor: '#2f6fde', isMirrored: true }),
  ];
}

function drawProduceBasket(x, y, scale, color) {
  return drawGroup({ x, y, scale }, [
    [2, 3, 4, 5].map((count) =>
      drawSeries(count, (index) => {
        const fruitX = (index - (count - 1) / 2) * 19;
        return [
          drawCircle(fruitX, count * 14 - 76, 11, color),
          drawCircle(fruitX - 3, count * 14 - 80, 3.5, '#ffffff55'),
        ];
      }),
    ),
    drawPath('M-54 0H54L42 34H-42Z', ['#e0b068', '#a8743a']),
    drawStroke('M-54 0H54M-48 12H48M-44 23H44', '#8a5a2a', 3),
  ]);
}

const PRODUCE_COLORS = ['#ff9318', '#6fb53c', '#e0342f', '#ffd23c', '#8a3f96'];

function drawStall(awningColor, stallIndex) {
  return drawGroup({ x: 240 + stallIndex * 360, y: 760 }, [
    drawRect(-156, -320, 312, 320, '#2f1c20cc'),
    drawStroke('M-156 0V-330M156 0V-330', '#8a5a2a', 9),
    drawGlow(0, -240, 170, '#ffc964'),
    drawPerson({
      y: -20,
      scale: 1.25,
      pose: stallIndex === 1 ? 'wave' : 'stand',
      topColor: ['#fff3d6', '#27a567', '#ffc93c'][stallIndex],
      headwear: stallIndex === 1 ? 'scarf' : 'topi',
    }),
    drawSeries(8, (index) =>
      drawPath(
        `M${index * 36 - 144} -400h36L${index * 43 - 129} -330a21.5 21.5 0 0 1-43 0Z`,
        index % 2 ? '#fff6e4' : awningColor,
      ),
    ),
    drawRect(-166, -84, 332, 90, awningColor),
    drawRect(-172, -90, 344, 14, '#6e4428'),
    drawSeries(3, (index) =>
      drawProduceBasket(
        index * 110 - 110,
        -120,
        0.92,
        PRODUCE_COLORS[(index + stallIndex * 3) % 5],
      ),
    ),
  ]);
}

function drawMarket() {
  return [
    drawSky('morning', 420),
    drawPagoda({ x: 820, y: 520, scale: 0.9 }),
    drawBrickStreet(700, 1.5, '#f3d9a8'),
    drawGround(700, ['#d9b48a', '#9c7058']),
    ['#e0344b', '#f09a1c', '#2f6fde'].map(drawStall),
    drawPrayerFlags([-10, 150], [1210, 190], 70),
    drawSeries(5, (index) => [
      drawShadow(130 + index * 235, 972, 100),
      drawProduceBasket(130 + index * 235, 910, 1.8, PRODUCE_COLORS[index]),
    ]),
  ];
}

function drawKites() {
  return [
    drawSky('day', 800),
    drawCloud(200, 280),
    drawCloud(1020, 420, 0.8),
    drawCloud(760, 140, 0.6),
    drawDistantRange(520),
    drawHill([720, 690, 740, 720, 680], '#5f93a0'),
    drawPagoda({ x: 980, y: 900, scale: 0.66 }),
    drawBrickStreet(1000, 0.75),
    drawStroke(
      'M338 620Q540 580 660 420M468 690Q760 680 930 520M400 370Q330 560 60 800',
      '#ffffffcc',
      2.5,
    ),
    drawKite({ x: 660, y: 410, scale: 1.5, angle: 24 }, ['#e0344b', '#ffc93c']),
    drawKite({ x: 930, y: 510, scale: 0.8, angle: 36 }, ['#1f9a70', '#0b3c91']),
    drawKite({ x: 400, y: 370, scale: 0.75, angle: -14 }, ['#8a3f96', '#ff8fb0']),
    drawKite({ x: 980, y: 220, scale: 0.55, angle: 12 }, ['#f07f13', '#fff']),
    drawPerson({ x: 270, y: 820, scale: 1.18, pose: 'wave', topColor: '#f07f13' }),
    drawPerson({ x: 420, y: 830, scale: 0.84, pose: 'wave', headwear: 'bun' }),
    drawRect(130, 800, 420, 200, ['#b85c3e', '#7d3b2f']),
    drawRect(116, 788, 448, 20, '#f0d9bd'),
    [180, 305, 430].map((x) => drawLatticeWindow(x, 866, 70, 84)),
  ];
}

function drawOilLamps() {
  const { getNumber, pickItem } = createRandom(9);
  const drawPetalRing = (color, ring) =>
    drawSeries(20, (index) =>
      drawGroup(
        { angle: index * 18 + ring * 9, scale: 1 - ring * 0.17 },
        drawPath('M0 0Q-150-400 0-560 150-400 0 0Z', color),
      ),
    );
  return [
    drawGround(0, ['#170f38', '#4f1a4c', '#2a1030']),
    drawSeries(60, () =>
      drawCircle(
        getNumber(0, 1200),
        getNumber(0, 480),
        getNumber(8, 34),
        pickItem(['#ffb62730', '#ff6f9126', '#ffe9a81c']),
      ),
    ),
    drawSeries(4, (index) => drawGarland([index * 300, 60], [index * 300 + 300, 60], 130, 16)),
    drawGroup(
      { x: 600, y: 700, scale: 1.1, scaleY: 0.42 },
      ['#c2185b', '#f07f13', '#14867a', '#ffc93c', '#7a2a8f'].map(drawPetalRing),
    ),
    drawOilLamp(290, 570, 1.15),
    drawOilLamp(910, 570, 1.15),
    drawOilLamp(600, 580, 2.5),
    drawOilLamp(260, 810, 1.35),
    drawOilLamp(940, 810, 1.35),
  ];
}

export const HERITAGE_SCENES = {
  stupa: drawStupaAtDusk,
  pagodaSquare: drawPagodaSquare,
  market: drawMarket,
  kites: drawKites,
  oilLamps: drawOilLamps,
};
