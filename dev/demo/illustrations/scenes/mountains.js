import {
  buildCablePath,
  buildProfilePath,
  createRandom,
  getCablePoint,
  interpolateProfile,
} from '../geometry.js';
import { drawHouse } from '../shapes/buildings.js';
import { drawPrayerFlags } from '../shapes/ornaments.js';
import { drawPerson } from '../shapes/people.js';
import { drawBlossomBranch, drawForestedHill, drawPine, drawTree } from '../shapes/plants.js';
import {
  drawBirds,
  drawCloud,
  drawMoon,
  drawSky,
  drawStars,
  drawStratus,
  drawSun,
} from '../shapes/sky.js';
import { drawChorten, drawPagoda } from '../shapes/temples.js';
import {
  drawDistantRange,
  drawGround,
  drawHill,
  drawMist,
  drawRange,
  drawRipples,
  drawTerraceSteps,
} from '../shapes/terrain.js';
import { drawRowingBoat } from '../shapes/vehicles.js';
import {
  drawEllipse,
  drawGlow,
  drawGrid,
  drawGroup,
  drawPath,
  drawRect,
  drawSeries,
  drawStroke,
} from '../svg.js';

function drawHimalaya() {
  return [
    drawSky('morning'),
    drawSun(960, 330, 62),
    drawStratus(220, 300, 1.1),
    drawRange(
      [
        [90, 440],
        [1130, 440],
        [290, 370],
        [830, 360],
        [560, 235],
      ],
      800,
    ),
    drawMist(660, '#ffe9d6'),
    drawHill([620, 590, 660, 690, 620, 580, 620], ['#5b79b0', '#8aa3c8']),
    drawForestedHill([680, 730, 740, 700, 670, 700], ['#2c6462', '#1f4f4c']),
    drawTerraceSteps(
      [850, 830, 790, 730, 700, 730],
      7,
      ['#5c9c58', '#7cb15a', '#488a52'],
      '#2c5f44',
    ),
    drawHouse(900, 712, 0.85),
    drawHouse(1020, 728, 0.62, '#2f62b5'),
    drawPerson({ x: 660, y: 768, scale: 0.5, pose: 'walk', backpackColor: '#ffc93c' }),
    drawPerson({
      x: 590,
      y: 786,
      scale: 0.5,
      pose: 'walk',
      topColor: '#2f6fde',
      backpackColor: '#f07f13',
    }),
    drawBlossomBranch({ x: -20, y: 1010, scale: 1.15 }),
    drawPrayerFlags([-10, 90], [1210, 40], 100, 34),
  ];
}

function drawTent(x, y, scale) {
  return drawGroup({ x, y, scale }, [
    drawGlow(0, -30, 230, '#ffa63d'),
    drawPath('M-110 0C-90-140 90-140 110 0Z', ['#ffd25e', '#f07f13']),
    drawPath('M-36 0Q-24-76 0-78T36 0Z', '#fff4c4'),
    drawStroke('M-72 0Q-54-100 0-105 54-100 72 0M-92-50-150 4M92-50 150 4', '#b8541a', 3),
  ]);
}

function drawNightCamp() {
  return [
    drawSky('night'),
    drawGroup(
      { x: 560, y: 200, angle: -24, scale: 3, scaleY: 0.6, opacity: 0.6 },
      drawGlow(0, 0, 300, '#b79cf0'),
    ),
    drawStars(340, 600),
    drawMoon(230, 300),
    drawRange(
      [
        [120, 450],
        [1090, 410],
        [420, 400],
        [740, 270],
      ],
      780,
      'night',
    ),
    drawHill([620, 660, 650, 670, 610], ['#22356e', '#15214d']),
    drawTent(820, 690, 0.62),
    drawTent(300, 686, 0.5),
    drawTent(540, 716, 1),
    drawPerson({ x: 710, y: 716, scale: 0.55, pose: 'wave' }),
    drawHill([800, 860, 900, 850, 880, 790], '#0d1536'),
    drawPrayerFlags([-10, 730], [1210, 800], 110, 30),
  ];
}

function drawSuspensionBridge() {
  const deck = { from: [110, 560], to: [1090, 560], sag: 80 };
  const handrail = { from: [110, 420], to: [1090, 420], sag: 150 };
  return [
    drawSky('day'),
    drawCloud(220, 190, 0.9),
    drawCloud(1000, 150, 0.7),
    drawRange(
      [
        [330, 290],
        [900, 270],
        [620, 190],
      ],
      680,
    ),
    drawMist(560),
    drawHill([330, 450, 620, 560, 360], ['#6f9cc0', '#b5d6dc']),
    drawForestedHill([430, 590, 760, 660, 440], ['#4b8c84', '#6aa89a'], 0.3),
    drawPath('M600 756Q700 790 590 840T330 1000H900Q700 920 730 850T640 756Z', [
      '#d5f5f2',
      '#35b0c0',
    ]),
    drawStroke('M640 850q-20 24-60 40M660 920q10 30 60 56M540 940l-50 36', '#ffffffaa', 5),
    [{}, { x: 1200, isMirrored: true }].map((transform) =>
      drawGroup(transform, [
        drawPath('M0 550H150L200 660 190 720 290 830 380 1000H0Z', ['#75655f', '#2f3542']),
        drawPath(
          'M150 550 200 660 190 720 290 830 380 1000H260L190 830 120 740 140 660Z',
          '#ffffff18',
        ),
        drawPath('M0 520Q110 520 166 572 80 610 0 600Z', '#3f8a4f'),
        drawPine(36, 540, 1.5, '#1b5244'),
        drawPine(70, 1000, 2.2, '#123b36'),
        drawPine(200, 1020, 1.5, '#17473e'),
        drawRect(100, 408, 20, 158, '#39435c', 4),
        drawStroke('M110 420 0 520', '#39435c', 5),
      ]),
    ),
    drawPerson({
      x: 520,
      y: 634,
      scale: 0.8,
      pose: 'walk',
      skirtColor: '#a11d3a',
      topColor: '#ffc93c',
      headwear: 'scarf',
      hasBasket: true,
    }),
    drawPerson({
      x: 640,
      y: 636,
      scale: 0.58,
      pose: 'walk',
      topColor: '#2f6fde',
      backpackColor: '#e0344b',
    }),
    drawPerson({
      x: 750,
      y: 630,
      scale: 0.82,
      pose: 'walk',
      topColor: '#f07f13',
      headwear: 'topi',
    }),
    drawSeries(45, (index) =>
      drawStroke(
        `M${getCablePoint(deck, index / 44)} ${getCablePoint(handrail, index / 44)}`,
        '#39435c',
        2,
      ),
    ),
    drawStroke(buildCablePath(handrail), '#2b3348', 6),
    drawPrayerFlags([110, 568], [1090, 568], 80, 22),
    drawStroke(buildCablePath(deck), '#2b3348', 14),
  ];
}

function drawMonasteryBlock(x, y, width, height, color) {
  return [
    drawPath(`M${x} ${y}l8 ${-height}h${width - 16}l8 ${height}Z`, color),
    drawPath(`M${x + width - 30} ${y}v${-height}h22l8 ${height}Z`, '#40182822'),
    drawRect(x + 2, y - height - 12, width - 4, 16, '#4f2824'),
    drawGrid(Math.floor(width / 48), Math.floor(height / 56), (column, row) =>
      drawRect(x + 24 + column * 42, y - height + 22 + row * 50, 16, 24, '#2f1c20'),
    ),
  ];
}

function drawMustang() {
  const cliffProfile = [400, 380, 470, 540, 520, 430, 390];
  const { getNumber } = createRandom(5);
  return [
    drawSky('day', 600),
    drawCloud(950, 170, 0.8),
    drawDistantRange(230),
    drawHill(cliffProfile, ['#e0975c', '#b3563c', '#8f4436']),
    drawSeries(34, (index) => {
      const x = index * 36;
      return drawPath(
        `M${x} ${interpolateProfile(cliffProfile, x) + getNumber(14, 70)}L${x + 24} 780H${x - 8}Z`,
        '#6e2c3040',
      );
    }),
    drawHill([800, 760, 630, 600, 640, 770, 790], ['#eebd80', '#c9834f']),
    drawPath('M530 392 570 362H592L600 326 608 362H630L670 392Z', '#ffcd4f'),
    drawMonasteryBlock(490, 620, 220, 220, '#b02f2f'),
    drawMonasteryBlock(360, 664, 160, 124, '#fdf3e0'),
    drawMonasteryBlock(680, 664, 160, 140, '#fdf3e0'),
    drawMonasteryBlock(520, 680, 160, 76, '#f5dcae'),
    drawPrayerFlags([600, 350], [130, 640], 50, 18),
    drawPrayerFlags([600, 350], [1070, 640], 50, 18),
    drawStroke('M130 636V800M1070 636V800', '#4f2824', 5),
    drawHill([850, 820, 870, 900, 850], ['#a85d3e', '#6e382f']),
    ['#c8452f', '#fdf3e0', '#5f6c86'].map((color, index) =>
      drawChorten(190 + index * 130, 880, 0.9, color),
    ),
    [880, 1010, 1130].map((x) => drawTree(x, 920, 0.7, ['#c9801c', '#e8a826', '#ffd257'])),
  ];
}

function drawLake() {
  const mountains = [
    drawRange(
      [
        [100, 360],
        [1100, 340],
        [330, 310],
        [880, 300],
        [610, 200],
      ],
      570,
      'dawn',
    ),
    drawPath(`${buildProfilePath([430, 470, 530, 520, 480, 420])}V572H0Z`, ['#4a4f8f', '#66639f']),
    drawPath(`${buildProfilePath([500, 530, 566, 566, 540, 490])}V572H0Z`, '#2c3f6b'),
  ];
  return [
    drawSky('dawn', 540),
    drawStratus(230, 200, 1.2),
    drawStratus(980, 150),
    mountains,
    drawGround(570, ['#f0b0a4', '#6f7fc0', '#22407f']),
    drawGroup({ y: 1026, scaleY: -0.8, opacity: 0.35 }, mountains),
    drawRipples(570),
    drawPagoda({ x: 960, y: 580, scale: 0.26 }),
    drawTree(1050, 586, 0.45, ['#1f3f52', '#28545c']),
    drawEllipse(1000, 586, 130, 10, '#1f3f52'),
    drawBirds(180, 290),
    drawRowingBoat({ x: 220, y: 650, scale: 0.6 }, '#ffc93c'),
    drawRowingBoat({ x: 570, y: 690, scale: 1.1, hasRower: true }, '#e0344b'),
    drawRowingBoat({ x: 940, y: 850, scale: 1.2 }, '#1fa58a'),
    drawRowingBoat({ x: 300, y: 930, scale: 1.35 }, '#2f6fde'),
  ];
}

export const MOUNTAIN_SCENES = {
  himalaya: drawHimalaya,
  nightCamp: drawNightCamp,
  suspensionBridge: drawSuspensionBridge,
  mustang: drawMustang,
  lake: drawLake,
};
