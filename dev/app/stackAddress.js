import { resolveLocalhost } from '../addresses';
import { getServingAddress } from './getServingAddress';

const [host, port] = getServingAddress().split(':');

/** The app is served on its stack's base port, so one bundle works with any stack. */
export const stackAddress = { host: resolveLocalhost(host), basePort: Number(port) };
