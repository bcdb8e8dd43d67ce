import * as SecureStore from 'expo-secure-store';
import pLimit from 'p-limit';

// Some iOS releases refuse a value above 2048 bytes. A code point takes at most 4 bytes.
const CHUNK_PATTERN = /[\s\S]{1,500}/gu;

// Excludes the session from backups, and lets a token refresh finish after the screen locks.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const runSerially = pLimit(1);

/** SecureStore keys allow only letters, digits, ".", "-" and "_". Firebase's contain ":" and "[". */
function encodeKey(key) {
  return key.replace(/[^A-Za-z0-9-]/g, (character) => `_${character.charCodeAt(0)}_`);
}

function getChunkKeys(key, manifest) {
  if (!manifest) return [];
  return Array.from(
    { length: manifest.chunkCount },
    (_, index) => `${encodeKey(key)}.${manifest.slot}.${index}`,
  );
}

async function readManifest(key) {
  return JSON.parse(await SecureStore.getItemAsync(encodeKey(key), OPTIONS));
}

function deleteChunks(key, manifest) {
  return Promise.all(
    getChunkKeys(key, manifest).map((chunkKey) => SecureStore.deleteItemAsync(chunkKey, OPTIONS)),
  );
}

async function readValue(key) {
  const manifest = await readManifest(key);
  if (!manifest) return null;
  const chunks = await Promise.all(
    getChunkKeys(key, manifest).map((chunkKey) => SecureStore.getItemAsync(chunkKey, OPTIONS)),
  );
  return chunks.includes(null) ? null : chunks.join('');
}

/** Fills the unused slot and then switches the manifest, so a crash leaves the old value whole. */
async function writeValue(key, value) {
  const previousManifest = await readManifest(key);
  const chunks = value.match(CHUNK_PATTERN) ?? [];
  const manifest = { slot: previousManifest?.slot === 0 ? 1 : 0, chunkCount: chunks.length };
  await Promise.all(
    getChunkKeys(key, manifest).map((chunkKey, index) =>
      SecureStore.setItemAsync(chunkKey, chunks[index], OPTIONS),
    ),
  );
  await SecureStore.setItemAsync(encodeKey(key), JSON.stringify(manifest), OPTIONS);
  await deleteChunks(key, previousManifest);
}

async function deleteValue(key) {
  await deleteChunks(key, await readManifest(key));
  await SecureStore.deleteItemAsync(encodeKey(key), OPTIONS);
}

/** AsyncStorage's interface on the Keychain or Keystore, for any key and any length of string. */
export const credentialStorage = {
  getItem: (key) => runSerially(readValue, key),
  setItem: (key, value) => runSerially(writeValue, key, value),
  removeItem: (key) => runSerially(deleteValue, key),
};
