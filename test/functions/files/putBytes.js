/** Sends `body` to an upload link and resolves to the HTTP status. */
export async function putBytes({ url, headers }, body) {
  return (await fetch(url, { method: 'PUT', headers, body })).status;
}
