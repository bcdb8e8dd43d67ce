import { createSmtpMailer } from '../../functions/src/mail/createSmtpMailer.js';
import { LOOPBACK_HOST } from '../addresses.js';

/** The production mailer with a plain-text transport to `startMailServer`. */
export function createLoopbackMailer(port) {
  return createSmtpMailer({
    fromAddress: 'no-reply@dasti.test',
    transport: { host: LOOPBACK_HOST, port },
  });
}
