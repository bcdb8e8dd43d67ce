import * as z from 'zod/mini';
import { STATE_CODES } from '../indianStates.js';

export const stateCode = z.enum(STATE_CODES, 'choice_required');
