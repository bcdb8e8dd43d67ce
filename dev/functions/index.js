import './stayOnLoopback.js';
import { createFunctions } from '@dasti/functions/src/createFunctions.js';
import { getApps } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { createRemoteStandIns } from '../stand-ins/createRemoteStandIns.js';
import { retryClosedTransactions } from '../stack/retryClosedTransactions.js';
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

// There is no app while the CLI only lists the functions.
for (const app of getApps()) retryClosedTransactions(getFirestore(app));
