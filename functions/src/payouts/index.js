import { getPayoutCsvLink } from './getPayoutCsvLink.js';
import { listOwed } from './listOwed.js';
import { markPayoutPaid } from './markPayoutPaid.js';
import { releasePayout } from './releasePayout.js';
import { startPayout } from './startPayout.js';

export const commands = { getPayoutCsvLink, listOwed, markPayoutPaid, releasePayout, startPayout };
