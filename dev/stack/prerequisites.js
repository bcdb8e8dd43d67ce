import which from 'which';
import { StartupError } from './StartupError.js';

const INSTALL_INSTRUCTIONS = {
  firebase: 'Install the Firebase CLI with `npm install --global firebase-tools@14`.',
  java: 'Install Java 17 or later, which runs the Firestore emulator.',
  chromium: 'Install Chromium, or set DASTI_CHROMIUM_PATH to a Chrome or Chromium executable.',
};

/** Returns the path of the prerequisite `command`, or throws a one-line installation instruction. */
export function findPrerequisite(command) {
  const executablePath = which.sync(command, { nothrow: true });
  if (executablePath) return executablePath;
  throw new StartupError(`\`${command}\` is not on PATH. ${INSTALL_INSTRUCTIONS[command]}`);
}
