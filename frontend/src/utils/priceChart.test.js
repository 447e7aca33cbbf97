import { toCoordinates, toStepPoints } from './priceChart.js';

const SIZE = { width: 110, height: 60 };
const buildPoints = (valuesByDate) =>
  Object.entries(valuesByDate).map(([date, value]) => ({ date, value }));

test('points are spaced by date, with the highest price at the top', () => {
  const points = buildPoints({ '2027-01-01': 10, '2027-01-02': 30, '2027-01-05': 20 });
  expect(toCoordinates(points, SIZE)).toEqual([
    { x: 5, y: 55 },
    { x: 30, y: 5 },
    { x: 105, y: 30 },
  ]);
});

test('a constant price is centred', () => {
  const points = buildPoints({ '2027-01-01': 160, '2027-01-02': 160 });
  expect(toCoordinates(points, SIZE).map(({ y }) => y)).toEqual([30, 30]);
});

test('steps run from the start of the period to today', () => {
  const points = buildPoints({ '2026-01-01': 195, '2027-01-03': 200 });
  expect(toStepPoints(points, { today: '2027-01-07', dayCount: 6 })).toEqual([
    { date: '2027-01-01', value: 195 },
    { date: '2027-01-03', value: 195 },
    { date: '2027-01-03', value: 200 },
    { date: '2027-01-07', value: 200 },
  ]);
});
