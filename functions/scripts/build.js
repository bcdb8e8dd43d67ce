import path from 'node:path';
import { bundleFunctions } from './bundleFunctions.js';

await bundleFunctions({
  entryPath: path.join(import.meta.dirname, '../index.js'),
  outputDirectory: path.join(import.meta.dirname, '../dist'),
});
