import { getAppUrlsByRole } from './addresses.js';
import { parseOptions } from './stack/parseOptions.js';
import { startDevStack } from './stack/startDevStack.js';
import { StartupError } from './stack/StartupError.js';
import { TEST_LOGINS } from './testLogins.js';

const stopFunctions = [];

/** The listeners stay installed, so a repeated signal cannot cut the shutdown short. */
function waitForStopSignal() {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, resolve);
  });
}

function printAddresses(urls, { basePort, expoHostFlag }) {
  console.log(`\nApp       ${urls.app}`);
  if (expoHostFlag === '--lan') console.log(`Expo Go   ${urls.app.replace('http', 'exp')}`);
  console.log(`Dev page  ${urls.devPage} (sign-in codes, mail, payments, clock)`);
  console.log('\nEach of these addresses keeps a session of its own:');
  for (const [role, url] of Object.entries(getAppUrlsByRole({ basePort }))) {
    console.log(`  ${url.padEnd(32)} sign in as ${TEST_LOGINS[role].email}`);
  }
  console.log('\nDasti is running. Press Ctrl-C to stop.');
}

async function runStack() {
  const options = parseOptions(process.argv.slice(2));
  const { urls, exited } = await startDevStack(options, (stop) => stopFunctions.push(stop));
  printAddresses(urls, options);
  await exited;
  throw new StartupError('Expo or the emulators exited unexpectedly.');
}

// Closing the terminal makes every write fail, which must not prevent the data from being saved.
for (const stream of [process.stdout, process.stderr]) stream.on('error', () => {});

try {
  await Promise.race([waitForStopSignal(), runStack()]);
  console.log('\nSaving the data and stopping…');
} catch (error) {
  console.error(error instanceof StartupError ? error.message : error);
  process.exitCode = 1;
}
while (stopFunctions.length > 0) await stopFunctions.pop()();
// An interrupted start-up can leave requests pending.
process.exit();
