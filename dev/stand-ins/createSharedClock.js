import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';

/**
 * A running clock that every process of a stack shares. `offsetPath` holds its offset from the
 * system time, which is read on every call because `now` is synchronous.
 */
export function createSharedClock(offsetPath) {
  const readOffset = () => (existsSync(offsetPath) ? Number(readFileSync(offsetPath, 'utf8')) : 0);

  function writeOffset(offsetMs) {
    // A rename is atomic, so no other process reads a partly written file.
    writeFileSync(`${offsetPath}.next`, String(offsetMs));
    renameSync(`${offsetPath}.next`, offsetPath);
  }

  return {
    now: () => Date.now() + readOffset(),
    advance: (durationMs) => writeOffset(readOffset() + durationMs),
    set: (instant) => writeOffset(instant - Date.now()),
  };
}
