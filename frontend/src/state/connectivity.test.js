import { selectIsOffline } from './connectivity.js';

test.each([
  [true, true, false],
  [true, false, true],
  [false, true, true],
])(
  'hasNetwork=%s and isServerReachable=%s gives offline=%s',
  (hasNetwork, isServerReachable, expected) => {
    expect(selectIsOffline({ hasNetwork, isServerReachable })).toBe(expected);
  },
);
