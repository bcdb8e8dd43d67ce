// The bucket's `{ url, credentials }`, which the processes of a stack share as they do its clock.
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

function getAccessPath({ clockPath }) {
  return path.join(path.dirname(clockPath), 'bucket-access.json');
}

export function writeBucketAccess(stack, access) {
  writeFileSync(getAccessPath(stack), JSON.stringify(access));
}

export function readBucketAccess(stack) {
  return JSON.parse(readFileSync(getAccessPath(stack), 'utf8'));
}
