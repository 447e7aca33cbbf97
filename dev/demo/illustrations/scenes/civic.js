import { buildCablePath, createRandom, getCablePoint } from '../geometry.js';
import { drawSolarPanel, drawVerandaBuilding } from '../shapes/buildings.js';
import { drawFlagpole, drawNepalPennant, FESTIVE_COLORS } from '../shapes/ornaments.js';
import { drawPerson } from '../shapes/people.js';
import {
  drawBlossomBranch,
  drawForestedHill,
  drawGrass,
  drawPine,
  drawTree,
} from '../shapes/plants.js';
import { drawCloud, drawSky, drawStratus, drawSun } from '../shapes/sky.js';
import {
  drawDistantRange,
  drawGround,
  drawHill,
  drawRange,
  drawShadow,
} from '../shapes/terrain.js';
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

const drawArch = (x, y, width, height, fill) =>
  drawPath(`M${x} ${y}v${-height}a${width / 2} ${width / 2} 0 0 1 ${width} 0v${height}Z`, fill);

function drawParliament() {
  const palace = [
    drawRect(110, 490, 980, 210, ['#fffaf0', '#eadfd0']),
    drawGrid(20, 2, (column, row) =>
      drawArch(130 + column * 48, 580 + row * 100, 28, 46, '#3f5f6e'),
    ),
    [480, 592].map((y) => drawRect(100, y, 1000, 12, '#d9c9b4')),
    drawSeries(50, (index) => drawRect(106 + index * 20, 462, 8, 18, '#fffaf0')),
    drawRect(100, 456, 1000, 7, '#fffaf0'),
    drawRect(430, 450, 340, 250, '#c9b9a8'),
    drawGrid(5, 2, (column, row) =>
      drawArch(457 + column * 63, 566 + row * 124, 34, 66, '#2f4858'),
    ),
    drawSeries(6, (index) => drawRect(433 + index * 63, 450, 19, 250, '#fff')),
    [440, 574].map((y) => drawRect(418, y, 364, 18, '#f6ecdc')),
    drawPath('M406 442 600 366 794 442Z', '#fffaf0'),
    drawPath('M474 432 600 383 726 432Z', '#dfcfb8'),
    drawCircle(600, 412, 15, '#d9a030'),
  ];
  return [
    drawSky('morning'),
    drawCloud(220, 260, 1.1),
    drawCloud(980, 210, 0.85),
    drawHill([450, 400, 450, 430, 390, 440], '#8aa0c8'),
    drawFlagpole(600, 370, 140, 1),
    palace,
    drawGround(700, ['#6fae58', '#2a6844']),
    drawPath('M440 706H760L980 1000H220Z', '#eadfd0'),
    drawPath('M462 718H738L920 1000H280Z', ['#bfe0f0', '#3f82c4']),
    drawSeries(6, (index) => drawRect(474 + index * 47, 720, 16, 150, ['#ffffffaa', '#ffffff00'])),
    drawTree(40, 730, 1.3),
    drawTree(1170, 730, 1.3),
    drawSeries(3, (index) =>
      [-1, 1].map((side) =>
        drawPine(600 + side * (250 + index * 105), 770 + index * 100, 0.7 + index * 0.3, '#1b5540'),
      ),
    ),
  ];
}

function drawAssemblyHall() {
  const drawBenchRow = (row) => {
    const scale = 0.8 + row * 0.3;
    const bench = { from: [-20, 600 + row * 105], to: [1220, 600 + row * 105], sag: 80 };
    const seatCount = 15 - row * 2;
    const { pickItem } = createRandom(row + 3);
    return [
      drawStroke(buildCablePath(bench), '#b9783f', 34 * scale),
      drawSeries(seatCount, (index) => {
        const [x, y] = getCablePoint(bench, (index + 0.5) / seatCount);
        return drawGroup({ x, y: y + 20, scale }, [
          drawRect(
            -27,
            -26,
            54,
            50,
            pickItem(['#27345c', '#e8e0d0', '#4a5368', '#d9485f', '#e0a030']),
            18,
          ),
          drawCircle(0, -36, 14, '#c98a5e'),
          drawCircle(0, -42, 15, '#241c26'),
          pickItem([
            drawPath('M-16-44-14-62 13-68 16-44Z', '#e9a3a0'),
            drawCircle(0, -28, 8, '#241c26'),
          ]),
          drawRect(-30, 0, 60, 40, ['#1f7a62', '#12503f'], 10),
        ]);
      }),
    ];
  };
  return [
    drawGround(0, ['#3a2024', '#a8683c', '#a8683c']),
    drawSeries(30, (index) => drawRect(index * 40 + 17, 0, 6, 580, '#2a141826')),
    drawArch(420, 580, 360, 260, '#e0b060'),
    drawArch(436, 580, 328, 260, ['#fff6e0', '#f0d6a4']),
    [130, 300, 900, 1070].map((x) => [
      drawGlow(x, 380, 150, '#ffd98a'),
      drawRect(x - 10, 340, 20, 80, '#fff4cf', 10),
    ]),
    drawNepalPennant({ x: 552, y: 270, scale: 1.5 }),
    drawGround(570, ['#9c2238', '#4f1226']),
    drawPerson({
      x: 600,
      y: 610,
      scale: 0.82,
      pose: 'wave',
      topColor: '#27345c',
      headwear: 'topi',
    }),
    drawRect(470, 530, 260, 80, ['#7d452a', '#55291f']),
    drawRect(456, 522, 288, 14, '#d59a55', 4),
    drawCircle(600, 572, 20, '#f0c050'),
    drawSeries(4, drawBenchRow),
  ];
}

function drawBallotBox() {
  return [
    drawSky('mint'),
    drawDistantRange(380),
    drawHill([600, 580, 620, 600, 570], ['#6fae96', '#3f8468']),
    drawFlagpole(960, 720, 380, 1.4),
    drawSeries(4, (index) =>
      drawPerson({
        x: 90 + index * 78,
        y: 730,
        scale: 0.95,
        topColor: FESTIVE_COLORS[index],
        ...(index % 2 ? { headwear: 'topi' } : { headwear: 'bun', skirtColor: '#7a1f45' }),
      }),
    ),
    drawGround(760, ['#1a4aa0', '#0b2860']),
    drawRect(0, 752, 1200, 16, '#3f6fc8'),
    drawShadow(610, 840, 260),
    drawPath('M410 540H790L766 840H434Z', ['#f4f9fff2', '#bcd2eef2']),
    drawSeries(9, (index) =>
      drawGroup(
        { x: 490 + (index % 5) * 55, y: 790 - Math.floor(index / 5) * 40, angle: index * 47 },
        drawRect(-34, -22, 68, 44, index % 2 ? '#fff' : '#f7dfe0', 3),
      ),
    ),
    drawCircle(600, 644, 66, '#fff'),
    drawNepalPennant({ x: 572, y: 596, scale: 0.88 }),
    drawRect(388, 508, 424, 50, ['#2f6fde', '#1a4aa0'], 14),
    drawRect(506, 502, 188, 14, '#0b2860', 7),
    drawGroup({ x: 600, y: 506 }, [
      drawPath('M40-196Q90-236 150-226L240-290 300-214 190-150Q130-100 60-120Z', '#b97a50'),
      drawRect(-72, -180, 144, 182, '#fffdf6', 4),
      drawGrid(2, 3, (column, row) =>
        drawRect(column * 62 - 56, row * 52 - 162, 50, 42, '#e3e8f0', 4),
      ),
      drawStroke('M-46-90-34-78-14-104', '#c21836', 8),
      drawPath(
        'M180-220Q110-214 82-178L34-150C14-134 30-112 52-122L108-140Q160-126 200-160Z',
        '#cf9264',
      ),
      drawStroke('M36-136 50-143', '#5b2a8f', 9),
      drawPath('M170-246 560-560 700-440 236-152Z', ['#8f1230', '#d9284a']),
      drawStroke('M164-240 226-152', '#ffc93c', 13),
    ]),
  ];
}

function drawSchool() {
  const pupil = { pose: 'walk', topColor: '#a9d4ff', scale: 0.85 };
  return [
    drawSky('day'),
    drawSun(170, 190, 50),
    drawCloud(930, 170),
    drawDistantRange(250),
    drawForestedHill([470, 500, 520, 480, 450], ['#3f8672', '#6fae7c']),
    drawGround(620, ['#8fc05c', '#3f8448']),
    drawEllipse(620, 760, 640, 130, ['#f0d9a4', '#dfb97c']),
    drawVerandaBuilding({ x: 660, y: 630 }, { wallColor: '#ffe9ad', roofColor: '#2563c4' }),
    drawFlagpole(240, 670, 340, 1.1),
    drawTree(1110, 670, 1.4),
    drawPerson({
      ...pupil,
      x: 340,
      y: 770,
      backpackColor: '#e0344b',
      skirtColor: '#27345c',
      headwear: 'bun',
    }),
    drawPerson({ ...pupil, x: 470, y: 750, backpackColor: '#f09a1c', pose: 'run' }),
    drawPerson({
      ...pupil,
      x: 830,
      y: 760,
      backpackColor: '#8a3f96',
      skirtColor: '#27345c',
      headwear: 'bun',
      isMirrored: true,
    }),
    drawPerson({ ...pupil, x: 940, y: 790, backpackColor: '#1f9a70', isMirrored: true }),
    drawPerson({
      x: 660,
      y: 634,
      scale: 0.62,
      pose: 'wave',
      skirtColor: '#c21836',
      headwear: 'bun',
    }),
    drawGrass(1010, 110, '#27633c'),
    drawBlossomBranch({ x: -30, y: 1060 }),
  ];
}

function drawHealthPost() {
  return [
    drawSky('morning'),
    drawStratus(260, 200, 1.2),
    drawRange(
      [
        [140, 350],
        [700, 300],
        [980, 220],
      ],
      660,
    ),
    drawForestedHill([460, 500, 540, 560, 520], ['#4a7f86', '#6fa88c']),
    drawHill([660, 630, 630, 650, 680], ['#9cc462', '#35784a']),
    drawPath('M470 670H590Q640 800 900 1000H520Q540 820 470 670Z', ['#f0d9a4', '#cfa56c']),
    drawTree(110, 670, 1.4),
    drawVerandaBuilding({ x: 530, y: 650 }, { wallColor: '#fffaf0', roofColor: '#13866f' }),
    drawSolarPanel(710, 484, 0.8),
    drawCircle(530, 410, 66, '#fff'),
    drawPath('M514 366h32v28h28v32h-28v28h-32v-28h-28v-32h28Z', '#16a06f'),
    drawPerson({
      x: 670,
      y: 740,
      pose: 'wave',
      topColor: '#ffffff',
      skirtColor: '#3f8fd8',
      headwear: 'bun',
    }),
    drawPerson({
      x: 890,
      y: 750,
      pose: 'walk',
      topColor: '#f09a1c',
      skirtColor: '#a11d3a',
      headwear: 'scarf',
      isMirrored: true,
    }),
    drawPerson({
      x: 960,
      y: 752,
      scale: 0.56,
      pose: 'wave',
      topColor: '#2f6fde',
      isMirrored: true,
    }),
    drawGrass(1010, 90, '#27633c'),
    drawBlossomBranch({ x: 1230, y: 1050, isMirrored: true }),
  ];
}

export const CIVIC_SCENES = {
  parliament: drawParliament,
  assemblyHall: drawAssemblyHall,
  ballotBox: drawBallotBox,
  school: drawSchool,
  healthPost: drawHealthPost,
};
