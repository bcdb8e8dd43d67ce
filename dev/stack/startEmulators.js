import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { DEV_PROJECT_ID, getPorts, LOOPBACK_HOST } from '../addresses.js';
import { prepareOfflineFirebaseCli, redirectMetadataRequests } from '../loopback.js';
import { writeEmulatorConfig } from './emulatorConfig.js';
import { findPrerequisite } from './prerequisites.js';
import { startProcess } from './startProcess.js';

const FUNCTIONS_EMULATOR_ENVIRONMENT = {
  // The emulator starts one process for each concurrent request.
  FUNCTIONS_EMULATOR_PARALLEL: '4',
  // In seconds. The default of 10 is too short while Metro bundles on the same cores.
  FUNCTIONS_DISCOVERY_TIMEOUT: '180',
};

/** Under a light load, the JVM's optimizing compiler and concurrent GC cost more than they save. */
export const LIGHT_LOAD_ENVIRONMENT = {
  JAVA_TOOL_OPTIONS: '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC',
};

/** Points the Admin SDK of this process and of its child processes at the emulators. */
function exportEmulatorHosts(basePort) {
  const ports = getPorts(basePort);
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.auth}`;
  redirectMetadataRequests();
}

/**
 * Starts the emulators in `names` and resolves to `{ ready, exited, stop }`. The CLI gets a working
 * and temporary directory of its own, so concurrent stacks share no log and no hub locator.
 * `functionsSource` replaces `dev/functions`, and reloads on a change only with `isWatching`.
 */
export async function startEmulators({
  names = ['auth', 'firestore', 'functions'],
  basePort,
  bindHost = LOOPBACK_HOST,
  functionsSource,
  extraArguments = [],
  environment = {},
  isWatching = false,
  onLine,
}) {
  const firebasePath = findPrerequisite('firebase');
  findPrerequisite('java');
  const directory = await mkdtemp(path.join(os.tmpdir(), 'dasti-'));
  await writeEmulatorConfig(directory, { basePort, bindHost, functionsSource, isWatching });
  exportEmulatorHosts(basePort);

  const cli = startProcess(
    firebasePath,
    ['emulators:start', '--project', DEV_PROJECT_ID, '--only', names.join(), ...extraArguments],
    {
      cwd: directory,
      env: {
        ...(await prepareOfflineFirebaseCli(directory)),
        ...FUNCTIONS_EMULATOR_ENVIRONMENT,
        ...environment,
        TMPDIR: directory,
      },
      readyPattern: /All emulators ready/,
      onLine,
    },
  );

  async function stopEmulators() {
    await cli.stop();
    await rm(directory, { recursive: true, force: true });
  }
  return { ...cli, stop: stopEmulators };
}
