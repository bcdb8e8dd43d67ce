import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

/**
 * Opens the directory that keeps a stack's data between runs. The gateway records are first saved
 * after seeding and the emulators' data at shutdown, so data that lacks either one is discarded.
 */
export async function openDataDirectory({ dataDirectory, shouldReset }) {
  const paths = {
    emulatorDirectory: path.resolve(dataDirectory, 'emulators'),
    bucketDirectory: path.resolve(dataDirectory, 'bucket'),
    gatewayPath: path.resolve(dataDirectory, 'gateway.json'),
    clockPath: path.resolve(dataDirectory, 'clock-offset'),
  };
  const isSeeded = !shouldReset && [paths.emulatorDirectory, paths.gatewayPath].every(existsSync);
  if (!isSeeded) {
    for (const entry of Object.values(paths)) await rm(entry, { recursive: true, force: true });
    await mkdir(dataDirectory, { recursive: true });
  }

  const gatewayRecords = isSeeded ? JSON.parse(await readFile(paths.gatewayPath, 'utf8')) : {};
  const importArguments = isSeeded ? ['--import', paths.emulatorDirectory] : [];
  return {
    isSeeded,
    bucketDirectory: paths.bucketDirectory,
    clockPath: paths.clockPath,
    emulatorArguments: [...importArguments, '--export-on-exit', paths.emulatorDirectory],
    gatewayRecords,
    saveGatewayRecords: () => writeFile(paths.gatewayPath, JSON.stringify(gatewayRecords)),
  };
}
