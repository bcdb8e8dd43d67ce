// Files that the signed-in account keeps in the browser, in Cache Storage.
const CACHE_NAME = 'accountFiles';

const getCachePath = (key) => `/${CACHE_NAME}/${key}`;

export async function storeAccountFile(key, { uri }) {
  const cache = await caches.open(CACHE_NAME);
  await cache.put(getCachePath(key), await fetch(uri));
  return uri;
}

export async function findAccountFile(key) {
  const response = await caches.match(getCachePath(key), { cacheName: CACHE_NAME });
  return response ? URL.createObjectURL(await response.blob()) : null;
}

export async function deleteAccountFiles(keyFragment = '') {
  const cache = await caches.open(CACHE_NAME);
  const requests = (await cache.keys()).filter(({ url }) => url.includes(keyFragment));
  await Promise.all(requests.map((request) => cache.delete(request)));
}
