/** Returns the `host:port` that served this page. */
export function getServingAddress() {
  return window.location.host;
}
