import { buildProfilePath } from '../geometry.js';
import { drawHouse } from '../shapes/buildings.js';
import { drawPrayerFlags, FESTIVE_COLORS } from '../shapes/ornaments.js';
import { drawPerson } from '../shapes/people.js';
import { drawForestedHill } from '../shapes/plants.js';
import { drawCloud, drawSky, drawStars, drawStratus, drawSun } from '../shapes/sky.js';
import { drawFloodlight, drawStands, drawTurf } from '../shapes/stadium.js';
import { drawChorten } from '../shapes/temples.js';
import {
  drawDistantRange,
  drawGround,
  drawHill,
  drawMist,
  drawRange,
  drawRipples,
  drawShadow,
} from '../shapes/terrain.js';
import {
  drawCircle,
  drawEllipse,
  drawGroup,
  drawPath,
  drawRect,
  drawSeries,
  drawStroke,
} from '../svg.js';

function drawCricket() {
  return [
    drawSky('morning', 480),
    drawDistantRange(130),
    drawHill([310, 330, 310, 290, 300], ['#6f9cc0', '#9cc4c8']),
    drawForestedHill([420, 440, 450, 440, 420], ['#4a8480', '#3a7060'], 0.3),
    drawStands(460),
    drawTurf(600),
    drawPath('M220 690H1200V810H120Z', ['#ecd7a0', '#d9b97c']),
    drawStroke('M450 692 400 808M690 692 680 808', '#fff', 5),
    drawStroke('M424 750V610M444 752V610M464 754V610M422 603H466', '#fff3d0', 9),
    drawShadow(610, 762, 140),
    drawShadow(260, 752, 80),
    drawPerson({
      x: 240,
      y: 750,
      scale: 1.5,
      pose: 'crouch',
      topColor: '#ffc93c',
      legColor: '#146a4a',
      headwear: 'helmet',
    }),
    drawGroup({ x: 610, y: 760, scale: 2 }, [
      drawPerson({
        pose: 'bat',
        topColor: '#e0344b',
        legColor: '#1a4fc0',
        sockColor: '#f4f6fa',
        headwear: 'helmet',
      }),
      drawGroup({ x: 52, y: -154, angle: 38 }, [
        drawRect(-3, -30, 6, 38, '#241c26', 3),
        drawRect(-9, -104, 18, 80, ['#ffe3a8', '#d9a050'], 5),
        drawCircle(0, 0, 9, '#fff'),
        drawCircle(0, -12, 8, '#fff'),
      ]),
    ]),
    drawPath('M800 470 960 336 976 360Z', '#ffffffaa'),
    drawCircle(972, 345, 19, '#c21836'),
    drawStroke('M960 334Q976 340 982 358', '#fff', 2.5),
  ];
}

function drawFootball() {
  return [
    drawSky('night', 520),
    drawStars(60, 300),
    drawHill([420, 380, 430, 400, 370, 410], '#22356e'),
    drawFloodlight(170, 220),
    drawFloodlight(1030, 220),
    drawStands(450),
    drawTurf(590),
    drawStroke('M0 850H760L1000 720H1200M560 720H1000', '#ffffffaa', 5),
    drawRect(760, 420, 380, 290, '#ffffff22'),
    drawSeries(19, (index) =>
      drawStroke(`M${760 + index * 20} 420v290M760 ${420 + index * 16}h380`, '#ffffff66', 1.5),
    ),
    drawStroke('M760 716V420H1140V716', '#fff', 12),
    drawShadow(370, 768, 110),
    drawShadow(940, 724, 100),
    drawPerson({
      x: 1060,
      y: 690,
      scale: 1.25,
      angle: -48,
      pose: 'reach',
      topColor: '#ffc93c',
      sockColor: '#ffc93c',
    }),
    drawPerson({
      x: 160,
      y: 716,
      scale: 1.3,
      pose: 'run',
      topColor: '#f4f6fa',
      sockColor: '#f4f6fa',
      headwear: 'bun',
    }),
    drawPerson({
      x: 390,
      y: 764,
      scale: 2,
      pose: 'kick',
      legColor: '#1a4fc0',
      sockColor: '#e0344b',
      headwear: 'bun',
    }),
    drawGroup({ x: 680, y: 560, angle: -32 }, [
      drawPath('M-110 0-10-30V30Z', '#ffffff55'),
      drawCircle(0, 0, 36, '#fff'),
      drawPath('M0-14 13-4 8 12H-8L-13-4Z', '#1b1f2e'),
      drawSeries(5, (index) =>
        drawGroup({ angle: index * 72 }, drawPath('M0-23 12-33Q0-38-12-33Z', '#1b1f2e')),
      ),
    ]),
  ];
}

function drawVolleyball() {
  return [
    drawSky('golden'),
    drawSun(220, 360, 64),
    drawStratus(940, 200, 1.2),
    drawDistantRange(380, 'dawn'),
    drawForestedHill([580, 620, 630, 600, 570], ['#6a6a86', '#4f6a6a'], 0.3),
    drawHouse(110, 700),
    drawHouse(1090, 700, 0.9, '#2f62b5'),
    drawGround(696, ['#e0a868', '#9c5c3c']),
    drawSeries(16, (index) =>
      drawPerson({
        x: 220 + index * 50,
        y: 704,
        scale: 0.4,
        pose: index % 3 ? 'stand' : 'reach',
        topColor: FESTIVE_COLORS[index % 5],
      }),
    ),
    drawStroke('M220 740H980L1160 920H40ZM570 740 650 920', '#fff6e4', 6),
    drawStroke('M570 740V430M650 920V470', '#4a3230', 9),
    drawPath('M570 436 650 480V630L570 550Z', '#ffffff44'),
    drawSeries(7, (index) =>
      drawStroke(
        `M570 ${436 + index * 19}L650 ${480 + index * 25}M${570 + index * 13} ${436 + index * 7}v${114 + index * 6}`,
        '#fff',
        2.5,
      ),
    ),
    [430, 760, 960].map((x) => drawShadow(x, 826, 70)),
    drawPerson({
      x: 430,
      y: 740,
      scale: 1.7,
      pose: 'spike',
      sockColor: '#c98a5e',
      headwear: 'bun',
    }),
    drawPerson({
      x: 760,
      y: 770,
      scale: 1.6,
      angle: -8,
      pose: 'reach',
      topColor: '#1a5fd0',
      sockColor: '#c98a5e',
      headwear: 'bun',
      isMirrored: true,
    }),
    drawPerson({
      x: 970,
      y: 826,
      scale: 1.4,
      pose: 'crouch',
      topColor: '#1a5fd0',
      sockColor: '#c98a5e',
      headwear: 'bun',
      isMirrored: true,
    }),
    drawCircle(556, 350, 34, '#fff'),
    drawSeries(3, (index) =>
      drawGroup(
        { x: 556, y: 350, angle: index * 120 },
        drawPath('M0 0Q-10-18 0-34A34 34 0 0 1 20-27Q6-16 12 0Z', '#1a4fc0'),
      ),
    ),
  ];
}

function drawTrailRun() {
  const ridge = [820, 760, 700, 690, 740, 720];
  return [
    drawSky('dawn'),
    drawSun(760, 330, 64),
    drawStratus(300, 200, 1.3),
    drawRange(
      [
        [60, 380],
        [1150, 370],
        [270, 320],
        [950, 270],
      ],
      760,
      'dawn',
    ),
    drawSeries(7, (index) => drawCloud(index * 200, 700 + (index % 2) * 30, 1.3, '#ffe9e0')),
    drawGround(700, '#f0cfd4'),
    drawHill(ridge, ['#5f6a4c', '#1f3038']),
    drawStroke(buildProfilePath(ridge.map((y) => y + 16)), '#d9b586', 18),
    drawPerson({
      x: 590,
      y: 716,
      scale: 1.75,
      pose: 'run',
      sockColor: '#c98a5e',
      backpackColor: '#1f9a9a',
      headwear: 'bun',
    }),
    drawPerson({
      x: 290,
      y: 768,
      scale: 1.25,
      pose: 'run',
      topColor: '#ffc93c',
      backpackColor: '#27345c',
    }),
    drawChorten(960, 756, 1.2, '#b8452f'),
    drawPrayerFlags([960, 540], [1220, 640], 30, 22),
    drawForestedHill([960, 990, 970, 930, 900], ['#14232e', '#14232e'], 0.9),
  ];
}

function drawParaglider(transform, colors) {
  return drawGroup(transform, [
    drawSeries(9, (index) =>
      drawGroup({ angle: (index - 4) * 10 }, [
        drawStroke('M0-20V-220', '#ffffffbb', 1.5),
        drawPath('M-19.5-216-24-268Q0-276 24-268L19.5-216Z', colors[index % 2]),
      ]),
    ),
    drawEllipse(-8, 10, 20, 24, '#1b1f2e'),
    drawPerson({ y: 54, scale: 0.42, pose: 'kick', topColor: colors[0] }),
  ]);
}

function drawParagliding() {
  return [
    drawSky('day', 800),
    drawCloud(200, 240),
    drawCloud(1020, 180, 0.7),
    drawDistantRange(440),
    drawMist(700),
    drawHill([660, 700, 730, 690, 650], ['#5c8fb0', '#8fbcc4']),
    drawGround(790, ['#9fdce4', '#2f8fc0']),
    drawRipples(790),
    drawForestedHill([730, 820, 990, 1010, 900, 760], ['#27705a', '#174a40']),
    drawParaglider({ x: 570, y: 640, scale: 1.25, angle: 10 }, ['#e0344b', '#ffc93c']),
    drawParaglider({ x: 990, y: 480, scale: 0.55, angle: -12 }, ['#8a3f96', '#fff']),
    drawParaglider({ x: 210, y: 540, scale: 0.48, angle: 14 }, ['#f07f13', '#0b3c91']),
  ];
}

export const SPORTS_SCENES = {
  cricket: drawCricket,
  football: drawFootball,
  volleyball: drawVolleyball,
  trailRun: drawTrailRun,
  paragliding: drawParagliding,
};
