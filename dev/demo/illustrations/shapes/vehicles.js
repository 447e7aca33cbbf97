// Vehicles in side view, facing right, with the origin at ground or water level.
import { drawGarland, FESTIVE_COLORS } from './ornaments.js';
import { drawPerson } from './people.js';
import { drawShadow } from './terrain.js';
import {
  drawCircle,
  drawEllipse,
  drawGroup,
  drawPath,
  drawRect,
  drawSeries,
  drawStroke,
} from '../svg.js';

const GLASS = ['#1d3557', '#3f6f9c'];

function drawWheel(x) {
  return [
    drawCircle(x, -40, 42, '#1b1f2e'),
    drawCircle(x, -40, 22, '#cfd6e0'),
    drawCircle(x, -40, 8, '#6b7488'),
  ];
}

export function drawBus(transform) {
  return drawGroup(transform, [
    drawShadow(0, 0, 380),
    drawRect(-230, -278, 330, 34, '#d5dde6', 14),
    drawRect(-350, -254, 700, 218, '#f8fbfc', 34),
    drawPath('M-350-112H350V-60Q350-36 326-36H-326Q-350-36-350-60Z', ['#1fb37c', '#0e8560']),
    drawSeries(5, (index) =>
      drawGroup({ x: index * 100 - 324, y: -224 }, [
        drawRect(0, 0, 90, 96, GLASS, 10),
        drawCircle(45, 46, 15, '#d59a6e'),
        drawPath('M29 46C24 22 62 22 60 40L40 39Z', '#241c26'),
        drawPath('M20 96Q20 64 45 64T70 96Z', FESTIVE_COLORS[index]),
      ]),
    ),
    drawRect(180, -224, 36, 174, GLASS, 6),
    drawRect(220, -224, 36, 174, GLASS, 6),
    drawPath('M270-224H330Q350-222 350-196V-112L270-128Z', GLASS),
    drawRect(326, -92, 24, 16, '#fff2b0', 6),
    drawPath('M-48-108-78-68H-58L-66-40-30-82H-52L-38-108Z', '#ffe45e'),
    [-220, 116].map(drawWheel),
  ]);
}

export function drawTruck(transform, [cabColor, bodyColor]) {
  return drawGroup(transform, [
    drawShadow(0, 0, 260),
    drawPath('M-226-220Q-220-282-150-280H20Q80-280 84-220Z', '#34568f'),
    drawStroke('M-190-222-150-278-100-222-50-278 0-222 40-276', '#e9dcc0', 3),
    drawRect(-234, -226, 324, 160, bodyColor, 6),
    drawSeries(5, (index) =>
      drawGroup({ x: index * 62 - 196, y: -160 }, [
        drawRect(-26, -46, 52, 88, '#fff3d6', 6),
        drawPath('M0-32 19-2 0 28-19-2Z', index % 2 ? '#1f9a70' : '#d92f48'),
        drawCircle(0, -2, 6, '#ffc93c'),
      ]),
    ),
    drawSeries(16, (index) =>
      drawPath(`M${index * 20 - 232} -104h20l-10 22Z`, FESTIVE_COLORS[index % 5]),
    ),
    drawRect(-230, -68, 460, 24, '#272b3c'),
    drawPath('M96-232H200Q220-230 226-150L236-140V-56H96Z', cabColor),
    drawPath('M84-232V-282H196L232-232Z', bodyColor),
    drawGarland([98, -254], [196, -254], 0, 7, ['#fff3d6', '#d92f48']),
    drawPath('M126-212H200L210-152H126Z', GLASS),
    drawRect(96, -130, 140, 13, '#fff3d6'),
    drawCircle(228, -96, 10, '#fff2b0'),
    [-160, -70, 160].map(drawWheel),
  ]);
}

export function drawAirliner(transform) {
  return drawGroup(transform, [
    drawPath('M40-20-70-110H-104L-50-20Z', '#aab8d2'),
    drawPath('M-230-30-310-150H-356L-326-20Z', '#c91f3e'),
    drawPath('M-340-34H230Q290-34 332 6 344 36 250 40H-170Q-270 30-340-16Z', [
      '#ffffff',
      '#ffffff',
      '#c5d0e6',
    ]),
    drawStroke('M-250 12H300', '#0b3c91', 6),
    drawSeries(19, (index) => drawRect(index * 23 - 200, -16, 11, 15, '#27406e', 5)),
    drawPath('M262-18H296L314-3H262Z', '#27406e'),
    drawPath('M-270-8-350 24H-384L-326-14Z', '#aab8d2'),
    drawPath('M90 22-110 140H-156L-40 22Z', ['#dfe6f3', '#93a4c6']),
    drawRect(-6, 56, 92, 44, ['#2a5cb8', '#0b3c91'], 20),
    drawEllipse(82, 78, 8, 20, '#d9e1f0'),
  ]);
}

export function drawRowingBoat({ hasRower, ...transform }, color) {
  return drawGroup(transform, [
    drawEllipse(0, 12, 150, 12, '#0c234844'),
    hasRower &&
      drawPerson({
        x: -50,
        y: -6,
        scale: 0.72,
        pose: 'walk',
        topColor: '#fff3d6',
        headwear: 'topi',
      }),
    drawPath('M-174-55Q0-58 174-55L100-10H-100Z', '#6e4232'),
    drawStroke('M-84-54-92-34M6-54-2-30M92-54 84-34', '#d9a868', 9),
    drawPath('M-176-56Q0-4 176-56 140 8 90 10H-90Q-140 8-176-56Z', color),
    drawStroke('M-174-55Q0-4 174-55', '#fff3d6', 6),
    hasRower && drawStroke('M-26-104 30 34', '#5b3a28', 6),
  ]);
}
