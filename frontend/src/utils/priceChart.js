// The geometry of a price history chart. A point is `{ date, value }`.
import { addDays, countDaysBetween } from '@sarsarti/rules/nepalTime.js';

// Keeps the line's stroke and its end marker inside the drawing.
const INSET = 5;

/** Draws prices that stand until they change as steps, across the `dayCount` days to `today`. */
export function toStepPoints(points, { today, dayCount }) {
  const firstDate = addDays(today, -dayCount);
  return points.flatMap(({ date, value }, index) => {
    const endDate = points[index + 1]?.date ?? today;
    if (endDate < firstDate) return [];
    return [
      { date: date < firstDate ? firstDate : date, value },
      { date: endDate, value },
    ];
  });
}

export function measurePoints(points) {
  const values = points.map((point) => point.value);
  return {
    low: Math.min(...values),
    high: Math.max(...values),
    dayCount: points.length > 0 ? countDaysBetween(points[0].date, points.at(-1).date) : 0,
  };
}

/** Maps points that span at least one day to `{ x, y }`. A constant price is centred. */
export function toCoordinates(points, { width, height }) {
  const { low, high, dayCount } = measurePoints(points);
  const toCoordinate = (fraction, length) => INSET + fraction * (length - 2 * INSET);
  return points.map(({ date, value }) => ({
    x: toCoordinate(countDaysBetween(points[0].date, date) / dayCount, width),
    y: toCoordinate(high === low ? 0.5 : (high - value) / (high - low), height),
  }));
}
