import { parseArgs } from 'node:util';
import { ensureEmulators, teardown } from '../support/globalSetup.js';
import { runSimulation } from './runSimulation.js';

const USAGE = 'Usage: npm run simulate -- [--seed N]... [--operations N]';
const DEFAULT_SEEDS = Array.from({ length: 20 }, (_, index) => String(index + 1));

function parseInteger(optionName, text) {
  if (/^\d+$/.test(text)) return Number(text);
  throw new Error(`--${optionName} must be a non-negative integer, received "${text}".`);
}

function readOptions() {
  try {
    const { values } = parseArgs({
      options: {
        seed: { type: 'string', multiple: true, default: DEFAULT_SEEDS },
        operations: { type: 'string', default: '1000' },
      },
    });
    return {
      seeds: values.seed.map((text) => parseInteger('seed', text)),
      operationCount: parseInteger('operations', values.operations),
    };
  } catch (error) {
    console.error(`${error.message}\n${USAGE}`);
    return process.exit(2);
  }
}

async function runSeed(seed, operationCount) {
  const startedAt = performance.now();
  const result = await runSimulation({ seed, operationCount });
  const seconds = Math.round((performance.now() - startedAt) / 1000);
  const { violations } = result;
  console.log(
    `Seed ${seed}: ${result.operationCount} operations, ${violations.length} violations, ${seconds} s`,
  );
  if (violations.length > 0) {
    violations.forEach((violation) => console.error(`  ${violation}`));
    console.error(`  Rerun: npm run simulate -- --seed ${seed} --operations ${operationCount}`);
    process.exitCode = 1;
  }
  return result;
}

function printSummary(results) {
  const successCounts = {};
  for (const name of results.flatMap(({ commandNames }) => commandNames).sort()) {
    successCounts[name] = { succeeded: (successCounts[name]?.succeeded ?? 0) + 1 };
  }
  console.table(successCounts);
  const totalCount = results.reduce((total, { operationCount }) => total + operationCount, 0);
  const violationCount = results.flatMap(({ violations }) => violations).length;
  console.log(`Total: ${totalCount} operations, ${violationCount} violations`);
}

const { seeds, operationCount } = readOptions();
try {
  await ensureEmulators();
  const results = [];
  for (const seed of seeds) results.push(await runSeed(seed, operationCount));
  printSummary(results);
} finally {
  await teardown();
}
