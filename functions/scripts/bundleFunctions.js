import { readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';

const FUNCTIONS_DIRECTORY = path.dirname(import.meta.dirname);

/** Every cold start needs these, and Node spends about 100 ms on loading their many small files. */
const INLINED_PACKAGE_NAMES = ['@dasti/domain', 'zod'];

/** Replaces `outputDirectory` with a bundle of `entryPath`. Each `import()` stays a separate file. */
export async function bundleFunctions({ entryPath, outputDirectory }) {
  const { dependencies } = JSON.parse(
    await readFile(path.join(FUNCTIONS_DIRECTORY, 'package.json')),
  );
  await rm(outputDirectory, { recursive: true, force: true });
  await build({
    entryPoints: {
      index: entryPath,
      pdfWorker: path.join(FUNCTIONS_DIRECTORY, 'src/files/pdfWorker.js'),
    },
    outdir: outputDirectory,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    external: Object.keys(dependencies).filter((name) => !INLINED_PACKAGE_NAMES.includes(name)),
  });
}
