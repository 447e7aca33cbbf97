import { getNextFit, INITIAL_FIT } from './cardFit.js';

const buildMeasurement = (textHeight, fontScale = 1) => ({
  availableHeight: 400,
  textHeight,
  fontScale,
});

test('text that leaves room for the image keeps the largest type', () => {
  expect(getNextFit(INITIAL_FIT, buildMeasurement(300))).toBe(INITIAL_FIT);
});

test('text that squeezes out the image steps down', () => {
  expect(getNextFit(INITIAL_FIT, buildMeasurement(380))).toEqual({
    scaleIndex: 1,
    isTruncated: false,
  });
});

test('large system text is truncated instead of shrunk', () => {
  expect(getNextFit(INITIAL_FIT, buildMeasurement(600, 1.5))).toEqual({
    scaleIndex: 0,
    isTruncated: true,
  });
});
