import { getMonth } from './getMonth.js';

export const commands = { getMonth };
