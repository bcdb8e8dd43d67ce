import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';
import { execa } from 'execa';
import { StartupError } from './StartupError.js';

const FORCE_KILL_DELAY_MS = 90_000;
const REPORTED_LINE_COUNT = 15;

/**
 * Starts a long-running process. `ready` resolves when a line of its output matches `readyPattern`
 * and rejects when it exits first. It gets its own process group, so Ctrl-C reaches it once, through
 * `stop`: the Firebase CLI skips its export and orphans the JVM on a second signal.
 */
export function startProcess(command, args, { cwd, env, readyPattern, onLine }) {
  const subprocess = execa(command, args, {
    cwd,
    env,
    all: true,
    buffer: false,
    detached: true,
    stdin: 'ignore',
    reject: false,
    killSignal: 'SIGINT',
    forceKillAfterDelay: FORCE_KILL_DELAY_MS,
  });
  const interruptProcess = () => subprocess.killed || subprocess.kill();
  process.once('exit', interruptProcess);
  const exited = subprocess.then(() => void process.off('exit', interruptProcess));

  const ready = new Promise((resolve, reject) => {
    let recentLines = [];
    createInterface({ input: subprocess.all }).on('line', (styledLine) => {
      const line = stripVTControlCharacters(styledLine);
      recentLines = [...recentLines, line].slice(-REPORTED_LINE_COUNT);
      onLine?.(line);
      if (readyPattern.test(line)) resolve();
    });
    exited.then(() => {
      reject(new StartupError(`${command} exited during start-up:\n${recentLines.join('\n')}`));
    });
  });

  async function stopProcess() {
    interruptProcess();
    await exited;
  }
  return { ready, exited, stop: stopProcess };
}
