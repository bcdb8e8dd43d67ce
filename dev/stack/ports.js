import { once } from 'node:events';
import net from 'node:net';
import { getPorts, LOOPBACK_HOST, SERVER_NAMES } from '../addresses.js';

// Below the ephemeral range, so that no outgoing connection takes a port of a reserved block.
const FIRST_TEST_PORT = 21000;
const LAST_TEST_PORT = 27000;

/** Resolves to a listening server, or to null when `port` is in use. */
async function tryListen(port) {
  const server = net.createServer().listen(port, LOOPBACK_HOST).unref();
  try {
    await once(server, 'listening');
    return server;
  } catch (error) {
    if (error.code === 'EADDRINUSE') return null;
    throw error;
  }
}

/** Resolves to the first port of the block at `basePort` that is in use, or to null. */
export async function findBusyPort(basePort) {
  for (const port of Object.values(getPorts(basePort))) {
    const server = await tryListen(port);
    if (!server) return port;
    await once(server.close(), 'close');
  }
  return null;
}

/**
 * Resolves to the base port of a free block. The port before the block stays bound as a lock until
 * this process exits, so concurrent runs never choose the same block.
 */
export async function reservePortBlock() {
  const stride = SERVER_NAMES.length + 1;
  for (let lockPort = FIRST_TEST_PORT; lockPort < LAST_TEST_PORT; lockPort += stride) {
    const lock = await tryListen(lockPort);
    if (lock && (await findBusyPort(lockPort + 1)) === null) return lockPort + 1;
    lock?.close();
  }
  throw new Error(`No free port block between ${FIRST_TEST_PORT} and ${LAST_TEST_PORT}.`);
}
