import * as z from 'zod/mini';
import { STATE_BAR_CODES } from '../indianStates.js';

export const stateBar = z.enum(STATE_BAR_CODES, 'choice_required');
