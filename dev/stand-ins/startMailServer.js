import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST } from '../addresses.js';

/** Starts an SMTP server without TLS or authentication that appends what it gets to `messages`. */
export async function startMailServer({ port }) {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    // The default is a pause of 100 ms on every connection, to detect spam clients.
    greetingDelay: 0,
    closeTimeout: 1,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject, text }) => {
        messages.push(...envelope.rcptTo.map(({ address }) => ({ to: address, subject, text })));
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', (error) => console.warn(`SMTP server: ${error.message}`));
  const server = smtpServer.listen(port, LOOPBACK_HOST);
  await once(server, 'listening');
  return {
    messages,
    port: server.address().port,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
