import { buffer } from 'node:stream/consumers';
import { json, Router } from 'express';

/** Splits a `multipart/related` upload into its two parts: the object resource and the media. */
async function readMultipartUpload(request) {
  const [, boundary] = request.get('content-type').match(/boundary=(.+)$/);
  const parts = (await buffer(request)).toString('latin1').split(`--${boundary}`).slice(1, 3);
  const [resourceJson, bytes] = parts.map((part) =>
    Buffer.from(part.slice(part.indexOf('\r\n\r\n') + 4, -'\r\n'.length), 'latin1'),
  );
  return { resource: JSON.parse(resourceJson), bytes };
}

/** The JSON API calls that the functions make. Like the Firebase emulators, it needs no token. */
export function createJsonApiRouter(store) {
  const router = Router();

  router.get('/storage/v1/b/:bucket/o', ({ query }, response) => {
    const { prefix = '', pageToken = '', maxResults = 1000 } = query;
    const matches = store.listObjects(prefix).filter(({ name }) => name > pageToken);
    const items = matches.slice(0, Number(maxResults));
    const nextPageToken = matches.length > items.length ? items.at(-1).name : undefined;
    response.json({ items, nextPageToken });
  });

  router
    .route('/storage/v1/b/:bucket/o/:name')
    .get(({ params, query }, response) => {
      const object = store.getObject(params.name, query.generation);
      if (query.alt !== 'media') return response.json(object);
      response.setHeader('x-goog-generation', object.generation);
      response.setHeader('x-goog-hash', `crc32c=${object.crc32c},md5=${object.md5Hash}`);
      response.setHeader('x-goog-stored-content-encoding', 'identity');
      response.end(store.readBytes(object));
    })
    .delete(({ params, query }, response) => {
      store.deleteObject(store.getObject(params.name, query.generation));
      response.status(204).end();
    });

  router.post(
    '/storage/v1/b/:bucket/o/:name/rewriteTo/b/:destinationBucket/o/:destinationName',
    json(),
    ({ params, query, body = {} }, response) => {
      const source = store.getObject(params.name, query.sourceGeneration);
      const { contentType, metadata } = Object.keys(body).length > 0 ? body : source;
      const resource = store.putObject({
        name: params.destinationName,
        bytes: store.readBytes(source),
        contentType,
        metadata,
        ifGenerationMatch: query.ifGenerationMatch,
      });
      response.json({ done: true, resource });
    },
  );

  router.post('/upload/storage/v1/b/:bucket/o', async (request, response) => {
    const { name, ifGenerationMatch } = request.query;
    const { resource, bytes } = await readMultipartUpload(request);
    response.json(store.putObject({ ...resource, name, bytes, ifGenerationMatch }));
  });

  return router;
}
