import { symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { getPorts, LOOPBACK_HOST } from '../addresses.js';
import { readProjectJson, resolveFromRoot } from './paths.js';

/** A Firebase config cannot name a file above its own directory, so these are linked beside it. */
const LINKED_PATHS = ['bench', 'dev', 'firestore.rules', 'functions', 'node_modules'];

/** Only the emulators that the app calls bind to `bindHost`. */
export function getEmulatorAddresses({ basePort, bindHost }) {
  const ports = getPorts(basePort);
  return {
    auth: { host: bindHost, port: ports.auth },
    firestore: { host: bindHost, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
    functions: { host: bindHost, port: ports.functions },
    hub: { host: LOOPBACK_HOST, port: ports.hub },
    logging: { host: LOOPBACK_HOST, port: ports.logging },
    eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
    tasks: { host: LOOPBACK_HOST, port: ports.tasks },
  };
}

/** Writes `firebase.dev.json`, with one stack's addresses, as the `firebase.json` of `directory`. */
export async function writeEmulatorConfig(
  directory,
  { basePort, bindHost, functionsSource, isWatching },
) {
  const config = readProjectJson('firebase.dev.json');
  Object.assign(config.emulators, getEmulatorAddresses({ basePort, bindHost }));
  if (functionsSource) config.functions.source = functionsSource;
  if (!isWatching) config.functions.ignore = ['*.js'];
  await writeFile(path.join(directory, 'firebase.json'), JSON.stringify(config));
  for (const name of LINKED_PATHS) await symlink(resolveFromRoot(name), path.join(directory, name));
}
