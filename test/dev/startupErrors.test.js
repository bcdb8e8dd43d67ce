import { mkdtemp, rm, symlink } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { execa } from 'execa';
import { afterEach, beforeEach, expect, onTestFinished, test } from 'vitest';
import { getPorts, LOOPBACK_HOST } from '../../dev/addresses.js';
import { resolveFromRoot } from '../../dev/stack/paths.js';
import { reservePortBlock } from '../../dev/stack/ports.js';
import { findPrerequisite } from '../../dev/stack/prerequisites.js';
import { startHttpServer } from '../../dev/stack/startHttpServer.js';

let basePort;
let directory;

beforeEach(async () => {
  basePort = await reservePortBlock();
  directory = await mkdtemp(path.join(os.tmpdir(), 'dasti-dev-'));
});

afterEach(() => rm(directory, { recursive: true }));

function runDev(env) {
  const args = [
    resolveFromRoot('dev/start.js'),
    '--port',
    String(basePort),
    '--data-directory',
    directory,
  ];
  return execa(process.execPath, args, { env, all: true, reject: false });
}

test('a busy port gets one line that says what to do', async () => {
  const port = getPorts(basePort).firestore;
  const server = await startHttpServer(() => {}, { port, host: LOOPBACK_HOST });
  onTestFinished(server.close);

  expect(await runDev()).toMatchObject({
    exitCode: 1,
    all: `Port ${port} is in use. Stop its process, or run \`npm run dev -- --port ${basePort + 100}\`.`,
  });
});

test('a missing Firebase CLI gets one line that says what to do', async () => {
  expect(await runDev({ PATH: directory })).toMatchObject({
    exitCode: 1,
    all: '`firebase` is not on PATH. Install the Firebase CLI with `npm install --global firebase-tools@14`.',
  });
});

test('missing Java gets one line that says what to do', async () => {
  await symlink(findPrerequisite('firebase'), path.join(directory, 'firebase'));

  expect(await runDev({ PATH: directory })).toMatchObject({
    exitCode: 1,
    all: '`java` is not on PATH. Install Java 17 or later, which runs the Firestore emulator.',
  });
});
