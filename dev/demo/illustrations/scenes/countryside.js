import { createRandom, interpolateProfile } from '../geometry.js';
import { drawHouse } from '../shapes/buildings.js';
import { FESTIVE_COLORS } from '../shapes/ornaments.js';
import { drawPerson } from '../shapes/people.js';
import { drawForestedHill, drawGrass, drawTree } from '../shapes/plants.js';
import { drawBirds, drawCloud, drawSky, drawStratus, drawSun } from '../shapes/sky.js';
import {
  drawDistantRange,
  drawGround,
  drawHill,
  drawMist,
  drawRange,
  drawRipples,
  drawShadow,
  drawSunReflection,
  drawTerraceSteps,
} from '../shapes/terrain.js';
import {
  drawCircle,
  drawEllipse,
  drawGrid,
  drawGroup,
  drawPath,
  drawRect,
  drawSeries,
  drawStroke,
} from '../svg.js';

function drawTerraces() {
  return [
    drawSky('mint', 460),
    drawSun(260, 300, 56),
    drawCloud(880, 170),
    drawHill([390, 350, 390, 320, 280, 330], ['#7fb4b8', '#cfe6d4']),
    drawMist(440),
    drawForestedHill([430, 470, 450, 410, 420], ['#4d9184', '#8fc0a0'], 0.26),
    drawTerraceSteps(
      [570, 540, 500, 440, 420, 450, 480],
      13,
      ['#e9c64a', '#b9cc4e', '#f3d968', '#86b84c'],
      '#55732f',
    ),
    drawTree(950, 470, 0.7),
    drawHouse(720, 462, 0.95),
    drawHouse(850, 474, 0.7, '#8a6a3c'),
    [930, 1010].map((x) =>
      drawPath(`M${x - 40} 640q0-70 40-100 40 30 40 100Z`, ['#e0a030', '#a8691f']),
    ),
    drawPerson({
      x: 400,
      y: 700,
      scale: 0.95,
      pose: 'walk',
      skirtColor: '#a11d3a',
      topColor: '#1f7f8f',
      headwear: 'scarf',
      hasBasket: true,
    }),
    drawPerson({
      x: 540,
      y: 684,
      scale: 0.9,
      pose: 'walk',
      topColor: '#fff8ea',
      headwear: 'topi',
      hasBasket: true,
    }),
    drawBirds(430, 290),
  ];
}

function drawTeaRow(row) {
  const profile = [560, 500, 490, 540, 570, 530].map(
    (y, index) => y + row * 34 + row ** 2 * 4 + Math.sin(index + row * 0.5) * row * 6,
  );
  const radius = 20 + row * 5;
  const { getNumber } = createRandom(row + 1);
  return [
    drawHill(profile, '#17553a'),
    drawSeries(Math.ceil(1200 / radius) + 1, (index) =>
      drawEllipse(
        index * radius,
        interpolateProfile(profile, index * radius),
        radius,
        radius * 0.66,
        ['#8fcf55', '#3f9a48', '#1f6a3e'],
      ),
    ),
    drawSeries(60, () => {
      const x = getNumber(0, 1200);
      return drawGroup(
        { x, y: interpolateProfile(profile, x) - getNumber(0, radius * 0.6), scale: radius / 50 },
        drawPath('M0 0Q-18-2-18-18-2-16 0 0 2-20 18-22 20-4 0 0Z', '#c6ea78'),
      );
    }),
  ];
}

function drawTeaGarden() {
  const picker = { pose: 'walk', headwear: 'scarf', hasBasket: true, skirtColor: '#7a1f45' };
  return [
    drawSky('morning', 500),
    drawSun(900, 270),
    drawRange(
      [
        [160, 290],
        [560, 280],
        [360, 210],
      ],
      540,
    ),
    drawHill([420, 440, 400, 380, 420, 370], ['#7d9fc0', '#d6e4e0']),
    drawMist(480),
    drawForestedHill([520, 500, 500, 470, 450], ['#4c8c7c', '#7fb596'], 0.45),
    drawTree(190, 510, 0.85),
    drawTree(1060, 560, 0.7),
    [0, 1, 2].map(drawTeaRow),
    drawPerson({ ...picker, x: 830, y: 730, scale: 1.25, topColor: '#2f6fde', isMirrored: true }),
    drawTeaRow(3),
    drawPerson({ ...picker, x: 490, y: 780, scale: 1.85, topColor: '#ffc93c' }),
    [4, 5, 6, 7, 8].map(drawTeaRow),
  ];
}

function drawRhinoFigure(transform) {
  const hide = ['#8d8794', '#5f5a6e'];
  return drawGroup(transform, [
    drawShadow(20, 0, 250),
    drawPath('M-130-100H-70L-84-20-74 0H-130ZM30-100H90L84-20 96 0H38Z', '#4a4659'),
    drawStroke('M-212-200Q-240-160-232-110', '#5f5a6e', 9),
    drawPath(
      'M-214-190Q-204-268-120-264-50-244 10-256 90-284 150-232L160-120 134-86 136-22 148 0H84L70-80Q-30-52-124-86L-152-22-142 0H-204L-200-90Q-224-130-214-190Z',
      hide,
    ),
    drawStroke(
      'M-104-258Q-76-170-120-92M30-256Q-4-170 56-92M-204-112Q-160-92-124-104M62-98Q100-80 136-98M112-250Q90-180 128-112',
      '#464256',
      6,
    ),
    drawGrid(4, 4, (column, row) =>
      drawCircle(column * 20 - 186 + (row % 2) * 9, row * 22 - 214, 4, '#ffffff22'),
    ),
    drawPath(
      'M152-232Q122-276 140-296 172-278 174-236ZM180-232Q176-280 198-290 212-262 200-226Z',
      '#6b6679',
    ),
    drawPath('M262-184Q298-204 304-256 328-204 306-160Z', '#efe0c4'),
    drawPath(
      'M134-226Q180-256 214-220 240-186 290-180 326-160 316-122L296-102Q240-92 196-108 126-120 134-226Z',
      hide,
    ),
    drawStroke('M312-126Q286-116 262-124M146-214Q130-150 178-116M294-152l8 4', '#464256', 5),
    drawCircle(230, -170, 6.5, '#1f1b2a'),
    [-196, -176, 96, 118].map((x) => drawRect(x, -12, 16, 12, '#d9ccb8', 5)),
  ]);
}

function drawRhino() {
  return [
    drawSky('golden', 600),
    drawSun(860, 350, 92),
    drawStratus(280, 220, 1.3),
    drawBirds(420, 280, '#8a3f34'),
    drawSeries(11, (index) =>
      drawTree(index * 120, 620, 0.6 + (index % 3) * 0.14, ['#c98d52', '#d39b58']),
    ),
    drawMist(590, '#ffe6ad'),
    drawGround(600, ['#e0bb5c', '#7f9440', '#3f6234']),
    drawGrass(640, 70, '#c4a548'),
    drawTree(70, 680, 1.9, ['#4f5c30', '#6b7434', '#8f8f3c']),
    drawRhinoFigure({ x: 480, y: 700, scale: 1.12 }),
    drawRhinoFigure({ x: 950, y: 712, scale: 0.46 }),
    drawGrass(790, 100, '#7d9140'),
    drawGround(788, ['#7d9140', '#3f6234']),
    drawGrass(1000, 260, '#456b34'),
    drawGrass(1010, 170, '#24452c'),
  ];
}

function drawCrane(transform) {
  return drawGroup(transform, [
    drawEllipse(0, 0, 70, 7, '#ffffff66'),
    drawStroke('M-8-130-18-66-10 0M14-130 20-68 26 0', '#b8505a', 5),
    drawPath('M60-196Q30-226-30-204-90-180-122-118-80-134-50-128 50-106 66-176Z', [
      '#e9ebf3',
      '#a2a9c2',
    ]),
    drawPath('M36-186Q-30-200-100-130-10-126 36-186Z', '#8790ae'),
    drawStroke('M50-184Q84-206 68-250T70-310', '#dfe2ee', 17),
    drawPath('M80-330 134-332 84-314Z', '#5f6048'),
    drawStroke('M64-298Q64-318 78-322', '#d5243c', 19),
    drawCircle(78, -324, 3, '#241c26'),
  ]);
}

function drawWetland() {
  const drawLotus = (x, y) =>
    drawGroup({ x, y }, [
      drawEllipse(10, 6, 74, 15, '#2b7560'),
      [-60, 60, -30, 30, 0].map((angle) =>
        drawGroup({ angle }, drawPath('M0 0Q-22-28 0-56 22-28 0 0Z', ['#ff8fb0', '#ffe3ea'])),
      ),
    ]);
  return [
    drawSky('dawn', 580),
    drawSun(610, 470, 84),
    drawStratus(950, 260, 1.2),
    drawBirds(160, 300),
    drawBirds(860, 180),
    drawHill([530, 510, 550, 560, 520, 540], '#9a7cb0'),
    drawGrass(584, 60, '#5f5c92'),
    drawGround(580, ['#f7bfa6', '#8a86c0', '#2f4f86']),
    drawSunReflection(610, 580),
    drawRipples(580),
    drawCrane({ x: 400, y: 720, scale: 1.15 }),
    drawCrane({ x: 820, y: 716, scale: 1.06, isMirrored: true }),
    drawLotus(170, 780),
    drawLotus(1020, 800),
    drawLotus(700, 860),
    drawLotus(380, 880),
    drawGrass(1010, 130, '#1b3550'),
  ];
}

function drawVillageMeeting() {
  return [
    drawSky('mint'),
    drawDistantRange(320),
    drawForestedHill([540, 570, 600, 560, 520], ['#5c9c8c', '#8fc0a0'], 0.3),
    drawHill([660, 640, 630, 640, 660], ['#a9c45e', '#4f8a48']),
    drawHouse(110, 660, 0.9),
    drawHouse(1100, 660, 0.8),
    drawPath('M160 730Q600 620 1040 730 900 800 720 820L820 1000H420L500 820Q260 800 160 730Z', [
      '#ecd29a',
      '#cfa56c',
    ]),
    drawTree(600, 630, 2.3),
    drawRect(410, 620, 380, 68, '#7d7470', 6),
    drawGrid(8, 3, (column, row) =>
      drawRect(414 + column * 46 + (row % 2) * 8, 624 + row * 21, 42, 17, '#b5aa9c', 5),
    ),
    drawPerson({
      x: 690,
      y: 622,
      scale: 0.85,
      pose: 'wave',
      skirtColor: '#c21836',
      headwear: 'bun',
    }),
    [220, 300, 385, 480, 830, 910, 990].map((x, index) =>
      drawPerson({
        x,
        y: 730 + (index % 2) * 24,
        isMirrored: x > 600,
        topColor: FESTIVE_COLORS[index % 5],
        ...(index % 2 ? { headwear: 'topi' } : { headwear: 'bun', skirtColor: '#7a1f45' }),
      }),
    ),
    drawGrass(1010, 90, '#2f6a40'),
  ];
}

export const COUNTRYSIDE_SCENES = {
  terraces: drawTerraces,
  teaGarden: drawTeaGarden,
  rhino: drawRhino,
  wetland: drawWetland,
  villageMeeting: drawVillageMeeting,
};
