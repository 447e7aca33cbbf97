// Thursday 23 Poush 2083, 10:00 in Nepal.
export const TEST_START_TIME = '2027-01-07T04:15:00.000Z';
export const TEST_DATE = '2027-01-07';

/** A clock that starts at TEST_START_TIME and moves only when the test moves it. */
export function createTestClock() {
  let nowMs = Date.parse(TEST_START_TIME);
  return {
    now: () => new Date(nowMs),
    set(instant) {
      nowMs = new Date(instant).getTime();
    },
    advance(durationMs) {
      nowMs += durationMs;
    },
  };
}
