import { DEV_PROJECT_ID } from '../../../dev/addresses.js';
import { startTemporaryStack } from '../../../dev/stack/startTemporaryStack.js';
import { assertIndexesAreDeclared } from '../../support/assertIndexesAreDeclared.js';

export default async function setUpStack() {
  const { stop } = await startTemporaryStack();
  return () => assertIndexesAreDeclared(DEV_PROJECT_ID).finally(stop);
}
