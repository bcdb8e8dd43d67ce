// Files that the signed-in account keeps in the browser, in Cache Storage.
const CACHE_NAME = 'accountFiles';

function getCacheKey(path) {
  return new URL(`/${CACHE_NAME}/${path}/`, window.location.origin).href;
}

export async function keepAccountFile(path, { uri }) {
  const cache = await caches.open(CACHE_NAME);
  await cache.put(getCacheKey(path), await fetch(uri));
  return uri;
}

export async function findAccountFile(path) {
  const response = await caches.match(getCacheKey(path), { cacheName: CACHE_NAME });
  return response ? URL.createObjectURL(await response.blob()) : null;
}

export async function deleteAccountFiles(path) {
  const cache = await caches.open(CACHE_NAME);
  const requests = await cache.keys();
  const matches = path ? requests.filter(({ url }) => url.startsWith(getCacheKey(path))) : requests;
  await Promise.all(matches.map((request) => cache.delete(request)));
}
