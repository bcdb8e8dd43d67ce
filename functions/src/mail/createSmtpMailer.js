import { createRequire } from 'node:module';
import { SECOND_MS } from '@dasti/domain/durations';

const require = createRequire(import.meta.url);

const IMPLICIT_TLS_PORT = 465;

/** Nodemailer's defaults are minutes long, which is longer than a sign-in request may take. */
const TIMEOUTS = {
  connectionTimeout: 10 * SECOND_MS,
  greetingTimeout: 10 * SECOND_MS,
  socketTimeout: 20 * SECOND_MS,
};

/** Nodemailer transport options that send nothing, credentials included, without TLS. */
function buildTlsTransport({ host, port, user, password }) {
  return {
    host,
    port,
    secure: port === IMPLICIT_TLS_PORT,
    requireTLS: true,
    auth: { user, pass: password },
  };
}

/**
 * The mail interface: `send` resolves once the SMTP `server` has accepted the message. TLS is
 * required unless the caller passes its own Nodemailer `transport` options.
 */
export function createSmtpMailer({ fromAddress, server, transport = buildTlsTransport(server) }) {
  return {
    async send({ to, subject, text }) {
      // Loaded on first use. The CommonJS build takes half the time of the ES module build.
      const nodemailer = require('nodemailer');
      await nodemailer.createTransport({ ...TIMEOUTS, ...transport }).sendMail({
        from: { name: 'Dasti', address: fromAddress },
        to: { name: '', address: to },
        subject,
        text,
      });
    },
  };
}
