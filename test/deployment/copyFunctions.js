import { cpSync, existsSync } from 'node:fs';
import path from 'node:path';
import { resolveDependencyLocations } from '../../dev/deployment/buildFunctionsLock.js';
import { readProjectJson, resolveFromRoot } from '../../dev/stack/paths.js';

/**
 * Copies `functions/` to `outputDirectory` with only the packages of its lock file. They come from
 * the workspace's `node_modules`, because `npm ci` would need the network.
 */
export function copyFunctions(outputDirectory) {
  const rootLocations = resolveDependencyLocations(readProjectJson('package-lock.json').packages);
  for (const [location, rootLocation] of Object.entries(rootLocations)) {
    // The lock file also lists the optional binaries of other platforms.
    if (!existsSync(resolveFromRoot(rootLocation))) continue;
    cpSync(resolveFromRoot(rootLocation), path.join(outputDirectory, location), {
      recursive: true,
      dereference: true,
      filter: (source) => !/\/node_modules$|\.(map|[cm]?ts)$/.test(source),
    });
  }
}
