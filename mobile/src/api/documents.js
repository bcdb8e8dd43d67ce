import { getConnection } from '../store/environment';

/** Writes `fields` into a document that the user owns. Resolves when the server has stored them. */
export async function mergeDocument(path, fields) {
  const client = await getConnection().loadFirestoreClient();
  await client.mergeDocument(path, fields);
}
