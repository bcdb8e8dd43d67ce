import { generateKeyPair } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import express from 'express';
import { LOOPBACK_HOST } from '../../addresses.js';
import { startHttpServer } from '../../stack/startHttpServer.js';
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
export async function startBucketServer({ port = 0, host = LOOPBACK_HOST, clock, directory }) {
  keyPairPromise ??= promisify(generateKeyPair)('rsa', { modulusLength: 2048 });
  const { publicKey, privateKey } = await keyPairPromise;
  const storeDirectory = directory ?? (await mkdtemp(path.join(tmpdir(), 'dasti-bucket-')));
  const store = createObjectStore({ directory: storeDirectory, clock });

  const app = express()
    .use(createJsonApiRouter(store))
    .use(createSignedUrlRouter({ store, publicKey, clock }))
    .use(sendError);
  const server = await startHttpServer(app, { port, host });

  return {
    url: `http://${host}:${server.port}`,
    credentials: {
      client_email: 'stand-in-bucket@dasti.invalid',
      private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    },
    async close() {
      await server.close();
      if (!directory) await rm(storeDirectory, { recursive: true });
    },
  };
}
