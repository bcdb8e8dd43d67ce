import { announceTask } from './announceTask.js';
import { mailNotice, pushNotice } from './deliverNotice.js';
import { recordOperatorNotices } from './recordOperatorNotices.js';

export const jobs = { pushNotice, mailNotice, recordOperatorNotices, announceTask };
