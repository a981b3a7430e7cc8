import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { onTestFinished, vi } from 'vitest';

export const SERVER_DIRECTORY = path.resolve(import.meta.dirname, '../..');

/** Node.js arguments that run an entry point from its source. */
export const TYPESCRIPT_ARGUMENTS = ['--import', './scripts/registerTsx.js'];

/** Leaves time for a process to start on a busy machine. */
export const WAIT_OPTIONS = { timeout: 90_000 };

/** Starts `executable` in the server's directory, and kills it at the end of the test if it is still running. */
export function startProcess(
  commandArguments: string[],
  environment: NodeJS.ProcessEnv,
  executable = process.execPath,
) {
  const child = spawn(executable, commandArguments, {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment },
  });
  onTestFinished(() => void child.kill('SIGKILL'));

  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text: string) => (output += text));
  }
  const closeEvent = once(child, 'close');

  return {
    child,
    waitForOutput: (pattern: RegExp) => vi.waitUntil(() => pattern.exec(output), WAIT_OPTIONS),
    waitForExit: async () => {
      await closeEvent;
      return { exitCode: child.exitCode, output };
    },
  };
}
