import { createHash } from 'node:crypto';
import { mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { CRC32C } from '@google-cloud/storage';
import { BucketError } from './BucketError.js';

function computeChecksums(bytes) {
  const crc32c = new CRC32C();
  crc32c.update(bytes);
  return { crc32c: crc32c.toString(), md5Hash: createHash('md5').update(bytes).digest('base64') };
}

function loadObjects(directory) {
  const objects = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')));
  return new Map(objects.map((object) => [object.name, object]));
}

/**
 * Stores each object in `directory` as its bytes and its JSON API resource. Every method is
 * synchronous, which makes a precondition check and its write atomic.
 */
export function createObjectStore({ directory, clock }) {
  mkdirSync(directory, { recursive: true });
  const objects = loadObjects(directory);
  const getPath = (object, extension) => path.join(directory, `${object.generation}.${extension}`);
  let lastGeneration = Date.now() * 1000;

  function getObject(name, generation) {
    const object = objects.get(name);
    if (!object || (generation && generation !== object.generation)) {
      throw new BucketError(404, 'NoSuchKey');
    }
    return object;
  }

  function deleteObject(object) {
    objects.delete(object.name);
    rmSync(getPath(object, 'json'));
    rmSync(getPath(object, 'bin'));
  }

  function putObject({ name, bytes, contentType, metadata, ifGenerationMatch }) {
    const existing = objects.get(name);
    if (ifGenerationMatch && ifGenerationMatch !== (existing?.generation ?? '0')) {
      throw new BucketError(412, 'PreconditionFailed');
    }
    if (existing) deleteObject(existing);
    lastGeneration += 1;
    const object = {
      name,
      generation: String(lastGeneration),
      size: String(bytes.length),
      contentType: contentType ?? 'application/octet-stream',
      timeCreated: new Date(clock.now()).toISOString(),
      metadata,
      ...computeChecksums(bytes),
    };
    writeFileSync(getPath(object, 'bin'), bytes);
    writeFileSync(getPath(object, 'json'), JSON.stringify(object));
    objects.set(name, object);
    return object;
  }

  function listObjects(prefix) {
    const names = [...objects.keys()].filter((name) => name.startsWith(prefix));
    return names.sort().map((name) => objects.get(name));
  }

  const readBytes = (object) => readFileSync(getPath(object, 'bin'));

  return { getObject, putObject, deleteObject, listObjects, readBytes };
}
