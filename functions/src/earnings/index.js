import { claimCourtFee } from './claimCourtFee.js';
import { getSummary } from './getSummary.js';
import { setUpiId } from './setUpiId.js';

export const commands = { claimCourtFee, getSummary, setUpiId };
