import { redirectMetadataRequests } from '../../dev/loopback.js';
import { reservePortBlock } from '../../dev/stack/ports.js';
import { LIGHT_LOAD_ENVIRONMENT, startEmulators } from '../../dev/stack/startEmulators.js';

let emulators = null;

/** Starts the Auth and Firestore emulators, unless the environment names running ones. */
export async function ensureEmulators({ environment } = {}) {
  if (process.env.FIRESTORE_EMULATOR_HOST) {
    if (!process.env.FIREBASE_AUTH_EMULATOR_HOST) {
      throw new Error('FIRESTORE_EMULATOR_HOST is set without FIREBASE_AUTH_EMULATOR_HOST.');
    }
    redirectMetadataRequests();
    return;
  }
  const basePort = await reservePortBlock();
  emulators = await startEmulators({ names: ['auth', 'firestore'], basePort, environment });
  await emulators.ready;
}

export function setup() {
  return ensureEmulators({ environment: LIGHT_LOAD_ENVIRONMENT });
}

export async function teardown() {
  await emulators?.stop();
}
