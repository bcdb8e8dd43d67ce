import { writeFileSync } from 'node:fs';
import { buildFunctionsLock } from '../deployment/buildFunctionsLock.js';
import { readProjectJson, resolveFromRoot } from '../stack/paths.js';

const lock = buildFunctionsLock(readProjectJson('package-lock.json'));
writeFileSync(resolveFromRoot('functions/package-lock.json'), `${JSON.stringify(lock, null, 2)}\n`);
