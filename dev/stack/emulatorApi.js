// The HTTP endpoints that only the emulators have.
import { getUrls } from '../addresses.js';

async function sendRequest(method, url) {
  const response = await fetch(url, { method });
  const body = await response.text();
  if (!response.ok) throw new Error(`${method} ${url} returned ${response.status}: ${body}`);
  return body;
}

function getProjectUrl(emulatorHost, projectId) {
  return `http://${emulatorHost}/emulator/v1/projects/${projectId}`;
}

/** Deletes every Firestore document and Auth user of `projectId`. */
export async function clearProjectData(projectId) {
  const firestoreUrl = getProjectUrl(process.env.FIRESTORE_EMULATOR_HOST, projectId);
  const authUrl = getProjectUrl(process.env.FIREBASE_AUTH_EMULATOR_HOST, projectId);
  await Promise.all([
    sendRequest('DELETE', `${firestoreUrl}/databases/(default)/documents`),
    sendRequest('DELETE', `${authUrl}/accounts`),
  ]);
}

/** Resolves to the composite and collection-group indexes that the queries of `projectId` used. */
export async function fetchUsedIndexes(projectId) {
  const projectUrl = getProjectUrl(process.env.FIRESTORE_EMULATOR_HOST, projectId);
  const url = `${projectUrl}:indexUsage?database=projects/${projectId}/databases/(default)`;
  const { reports = [] } = JSON.parse(await sendRequest('GET', url));
  return reports.map(({ index: { name, queryScope, fields } }) => ({
    collectionGroup: name.match(/collectionGroups\/([^/]+)/)[1],
    queryScope,
    fields: fields.filter(({ fieldPath }) => fieldPath !== '__name__'),
  }));
}

/** The Functions emulator fires no schedule, but serves a scheduled function as `<name>-0`. */
export async function triggerSweep(stack) {
  await sendRequest('POST', `${getUrls(stack).functions}/sweep-0`);
}

/** Starts a process for each HTTP function in `names`, without running its handler. */
export async function warmUpFunctions(stack, names) {
  const { functions } = getUrls(stack);
  await Promise.all(names.map((name) => sendRequest('OPTIONS', `${functions}/${name}`)));
}
