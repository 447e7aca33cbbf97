import { createRandom } from '../geometry.js';
import { drawGrid, drawGroup, drawPath, drawRect, drawSeries, drawStroke } from '../svg.js';

export function drawHouse(x, y, scale = 1, roofColor = '#b8452f') {
  return drawGroup({ x, y, scale }, [
    drawRect(-56, -84, 112, 88, '#fbf0dc'),
    drawRect(-56, -34, 112, 38, '#cf7442'),
    drawRect(30, -84, 26, 88, '#3a204022'),
    drawPath('M-72-80-46-120H46L72-80Z', roofColor),
    drawPath('M-68-34-56-46H56L68-34Z', roofColor),
    [-40, -9, 22].map((left) => drawRect(left, -72, 17, 19, '#4a2f2a')),
    drawRect(-11, -27, 22, 31, '#4a2f2a'),
  ]);
}

export function drawLatticeWindow(x, y, width, height, paneColor = '#ffc964') {
  return [
    drawRect(x - 9, y - 7, width + 18, 7, '#38201e'),
    drawRect(x - 3, y, width + 6, height + 5, '#38201e'),
    drawGrid(3, 3, (column, row) =>
      drawRect(
        x + 1.5 + (column * width) / 3,
        y + 2 + (row * height) / 3,
        width / 3 - 3,
        height / 3 - 3,
        paneColor,
      ),
    ),
  ];
}

/** A full-width row of brick town houses standing on `y`. */
export function drawBrickStreet(y, scale = 1, paneColor = '#ffc964') {
  const { getNumber, pickItem } = createRandom(y);
  return drawSeries(Math.ceil(8 / scale) + 1, (index) => {
    const height = getNumber(200, 270);
    return drawGroup({ x: (index * 150 - 40) * scale, y, scale }, [
      drawRect(0, -height, 151, height, pickItem(['#a9503a', '#bd6644', '#94432f', '#d08d5e'])),
      drawRect(0, -height, 150, 18, '#0003'),
      drawPath(`M-14 ${-height}l24-36h130l24 36Z`, '#5c302c'),
      drawGrid(3, 2, (column, row) =>
        drawLatticeWindow(
          17 + column * 46,
          36 - height + row * 62,
          24,
          32,
          pickItem([paneColor, '#6e4234']),
        ),
      ),
      drawRect(52, -58, 46, 58, '#38201e'),
    ]);
  });
}

export function drawSkyline(y, maxHeight, colors, windowColor) {
  const { getNumber, pickItem } = createRandom(maxHeight);
  return drawSeries(16, (index) => {
    const height = maxHeight * getNumber(0.4, 1);
    return drawGroup({ x: index * 78 + getNumber(-24, 0), y: y - height }, [
      drawRect(18, -12, 30, 14, colors[0]),
      drawRect(0, 0, 72, height, pickItem(colors)),
      drawRect(58, 0, 14, height, '#10183018'),
      drawGrid(
        3,
        Math.floor(height / 26),
        (column, row) =>
          getNumber(0, 1) > 0.35 && drawRect(9 + column * 16, 10 + row * 25, 9, 12, windowColor),
      ),
    ]);
  });
}

/** The cross-arm tips are at (±80, -250) and (±60, -310) before scaling. */
export function drawPylon(x, y, scale, color) {
  return drawGroup({ x, y, scale }, [
    drawStroke(
      'M-58 0-18-210-12-330 0-372 12-330 18-210 58 0M-80-250H80L14-276H-14ZM-60-310H60L12-332H-12Z',
      color,
      5,
    ),
    drawStroke(
      'M-58 0 43-80-30-150 18-210-15-250 13-310M58 0-43-80 30-150-18-210 15-250-13-310M-43-80H43M-30-150H30M-18-210H18',
      color,
      3,
    ),
  ]);
}

export function drawSolarPanel(x, y, scale) {
  return drawGroup({ x, y, scale }, [
    drawStroke('M-50 0V-30M60 0V-60', '#59607a', 6),
    drawPath('M-90-24-56-104H96L62-24Z', ['#5b93e0', '#17357d']),
    drawStroke(
      'M-90-24-56-104H96L62-24ZM-73-64H79M-52-24-18-104M-14-24 20-104M24-24 58-104',
      '#dbe9ff',
      2.2,
    ),
  ]);
}

/** A single-storey public building with a corrugated roof and a veranda, 640 pixels wide. */
export function drawVerandaBuilding(transform, { wallColor, roofColor }) {
  return drawGroup(transform, [
    drawRect(-290, -180, 580, 180, wallColor),
    drawRect(-290, -44, 580, 44, `${roofColor}66`),
    drawRect(-290, -180, 580, 28, '#0002'),
    [-250, -150, 90, 190].map((x) => [
      drawRect(x, -132, 60, 68, roofColor, 3),
      drawGrid(2, 2, (column, row) =>
        drawRect(x + 6 + column * 26, -126 + row * 30, 22, 26, '#d9f0fb'),
      ),
    ]),
    drawRect(-36, -134, 72, 134, '#4a3230'),
    [-286, -68, 58, 276].map((x) => drawRect(x, -180, 10, 180, '#fff')),
    drawPath('M-320-176-270-262H270L320-176Z', roofColor),
    drawSeries(27, (index) =>
      drawStroke(`M${(index - 13) * 20} -260L${(index - 13) * 23.6} -178`, '#ffffff30', 3),
    ),
    drawRect(-310, 0, 620, 18, '#b9ac9c'),
    drawRect(-70, 18, 140, 12, '#a2957f'),
  ]);
}
