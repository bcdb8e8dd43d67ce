import { randomUUID } from 'node:crypto';
import { copyFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { bundleFunctions } from '../../functions/scripts/bundleFunctions.js';
import { resolveFromRoot } from './paths.js';

/**
 * Bundles `dev/functions` as a deployment bundles `functions`. Resolves to `{ source, remove }`,
 * where `source` is the bundle's directory relative to the project's root.
 */
export async function bundleDevFunctions() {
  // From here the bundle resolves the packages of `functions`, and no deployment uploads it.
  const source = `functions/node_modules/.cache/${randomUUID()}`;
  const directory = resolveFromRoot(source);
  await bundleFunctions({
    entryPath: resolveFromRoot('dev/functions/index.js'),
    outputDirectory: directory,
  });
  await copyFile(
    resolveFromRoot('dev/functions/package.json'),
    path.join(directory, 'package.json'),
  );
  return { source, remove: () => rm(directory, { recursive: true }) };
}
