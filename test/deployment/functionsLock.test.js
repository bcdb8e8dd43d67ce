import { expect, test } from 'vitest';
import { buildFunctionsLock } from '../../dev/deployment/buildFunctionsLock.js';
import { readProjectJson } from '../../dev/stack/paths.js';

test('functions/package-lock.json has the versions of the root lock file', () => {
  const expectedLock = buildFunctionsLock(readProjectJson('package-lock.json'));

  expect(readProjectJson('functions/package-lock.json'), 'Run `npm run lock:functions`').toEqual(
    expectedLock,
  );
});

test.each(['package-lock.json', 'functions/package-lock.json'])(
  '%s holds no registry address',
  (lockPath) => {
    const entries = Object.values(readProjectJson(lockPath).packages);

    expect(entries.filter(({ resolved, link }) => resolved && !link)).toEqual([]);
  },
);

test('a hoisted package that a direct dependency shadows moves under its dependent', () => {
  const { packages } = buildFunctionsLock({
    packages: {
      functions: { dependencies: { parser: '1', server: '1' } },
      'functions/node_modules/parser': { version: '1.0.0' },
      'node_modules/parser': { version: '2.0.0' },
      'node_modules/server': { version: '1.0.0', dependencies: { parser: '2' } },
      'node_modules/unrelated': { version: '1.0.0' },
    },
  });

  expect(Object.entries(packages).map(([location, { version }]) => [location, version])).toEqual([
    ['', undefined],
    ['node_modules/parser', '1.0.0'],
    ['node_modules/server', '1.0.0'],
    ['node_modules/server/node_modules/parser', '2.0.0'],
  ]);
});
