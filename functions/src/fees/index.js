import { setCourtFeeCap } from './setCourtFeeCap.js';
import { setServiceFee } from './setServiceFee.js';

export const commands = { setCourtFeeCap, setServiceFee };
