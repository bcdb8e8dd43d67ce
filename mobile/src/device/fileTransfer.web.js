/** Uses XMLHttpRequest, because `fetch` reports no upload progress. */
export async function putFile(uri, { url, headers }, { signal, onProgress }) {
  const blob = await (await fetch(uri)).blob();
  signal.throwIfAborted();
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('PUT', url);
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    request.upload.onprogress = ({ loaded }) => onProgress(loaded);
    request.onload = () => resolve(request.status);
    request.onerror = () => reject(new Error('The PUT request failed with a network error.'));
    request.onabort = () => reject(signal.reason);
    signal.addEventListener('abort', () => request.abort());
    request.send(blob);
  });
}

/** Resolves to an object URL. A browser may be shared, so it keeps no download for offline use. */
export async function downloadFile({ url }) {
  const response = await fetch(url, { cache: 'no-store' });
  if (!response.ok) throw new Error(`The GET request failed with status ${response.status}.`);
  return URL.createObjectURL(await response.blob());
}
