// A stack is one set of emulators and stand-ins, described by `{ basePort, host, bindHost,
// clockPath }`. Clients address it by `host`, and its servers listen on `bindHost`.
import { getPorts, getUrls } from '../addresses.js';
import { DEV_SETTINGS } from '../settings.js';
import { createLoopbackMailer } from '../stand-ins/createLoopbackMailer.js';
import { createSharedClock } from '../stand-ins/createSharedClock.js';

/** Makes `stack` available to `readStack` in every process that this one starts afterwards. */
export function exportStack(stack) {
  process.env.DASTI_STACK = JSON.stringify(stack);
}

export function readStack() {
  return JSON.parse(process.env.DASTI_STACK);
}

/** The backend dependencies that are the same in every process of `stack`. */
export function createStackDependencies(stack) {
  return {
    mailer: createLoopbackMailer(getPorts(stack.basePort).smtp),
    clock: createSharedClock(stack.clockPath),
    settings: { ...DEV_SETTINGS, appUrl: getUrls(stack).app },
  };
}
