import { createHash } from 'node:crypto';

/** A deterministic source of choices for `seed`. */
export function createRandom(seed) {
  let drawCount = 0;

  function drawFraction() {
    drawCount += 1;
    return createHash('sha256').update(`${seed}:${drawCount}`).digest().readUInt32BE() / 2 ** 32;
  }

  /** Both bounds are inclusive. */
  const drawInteger = (min, max) => min + Math.floor(drawFraction() * (max - min + 1));
  const pickItem = (items) => items[drawInteger(0, items.length - 1)];

  return {
    drawInteger,
    pickItem,
    drawBoolean: (probability = 0.5) => drawFraction() < probability,
    /** `entries` are `[integerWeight, value]` pairs. */
    pickWeighted: (entries) =>
      pickItem(entries.flatMap(([weight, value]) => Array(weight).fill(value))),
  };
}
