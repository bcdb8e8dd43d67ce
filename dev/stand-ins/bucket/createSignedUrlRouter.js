import { buffer } from 'node:stream/consumers';
import { Router } from 'express';
import { BucketError } from './BucketError.js';
import { verifySignedRequest } from './verifySignedRequest.js';

const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Methods': 'GET, PUT',
  'Access-Control-Allow-Headers':
    'content-type, x-goog-content-length-range, x-goog-if-generation-match',
};

function assertLengthInRange(byteCount, range = '0,Infinity') {
  const [minBytes, maxBytes] = range.split(',').map(Number);
  if (byteCount < minBytes) throw new BucketError(400, 'EntityTooSmall');
  if (byteCount > maxBytes) throw new BucketError(400, 'EntityTooLarge');
}

/** The part of the XML API that signed URLs reach. */
export function createSignedUrlRouter({ store, publicKey, clock }) {
  const router = Router();
  router
    .route('/:bucket/*nameSegments')
    .all((request, response, next) => {
      response.set(CORS_HEADERS);
      if (request.method === 'OPTIONS') return response.end();
      verifySignedRequest(request, { publicKey, clock });
      next();
    })
    .get(({ params, query }, response) => {
      const object = store.getObject(params.nameSegments.join('/'));
      response.setHeader('Content-Type', query['response-content-type'] ?? object.contentType);
      response.setHeader('Content-Disposition', query['response-content-disposition'] ?? 'inline');
      response.setHeader('Cache-Control', 'private, max-age=0');
      response.end(store.readBytes(object));
    })
    .put(async (request, response) => {
      const bytes = await buffer(request);
      assertLengthInRange(bytes.length, request.get('x-goog-content-length-range'));
      store.putObject({
        name: request.params.nameSegments.join('/'),
        bytes,
        contentType: request.get('content-type'),
        ifGenerationMatch: request.get('x-goog-if-generation-match'),
      });
      response.end();
    });
  return router;
}
