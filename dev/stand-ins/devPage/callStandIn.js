// Imported by the dev app and the dev page as well as by Node, so it uses no Node API.

/** Calls `methodPath`, such as `gateway/refund`, on the stand-in server at `serverUrl`. */
export async function callStandIn(serverUrl, methodPath, ...args) {
  const response = await fetch(`${serverUrl}/rpc/${methodPath}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(args),
  });
  const { result, errorMessage } = await response.json();
  if (!response.ok) throw new Error(errorMessage);
  return result;
}
