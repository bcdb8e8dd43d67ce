import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { LOOPBACK_HOST } from '../addresses.js';
import { bundleDevFunctions } from './bundleDevFunctions.js';
import { warmUpFunctions } from './emulatorApi.js';
import { printFunctionProblem } from './emulatorOutput.js';
import { reservePortBlock } from './ports.js';
import { exportStack } from './stack.js';
import { LIGHT_LOAD_ENVIRONMENT, startEmulators } from './startEmulators.js';
import { exportWebApp, serveWebApp } from './webApp.js';

const SIGN_IN_FUNCTION_NAMES = ['health', 'requestCode', 'verifyCode'];

/**
 * Starts empty emulators with fresh bundles of the functions and the web app, on ports and
 * directories that no other run uses. The caller starts the stand-ins.
 * Resolves to `{ stack, stop }`.
 */
export async function startTemporaryStack() {
  const directory = await mkdtemp(path.join(os.tmpdir(), 'dasti-stack-'));
  const exportDirectory = path.join(directory, 'web');
  const stack = {
    basePort: await reservePortBlock(),
    host: LOOPBACK_HOST,
    bindHost: LOOPBACK_HOST,
    clockPath: path.join(directory, 'clock-offset'),
  };
  exportStack(stack);
  const functionsBundle = await bundleDevFunctions();
  const emulators = await startEmulators({
    basePort: stack.basePort,
    functionsSource: functionsBundle.source,
    environment: LIGHT_LOAD_ENVIRONMENT,
    onLine: printFunctionProblem,
  });
  const webServer = await serveWebApp(stack, exportDirectory);

  async function stopStack() {
    await Promise.all([emulators.stop(), webServer.close()]);
    await functionsBundle.remove();
    await rm(directory, { recursive: true, force: true });
  }

  try {
    await Promise.all([
      exportWebApp(exportDirectory),
      emulators.ready.then(() => warmUpFunctions(stack, SIGN_IN_FUNCTION_NAMES)),
    ]);
  } catch (error) {
    await stopStack();
    throw error;
  }
  return { stack, stop: stopStack };
}
