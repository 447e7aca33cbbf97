// SVG primitives. Every draw function returns markup: a string, or nested arrays of strings in
// painting order. A `fill` is a colour, or an array of colours for a top-to-bottom gradient.

export const CANVAS_WIDTH = 1200;
export const CANVAS_HEIGHT = 1000;

const joinMarkup = (markup) => [markup].flat(Infinity).filter(Boolean).join('');

function defineGradient(tagName, colors, attributes = '') {
  const id = `${tagName}${colors.join('').replaceAll('#', '-')}`;
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return {
    definition: `<${tagName} id="${id}" ${attributes}>${stops.join('')}</${tagName}>`,
    url: `url(#${id})`,
  };
}

function drawShape(geometry, fill) {
  if (!Array.isArray(fill)) return `<${geometry} fill="${fill}"/>`;
  const { definition, url } = defineGradient('linearGradient', fill, 'x2="0" y2="1"');
  return [definition, drawShape(geometry, url)];
}

export function drawRect(x, y, width, height, fill, radius = 0) {
  return drawShape(
    `rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}"`,
    fill,
  );
}

export function drawEllipse(x, y, radiusX, radiusY, fill) {
  return drawShape(`ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}"`, fill);
}

export const drawCircle = (x, y, radius, fill) => drawEllipse(x, y, radius, radius, fill);

export const drawPath = (pathData, fill) => drawShape(`path d="${pathData}"`, fill);

export const drawPolygon = (points, fill) => drawPath(`M${points.join(' ')}Z`, fill);

export function drawStroke(pathData, color, width) {
  const style = `stroke="${color}" stroke-width="${width}" stroke-linecap="round"`;
  return drawShape(`path d="${pathData}" ${style} stroke-linejoin="round"`, 'none');
}

/** `color` must be #rrggbb, because the gradient appends an alpha channel to it. */
export function drawGlow(x, y, radius, color) {
  const colors = ['cc', '55', '1a', '00'].map((alpha) => color + alpha);
  const { definition, url } = defineGradient('radialGradient', colors);
  return [definition, drawCircle(x, y, radius, url)];
}

/** Moves the origin of `children` to (`x`, `y`), and scales, mirrors and rotates them about it. */
export function drawGroup(transform, children) {
  const { x = 0, y = 0, scale = 1, scaleY = scale, angle = 0, opacity = 1, isMirrored } = transform;
  const scaleX = isMirrored ? -scale : scale;
  const operations = `translate(${x} ${y}) rotate(${angle}) scale(${scaleX} ${scaleY})`;
  return `<g transform="${operations}" opacity="${opacity}">${joinMarkup(children)}</g>`;
}

/** Clips `children` to `pathData`. `id` must be unique within the document. */
export function drawClipped(id, pathData, children) {
  const definition = `<clipPath id="${id}"><path d="${pathData}"/></clipPath>`;
  return `${definition}<g clip-path="url(#${id})">${joinMarkup(children)}</g>`;
}

export function drawSeries(count, drawItem) {
  return Array.from({ length: count }, (_, index) => drawItem(index));
}

export function drawGrid(columnCount, rowCount, drawCell) {
  return drawSeries(rowCount, (row) => drawSeries(columnCount, (column) => drawCell(column, row)));
}

export function buildDocument(width, height, markup) {
  const attributes = `xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"`;
  return `<svg ${attributes}>${joinMarkup(markup)}</svg>`;
}
