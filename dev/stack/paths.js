import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

export function resolveFromRoot(relativePath) {
  return fileURLToPath(new URL(`../../${relativePath}`, import.meta.url));
}

export function readProjectJson(relativePath) {
  return JSON.parse(readFileSync(resolveFromRoot(relativePath), 'utf8'));
}
