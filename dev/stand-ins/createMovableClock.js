/** A clock that stays at `startAt` (epoch milliseconds) until it is advanced or set. */
export function createMovableClock(startAt) {
  let currentTime = startAt;
  return {
    now: () => currentTime,
    advance(durationMs) {
      currentTime += durationMs;
    },
    set(instant) {
      currentTime = instant;
    },
  };
}
