// The REST endpoints that only the emulators have.

async function requestEmulator(host, resourcePath, method) {
  const url = `http://${host}/emulator/v1/projects/${resourcePath}`;
  const response = await fetch(url, { method });
  if (!response.ok)
    throw new Error(`${method} ${url}: ${response.status} ${await response.text()}`);
  return response.json();
}

/** Deletes every Firestore document and Auth user of `projectId`. */
export async function clearProjectData(projectId) {
  const { FIRESTORE_EMULATOR_HOST, FIREBASE_AUTH_EMULATOR_HOST } = process.env;
  await Promise.all([
    requestEmulator(
      FIRESTORE_EMULATOR_HOST,
      `${projectId}/databases/(default)/documents`,
      'DELETE',
    ),
    requestEmulator(FIREBASE_AUTH_EMULATOR_HOST, `${projectId}/accounts`, 'DELETE'),
  ]);
}
