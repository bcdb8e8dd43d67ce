import { expect, test } from 'vitest';
import { runSimulation } from './runSimulation.js';

const SEED = 1;

test(`a short simulation with seed ${SEED} violates no invariant`, async () => {
  const { violations, commandNames } = await runSimulation({ seed: SEED, operationCount: 250 });
  expect(violations).toEqual([]);
  expect(commandNames).toContain('tasks.acceptTask');
});
