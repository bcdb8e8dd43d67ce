import { openDispute } from './openDispute.js';
import { resolveDispute } from './resolveDispute.js';
import { withdrawDispute } from './withdrawDispute.js';

export const commands = { openDispute, resolveDispute, withdrawDispute };
