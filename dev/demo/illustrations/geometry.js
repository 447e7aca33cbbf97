import { CANVAS_WIDTH } from './svg.js';

/** A seeded linear congruential generator, so that a scene renders identically on every run. */
export function createRandom(seed) {
  let state = Math.imul(Math.round(seed), 2654435761) >>> 0;
  function getNumber(min, max) {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return min + (state / 2 ** 32) * (max - min);
  }
  return { getNumber, pickItem: (items) => items[Math.floor(getNumber(0, items.length))] };
}

/** Returns y at `x` on a Catmull-Rom spline. `profile` has y values evenly spaced over the canvas. */
export function interpolateProfile(profile, x) {
  const position = (x / CANVAS_WIDTH) * (profile.length - 1);
  const index = Math.floor(position);
  const fraction = position - index;
  const [before, start, end, after] = [-1, 0, 1, 2].map(
    (offset) => profile[Math.min(Math.max(index + offset, 0), profile.length - 1)],
  );
  const linear = (end - before) * fraction;
  const quadratic = (2 * before - 5 * start + 4 * end - after) * fraction ** 2;
  const cubic = (3 * start - before - 3 * end + after) * fraction ** 3;
  return start + (linear + quadratic + cubic) / 2;
}

export function buildProfilePath(profile) {
  const points = [];
  for (let x = 0; x <= CANVAS_WIDTH; x += 8) points.push([x, interpolateProfile(profile, x)]);
  return `M${points.join(' ')}`;
}

/** Returns the point at `fraction` (0 to 1) of a cable whose midpoint hangs `sag` pixels low. */
export function getCablePoint({ from, to, sag }, fraction) {
  return [
    from[0] + (to[0] - from[0]) * fraction,
    from[1] + (to[1] - from[1]) * fraction + 4 * sag * fraction * (1 - fraction),
  ];
}

export function buildCablePath({ from, to, sag }) {
  return `M${from} Q${getCablePoint({ from, to, sag: sag * 2 }, 0.5)} ${to}`;
}
