import { buildProfilePath, createRandom } from '../geometry.js';
import {
  CANVAS_HEIGHT,
  CANVAS_WIDTH,
  drawEllipse,
  drawGroup,
  drawPath,
  drawPolygon,
  drawRect,
  drawSeries,
} from '../svg.js';

const SNOW_PALETTES = {
  day: { light: ['#ffffff', '#e3ecfa'], shade: '#a5b9e2', rock: '#7f96c9' },
  dawn: { light: ['#ffe2b0', '#ffd3c4', '#d9b6d6'], shade: '#9588c6', rock: '#766cb0' },
  haze: { light: ['#f7faff', '#c4dcf0'], shade: '#b7cdec', rock: '#a9c0e4' },
  night: { light: ['#dfe9ff', '#7f9bd4'], shade: '#526cae', rock: '#3b5294' },
};
const RIDGE_POINT_COUNT = 8;

function drawPeak([x, y], baseY, { light, shade, rock }) {
  const { getNumber } = createRandom(x + y);
  const height = baseY - y;
  const buildRidge = (slope, roughness) =>
    Array.from({ length: RIDGE_POINT_COUNT }, (_, index) => {
      const drop = (height * (index + 1)) / RIDGE_POINT_COUNT;
      const offset = (index % 2 ? 1 : -1) * getNumber(0.2, 1) * roughness * height;
      return [x + drop * slope + offset, y + drop];
    });
  const drawGully = ([startX, startY], direction, color) => {
    const length = height * getNumber(0.14, 0.26);
    return drawGroup(
      { x: startX, y: startY, scale: length / 100, isMirrored: direction < 0 },
      drawPath('M0 0 20 38 8 56 22 104-14 58-4 36Z', color),
    );
  };
  const left = buildRidge(-0.98, 0.05);
  const right = buildRidge(0.98, 0.05);
  const spine = buildRidge(0.12, 0.08);
  return [
    drawPolygon([...left.toReversed(), [x, y], ...right], light),
    [1, 3, 4].map((index) => drawGully(left[index], 1, `${shade}99`)),
    drawPolygon([...spine.toReversed(), [x, y], ...right], shade),
    [1, 3, 4].map((index) => drawGully(right[index], -1, rock)),
  ];
}

/** `summits` holds [x, y] pairs from back to front. */
export function drawRange(summits, baseY, paletteName = 'day') {
  return summits.map((summit) => drawPeak(summit, baseY, SNOW_PALETTES[paletteName]));
}

/** A full-width backdrop whose summits are at or below `topY`. */
export function drawDistantRange(topY, paletteName = 'haze') {
  const { getNumber } = createRandom(topY);
  const summits = [40, 1160, 420, 800, 220, 990, 610].map((x) => [
    x + getNumber(-40, 40),
    topY + getNumber(0, 110),
  ]);
  return drawRange(summits, topY + 400, paletteName);
}

export function drawHill(profile, fill) {
  return drawPath(`${buildProfilePath(profile)}V${CANVAS_HEIGHT}H0Z`, fill);
}

export function drawGround(y, fill) {
  return drawRect(0, y, CANVAS_WIDTH, CANVAS_HEIGHT - y, fill);
}

export function drawMist(y, color = '#ffffff') {
  return drawRect(0, y - 110, CANVAS_WIDTH, 220, [`${color}00`, `${color}99`, `${color}00`]);
}

export function drawRipples(topY, color = '#ffffff44') {
  const { getNumber } = createRandom(topY);
  return drawSeries(46, () =>
    drawRect(
      getNumber(-60, CANVAS_WIDTH),
      getNumber(topY + 10, CANVAS_HEIGHT),
      getNumber(40, 170),
      4,
      color,
      2,
    ),
  );
}

export function drawSunReflection(x, topY) {
  const { getNumber } = createRandom(x);
  return drawSeries(13, (index) => {
    const width = getNumber(110, 200) - index * 7;
    return drawRect(
      x - width / 2 + getNumber(-22, 22),
      topY + 8 + index * 21,
      width,
      7,
      '#fff2c999',
      4,
    );
  });
}

/** Draws `stepCount` fields below `profile`, each deeper than the one behind it. */
export function drawTerraceSteps(profile, stepCount, colors, wallColor) {
  return drawSeries(stepCount, (step) => {
    const drop = step * 30 + step ** 2 * 1.6;
    const edge = profile.map(
      (y, index) => y + drop + Math.sin(index * 2.1 + step * 0.4) * step * 4,
    );
    return [
      drawHill(edge, wallColor),
      drawHill(
        edge.map((y) => y + 6 + step * 1.5),
        colors[step % colors.length],
      ),
    ];
  });
}

export function drawRoad(y) {
  return [
    drawGround(y, ['#4b5369', '#2a3044']),
    drawRect(0, y - 12, CANVAS_WIDTH, 16, '#d8d2c6'),
    drawSeries(7, (index) => drawRect(index * 190 - 30, y + 140, 110, 10, '#f6e7b4', 5)),
  ];
}

export const drawShadow = (x, y, radius) =>
  drawEllipse(x, y, radius, radius * 0.1 + 3, '#10183030');
