import { generateKeyPair } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import express from 'express';
import { createJsonApiRouter } from './createJsonApiRouter.js';
import { createObjectStore } from './createObjectStore.js';
import { createSignedUrlRouter } from './createSignedUrlRouter.js';

let keyPairPromise = null;

function sendError(error, _request, response, next) {
  if (response.headersSent) return next(error);
  const { status = 500, message } = error;
  response.status(status).json({ error: { code: status, message } });
}

/**
 * Starts a stand-in for Cloud Storage with a signing key generated once for this process. Objects
 * persist in `directory`; without one they are deleted by `close()`.
 */
export async function startBucketServer({ port = 0, host = '127.0.0.1', clock, directory }) {
  keyPairPromise ??= promisify(generateKeyPair)('rsa', { modulusLength: 2048 });
  const { publicKey, privateKey } = await keyPairPromise;
  const storeDirectory = directory ?? (await mkdtemp(path.join(tmpdir(), 'dasti-bucket-')));
  const store = createObjectStore({ directory: storeDirectory, clock });

  const server = express()
    .use(createJsonApiRouter(store))
    .use(createSignedUrlRouter({ store, publicKey, clock }))
    .use(sendError)
    .listen(port, host);
  // Node's 5 s default closes idle connections while a busy client is about to reuse them.
  server.keepAliveTimeout = 0;
  await once(server, 'listening');

  return {
    url: `http://${host}:${server.address().port}`,
    credentials: {
      client_email: 'stand-in-bucket@dasti.invalid',
      private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    },
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
      if (!directory) await rm(storeDirectory, { recursive: true });
    },
  };
}
