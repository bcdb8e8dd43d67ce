import './stayOnLoopback.js';
import { createFunctions } from '@dasti/functions/src/createFunctions.js';
import { createRemoteStandIns } from '../stand-ins/createRemoteStandIns.js';
import { createStackDependencies, readStack } from '../stack/stack.js';

function createDependencies() {
  const stack = readStack();
  return { ...createStackDependencies(stack), ...createRemoteStandIns(stack) };
}

export const {
  requestCode,
  verifyCode,
  createPayment,
  account,
  task,
  file,
  money,
  health,
  gatewayWebhook,
  processOperation,
  sweep,
} = createFunctions({ createDependencies });
