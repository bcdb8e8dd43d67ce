import { utimesSync, watch } from 'node:fs';
import { createRequire } from 'node:module';
import { MINUTE_MS } from '@dasti/domain/durations';
import { getPorts, getUrls } from '../addresses.js';
import { EXPO_ENVIRONMENT } from '../loopback.js';
import { seedData } from '../seedData.js';
import { startStandIns } from '../stand-ins/startStandIns.js';
import { TEST_LOGINS } from '../testLogins.js';
import { createStackBackend } from './createStackBackend.js';
import { triggerSweep } from './emulatorApi.js';
import { printFunctionProblem } from './emulatorOutput.js';
import { openDataDirectory } from './openDataDirectory.js';
import { resolveFromRoot } from './paths.js';
import { findBusyPort } from './ports.js';
import { exportStack } from './stack.js';
import { LIGHT_LOAD_ENVIRONMENT, startEmulators } from './startEmulators.js';
import { startProcess } from './startProcess.js';
import { StartupError } from './StartupError.js';

const SWEEP_INTERVAL_MS = MINUTE_MS;

async function assertPortsAreFree(basePort) {
  const busyPort = await findBusyPort(basePort);
  if (busyPort === null) return;
  throw new StartupError(
    `Port ${busyPort} is in use. Stop its process, or run \`npm run dev -- --port ${basePort + 100}\`.`,
  );
}

function startExpo({ basePort, host, expoHostFlag }) {
  const cliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  const port = String(getPorts(basePort).app);
  return startProcess(process.execPath, [cliPath, 'start', '--go', '--port', port, expoHostFlag], {
    cwd: resolveFromRoot('dev/app'),
    env: { ...EXPO_ENVIRONMENT, REACT_NATIVE_PACKAGER_HOSTNAME: host },
    readyPattern: /Waiting on/,
    onLine: (line) => /^$|Waiting on|Logs for|offline|disabled/.test(line) || console.log(line),
  });
}

/** The emulator watches only `dev/functions`, so a change to the backend touches that entry. */
function watchBackendSource() {
  const touchEntry = () =>
    utimesSync(resolveFromRoot('dev/functions/index.js'), new Date(), new Date());
  const watchers = ['functions/src', 'functions/domain'].map((directory) =>
    watch(resolveFromRoot(directory), { recursive: true }, touchEntry),
  );
  return () => watchers.forEach((watcher) => watcher.close());
}

function scheduleSweep(stack) {
  const logFailure = (error) => console.warn(`Sweep failed: ${error.message}`);
  const timer = setInterval(() => triggerSweep(stack).catch(logFailure), SWEEP_INTERVAL_MS);
  return () => clearInterval(timer);
}

async function seedStack(stack, standIns) {
  console.log('Creating the sample data…');
  const backend = createStackBackend(stack, standIns);
  await seedData(backend);
  await backend.close();
}

/**
 * Starts everything that `npm run dev` runs, and passes each part's stop function to `onStop`.
 * Resolves to the stack's `urls` and to `exited`, which resolves when a child process ends.
 */
export async function startDevStack(options, onStop) {
  const { basePort, host, bindHost } = options;
  await assertPortsAreFree(basePort);
  const data = await openDataDirectory(options);
  const stack = { basePort, host, bindHost, clockPath: data.clockPath };
  exportStack(stack);

  const standIns = await startStandIns(stack, { ...data, logins: Object.values(TEST_LOGINS) });
  onStop(standIns.close);
  let { isSeeded } = data;
  onStop(() => isSeeded && data.saveGatewayRecords());
  const emulators = await startEmulators({
    basePort,
    bindHost,
    extraArguments: data.emulatorArguments,
    isWatching: true,
    environment: LIGHT_LOAD_ENVIRONMENT,
    onLine: printFunctionProblem,
  });
  onStop(emulators.stop);
  console.log('Starting the emulators and Expo…');
  const expo = startExpo(options);
  onStop(expo.stop);
  await Promise.all([emulators.ready, expo.ready]);

  if (!isSeeded) await seedStack(stack, standIns);
  isSeeded = true;
  await triggerSweep(stack);
  onStop(scheduleSweep(stack));
  onStop(watchBackendSource());
  return { urls: getUrls(stack), exited: Promise.race([emulators.exited, expo.exited]) };
}
