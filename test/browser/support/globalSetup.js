import { startTemporaryStack } from '../../../dev/stack/startTemporaryStack.js';

export default async function setUpStack() {
  const { stop } = await startTemporaryStack();
  return stop;
}
