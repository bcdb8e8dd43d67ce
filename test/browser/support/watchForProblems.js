import { LOOPBACK_HOST, resolveLocalhost } from '../../../dev/addresses.js';

/** Chromium's own line for a request that was refused (4xx, 503) or cut. A 500 is a failure. */
const FAILED_REQUEST_PATTERN =
  /^Failed to load resource: (net::ERR_|the server responded with a status of (4\d\d|503))/;

/**
 * Firestore's SDK loads this image to test the connection after a request fails. The hosting
 * Content-Security-Policy blocks it inside the browser, which Chromium reports as a request.
 */
const FIRESTORE_PROBE_URL = 'www.google.com/images/cleardot.gif';

/**
 * Appends to `problems` each console error, uncaught error and request to another host. Returns a
 * cleanup function.
 */
export function watchForProblems(context, problems) {
  const addProblem = (problem) => {
    if (!problem.includes(FIRESTORE_PROBE_URL)) problems.push(problem);
  };
  const listeners = Object.entries({
    request(request) {
      const { protocol, hostname } = new URL(request.url());
      if (protocol.startsWith('http') && resolveLocalhost(hostname) !== LOOPBACK_HOST) {
        addProblem(`Request to another host: ${request.url()}`);
      }
    },
    console(message) {
      if (message.type() === 'error' && !FAILED_REQUEST_PATTERN.test(message.text())) {
        addProblem(`Console error: ${message.text()}`);
      }
    },
    weberror: (webError) => problems.push(`Uncaught error: ${webError.error().stack}`),
  });
  for (const [eventName, listener] of listeners) context.on(eventName, listener);
  return () => {
    for (const [eventName, listener] of listeners) context.off(eventName, listener);
  };
}
