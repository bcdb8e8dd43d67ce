import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { LOOPBACK_HOST, SERVER_NAMES } from '../addresses.js';
import { resolveFromRoot } from './paths.js';
import { StartupError } from './StartupError.js';

const USAGE = 'Usage: npm run dev -- [--port 8100] [--data-directory .dasti] [--reset] [--lan]';
const MIN_PORT = 1024;
const MAX_PORT = 65536 - SERVER_NAMES.length;

function parseFlags(args) {
  const options = {
    port: { type: 'string', default: '8100' },
    'data-directory': { type: 'string', default: resolveFromRoot('.dasti') },
    reset: { type: 'boolean', default: false },
    lan: { type: 'boolean', default: false },
  };
  try {
    return parseArgs({ args, options }).values;
  } catch (error) {
    throw new StartupError(`${error.message}. ${USAGE}`);
  }
}

function findLanAddress(interfaces) {
  const lanInterface = Object.values(interfaces)
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!lanInterface) throw new StartupError('--lan found no network. Connect to Wi-Fi first.');
  return lanInterface.address;
}

/** Parses the arguments of `npm run dev`. Only `--lan` binds a server beyond loopback. */
export function parseOptions(args, interfaces = networkInterfaces()) {
  const flags = parseFlags(args);
  const basePort = Number(flags.port);
  if (!Number.isInteger(basePort) || basePort < MIN_PORT || basePort > MAX_PORT) {
    throw new StartupError(`--port must be an integer from ${MIN_PORT} to ${MAX_PORT}.`);
  }
  const network = flags.lan
    ? { host: findLanAddress(interfaces), bindHost: '0.0.0.0', expoHostFlag: '--lan' }
    : { host: LOOPBACK_HOST, bindHost: LOOPBACK_HOST, expoHostFlag: '--localhost' };
  return { basePort, ...network, dataDirectory: flags['data-directory'], shouldReset: flags.reset };
}
