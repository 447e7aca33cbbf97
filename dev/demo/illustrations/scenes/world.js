import { createRandom } from '../geometry.js';
import { drawPylon, drawSkyline, drawSolarPanel } from '../shapes/buildings.js';
import { drawPalm, drawTree } from '../shapes/plants.js';
import {
  drawBirds,
  drawCloud,
  drawMoon,
  drawSky,
  drawStars,
  drawStratus,
  drawSun,
} from '../shapes/sky.js';
import { drawGround, drawHill, drawRipples, drawSunReflection } from '../shapes/terrain.js';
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

function drawGulfSkyline() {
  const glass = ['#58b4d8', '#27407f'];
  const city = [
    drawSkyline(680, 300, ['#7a4f8f', '#8f5a94'], '#ffd9a066'),
    drawPath('M550 680V470H566V370H582V280H594L600 170 606 280H618V400H634V500H650V680Z', glass),
    drawPath(
      'M340 680V420Q340 340 385 316 430 340 430 420V680ZM760 680Q810 520 768 370H872Q830 520 880 680ZM960 680V350Q1100 460 1060 680Z',
      glass,
    ),
    drawSeries(11, (index) =>
      drawStroke(
        `M354 ${420 + index * 22}h62M586 ${420 + index * 22}h28M802 ${400 + index * 24}h36M972 ${450 + index * 20}h50`,
        '#ffe9b0bb',
        4,
      ),
    ),
    drawStroke('M385 318V270M960 352V310', '#58b4d8', 4),
    drawSkyline(680, 150, ['#262a62', '#33337a'], '#ffd784'),
  ];
  return [
    drawSky('dusk'),
    drawStars(60, 260),
    drawMoon(210, 260),
    city,
    drawGround(680, ['#7a4a8a', '#141c4c']),
    drawGroup({ y: 1088, scaleY: -0.6, opacity: 0.3 }, city),
    drawRipples(680, '#ffd78455'),
    drawRect(0, 674, 1200, 10, '#ffcf7a'),
    drawGroup({ x: 330, y: 860 }, [
      drawPath('M-110-50 70-250Q110-130 90-50Z', ['#fff3dc', '#f0b9a0']),
      drawPath('M-150-44H110L190-70 120 10H-120Z', '#2a1830'),
      drawStroke('M-130-30 80-262', '#2a1830', 5),
    ]),
    drawPalm(1100, 1010, 1.5, '#0f1233'),
  ];
}

function drawRocket() {
  const { getNumber, pickItem } = createRandom(4);
  return [
    drawSky('night', 820),
    drawStars(200, 640),
    drawMoon(950, 340),
    drawGlow(600, 760, 620, '#ff9b54'),
    drawStroke('M420 860V400H470V860M445 400V340M470 470H520M470 580H510', '#1a1f45', 8),
    drawSeries(9, (index) => drawStroke(`M420 ${400 + index * 50}l50 50h-50l50-50`, '#1a1f45', 4)),
    drawGroup({ x: 610, y: 620 }, [
      drawPath('M-56 0Q-70 110 0 290 70 110 56 0Z', ['#ffe27a', '#ff7a2f']),
      drawPath('M-30 0Q-34 80 0 180 34 80 30 0Z', '#fffbe6'),
      [-52, 52].map((x) => [
        drawPath(`M${x - 17} 0V-140Q${x} -200 ${x + 17} -140V0Z`, '#dfe5f2'),
        drawRect(x - 17, -30, 34, 14, '#e0344b'),
      ]),
      drawPath('M-36 0V-260Q-34-320 0-356 34-320 36-260V0Z', '#fff'),
      drawPath('M-32-288Q-24-330 0-356 24-330 32-288Z', '#e0344b'),
      drawRect(-36, -190, 72, 22, '#0b3c91'),
      drawCircle(0, -240, 14, '#2f6fde'),
      drawPath('M12 0V-260Q14-320 0-356 34-320 36-260V0Z', '#27345c26'),
    ]),
    drawSeries(70, (index) => {
      const offset = getNumber(-620, 620);
      return drawCircle(
        600 + offset,
        820 + index * 2.4 - Math.abs(offset) * 0.16,
        getNumber(50, 96),
        pickItem([
          ['#ffe3c2', '#d98f94'],
          ['#ffd0a8', '#a8749c'],
        ]),
      );
    }),
    drawHill([950, 970, 960, 975, 945], '#141838'),
  ];
}

function drawCargoPort() {
  const { pickItem } = createRandom(12);
  const drawGantry = (x) =>
    drawGroup({ x, y: 660 }, [
      drawStroke('M-50 0V-300M50 0V-300M-130-300H210M-50-170H50', '#d9482f', 13),
      drawStroke(
        'M-120-300 0-400 200-300M0-400V-300M-50-170 50-300M140-300V-250M170-300V-250',
        '#d9482f',
        5,
      ),
      drawRect(115, -252, 80, 34, '#1f7f8f'),
    ]);
  return [
    drawSky('morning'),
    drawSun(1020, 400),
    drawCloud(240, 190),
    drawBirds(800, 210),
    drawSkyline(660, 170, ['#b4b4d0', '#c4bcd2'], '#ffffff66'),
    [400, 760].map(drawGantry),
    drawGround(656, ['#5cb0cc', '#123f7a']),
    drawRipples(660),
    drawRect(190, 470, 110, 180, '#fbf8f0'),
    drawRect(172, 452, 146, 36, '#fff', 4),
    drawRect(182, 462, 126, 14, '#27406e'),
    drawRect(214, 408, 36, 44, '#e0344b'),
    drawGrid(4, 4, (column, row) => drawRect(202 + column * 24, 506 + row * 30, 14, 12, '#27406e')),
    [3, 4, 4, 3, 4, 4, 3, 2].map((count, column) =>
      drawSeries(count, (row) =>
        drawGroup({ x: 320 + column * 82, y: 602 - row * 40 }, [
          drawRect(0, 0, 79, 38, pickItem(['#e0484b', '#f0a52c', '#1f9a8a', '#2f6fde', '#f4ead6'])),
          drawStroke('M14 7V31M31 7V31M48 7V31M65 7V31', '#0002', 3),
        ]),
      ),
    ),
    drawPath('M190 764H980L930 850H230Z', ['#0c234866', '#0c234800']),
    drawPath('M140 640H940L970 612H1080L990 764H180Z', '#17264f'),
    drawPath('M171 736H1007L990 764H180Z', '#c8352f'),
    drawStroke('M120 766H1040', '#ffffffcc', 6),
  ];
}

function drawTurbine(x, y, scale, angle) {
  return drawGroup({ x, y, scale }, [
    drawEllipse(0, 0, 44, 6, '#ffffff88'),
    drawPath('M-13 0-6-340H6L13 0Z', ['#ffffff', '#ccd9e8']),
    drawRect(-16, -36, 32, 36, '#ffc93c'),
    drawSeries(3, (index) =>
      drawGroup(
        { y: -340, angle: angle + index * 120 },
        drawPath('M-5 0-3-200Q8-150 20-44L5 0Z', '#fff'),
      ),
    ),
    drawCircle(0, -340, 14, '#c4d2e4'),
  ]);
}

function drawWindFarm() {
  return [
    drawSky('dawn', 660),
    drawSun(760, 610, 76),
    drawStratus(940, 220, 1.3),
    drawStratus(180, 330),
    drawGround(650, ['#8a8ac4', '#173a78']),
    drawSunReflection(760, 650),
    drawRipples(650),
    drawTurbine(90, 670, 0.4, 10),
    drawTurbine(640, 666, 0.34, 50),
    drawTurbine(1110, 676, 0.45, 80),
    drawTurbine(240, 716, 0.68, 96),
    drawTurbine(930, 740, 0.85, 40),
    drawTurbine(480, 830, 1.25, 14),
  ];
}

function drawExpressTrain() {
  const blossomColors = ['#e57fa4', '#f7a8c0', '#ffd6e0'];
  return [
    drawSky('day'),
    drawCloud(200, 330),
    drawCloud(1040, 280, 0.8),
    drawPath('M60 660Q420 500 560 260H660Q800 500 1160 660Z', ['#4a68b0', '#9ab8dc']),
    drawPath(
      'M560 260H660Q700 330 756 390L696 368 680 414 634 372 600 424 570 370 526 406 520 366 466 388Q520 330 560 260Z',
      '#fff',
    ),
    drawGround(650, ['#a9cc74', '#3f8a54']),
    drawSeries(9, (index) => drawTree(index * 150, 680, 0.66, blossomColors)),
    drawRect(0, 680, 1200, 30, '#d5d5da'),
    drawSeries(7, (index) =>
      drawPath(`M${index * 190} 710h80l-20 30V860h-40V740Z`, ['#9a9fb0', '#c9cad2']),
    ),
    drawPath('M0 566H720C840 566 880 620 1010 648Q1040 676 980 678H0Z', [
      '#ffffff',
      '#ffffff',
      '#c9d3e6',
    ]),
    drawPath('M0 636H900L950 650H0Z', '#1a4fc0'),
    drawPath('M770 582Q820 588 860 612H790Z', '#1d3557'),
    drawSeries(16, (index) => drawRect(14 + index * 45, 594, 28, 24, '#1d3557', 6)),
    drawTree(90, 1060, 1.4, blossomColors),
    drawTree(1100, 1070, 1.5, blossomColors),
  ];
}

function drawSolarDesert() {
  return [
    drawSky('golden', 520),
    drawSun(600, 370, 88),
    drawStratus(220, 220, 1.2),
    drawStratus(1000, 290),
    drawHill([440, 400, 460, 470, 410, 450], ['#d9784f', '#f0a868']),
    drawHill([480, 510, 480, 500, 520, 470], ['#f7c47c', '#c9763f']),
    drawPalm(130, 510, 0.6, '#6e3a2f'),
    drawPalm(200, 516, 0.44, '#6e3a2f'),
    drawPylon(1040, 520, 0.48, '#6e3a2f'),
    [0.5, 0.75, 1.1, 1.6].map((scale) =>
      drawSeries(Math.ceil(7 / scale) + 1, (index) =>
        drawSolarPanel(index * 172 * scale, 400 + scale * 360, scale),
      ),
    ),
  ];
}

function drawWhale() {
  const { getNumber, pickItem } = createRandom(21);
  return [
    drawGround(0, ['#5fd4dc', '#1781b8', '#0b2c66']),
    drawSeries(5, (index) =>
      drawPath(`M${260 + index * 170} 0h70l${index * 50 - 120} 900h-170Z`, [
        '#ffffff33',
        '#ffffff00',
      ]),
    ),
    drawGroup({ x: 620, y: 490, angle: -8 }, [
      drawPath(
        'M400-30C380-120 160-140 20-110L-60-96-104-124-110-82Q-240-40-340-60-370-140-460-140-430-90-400-50-450-20-470 30-380 30-340-14C-200 80 0 140 180 116 320 96 410 40 400-30Z',
        ['#2a4a8a', '#142a5c'],
      ),
      drawPath('M400-14Q280 20 190 10 60 90-120 80 30 136 180 116C320 96 396 44 400-14Z', [
        '#e6f3fa',
        '#8fb9dc',
      ]),
      drawStroke('M370 20Q270 60 170 44M340 52Q240 88 120 72M280 82Q190 108 70 98', '#5f8cbc', 3),
      drawPath('M140 40Q90 190-50 230 10 130 50 30Z', ['#1c366e', '#6f9cd0']),
      drawCircle(200, -16, 9, '#dff0fa'),
      drawCircle(202, -16, 5, '#0a1533'),
    ]),
    drawSeries(26, () =>
      drawGroup(
        { x: getNumber(780, 1160), y: getNumber(640, 800) },
        drawPath('M16 0Q0-12-12-2L-22-8V8L-12 2Q0 12 16 0Z', '#ffd76a'),
      ),
    ),
    drawSeries(16, () =>
      drawCircle(getNumber(820, 920), getNumber(90, 330), getNumber(3, 11), '#ffffff55'),
    ),
    drawSeries(16, (index) =>
      drawGroup(
        { x: index * 80, y: 980, scale: getNumber(0.7, 1.5) },
        drawStroke(
          'M0 0V-110M0-30Q-40-40-38-90M0-50Q34-56 34-104M-36-66-58-80',
          pickItem(['#f0708a', '#f7a05c', '#2fb5a0', '#9a6ad0']),
          12,
        ),
      ),
    ),
    drawHill([930, 960, 940, 970, 930, 950], '#081c48'),
  ];
}

export const WORLD_SCENES = {
  gulfSkyline: drawGulfSkyline,
  rocket: drawRocket,
  cargoPort: drawCargoPort,
  windFarm: drawWindFarm,
  expressTrain: drawExpressTrain,
  solarDesert: drawSolarDesert,
  whale: drawWhale,
};
