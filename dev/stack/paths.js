import { fileURLToPath } from 'node:url';

export function resolveFromRoot(relativePath) {
  return fileURLToPath(new URL(`../../${relativePath}`, import.meta.url));
}
