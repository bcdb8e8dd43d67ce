import { requestCode } from './requestCode.js';
import { verifyCode } from './verifyCode.js';

export const commands = { requestCode, verifyCode };
