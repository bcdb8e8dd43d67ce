import { afterEach, beforeEach, expect, test } from 'vitest';
import { LOOPBACK_HOST } from '../../dev/addresses.js';
import { createLoopbackMailer } from '../../dev/stand-ins/createLoopbackMailer.js';
import { startMailServer } from '../../dev/stand-ins/startMailServer.js';
import { createSmtpMailer } from '../../functions/src/mail/createSmtpMailer.js';

const MESSAGE = { to: 'runner@dasti.test', subject: 'रसीद मिल गई', text: 'भुगतान ₹389.40\n' };

let mailServer;

beforeEach(async () => {
  mailServer = await startMailServer({ port: 0 });
});

afterEach(() => mailServer.close());

test('the default transport sends nothing to a server without TLS', async () => {
  const server = { host: LOOPBACK_HOST, port: mailServer.port, user: 'dasti', password: 'secret' };
  const mailer = createSmtpMailer({ fromAddress: 'no-reply@dasti.test', server });

  await expect(mailer.send(MESSAGE)).rejects.toMatchObject({ code: 'ETLS' });
  expect(mailServer.messages).toEqual([]);
});

test('a transport that the entry passes in delivers Hindi text unchanged', async () => {
  await createLoopbackMailer(mailServer.port).send(MESSAGE);

  expect(mailServer.messages).toEqual([MESSAGE]);
});
