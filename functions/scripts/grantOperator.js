import { parseArgs } from 'node:util';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { createServices } from '../src/createServices.js';
import { grantOperator } from '../src/people/grantOperator.js';

const USAGE =
  'Usage: GOOGLE_CLOUD_PROJECT=<project id> node functions/scripts/grantOperator.js ' +
  '--email <address> --name <full name>';

async function main() {
  const { values } = parseArgs({
    options: { email: { type: 'string' }, name: { type: 'string' } },
  });
  const projectId = process.env.GOOGLE_CLOUD_PROJECT;
  if (!projectId || !values.email || !values.name) throw new Error(USAGE);

  const app = initializeApp({ projectId });
  try {
    const services = createServices({ app, clock: { now: Date.now } });
    const { userId } = await grantOperator(services, {
      email: values.email,
      fullName: values.name,
    });
    console.log(`Granted the operator role to user ${userId} in project ${projectId}.`);
  } finally {
    await deleteApp(app);
  }
}

try {
  await main();
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
