import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import { SAMPLE_SPREADSHEET_PATH } from '../sample-library/sampleBooks';

export const SERVER_DIRECTORY = path.join(__dirname, '../../server');

/** The server's configuration variables. They replace those of this process. */
type ServerEnvironment = Record<string, string>;

/** Runs a script of the server package and returns its output. On failure, that output is the error's message. */
export async function runServerScript(
  script: string,
  scriptArguments: string[],
  environment: ServerEnvironment,
): Promise<string> {
  if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules'))) {
    throw new Error("The server's packages are not installed. Run `npm ci --prefix server`.");
  }
  const child = spawn('npm', ['run', '--silent', script, '--', ...scriptArguments], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment },
  });
  const [stdout, stderr] = await Promise.all([text(child.stdout), text(child.stderr), once(child, 'close')]);
  if (child.exitCode !== 0) throw new Error((stderr + stdout).trim() || `The server script ${script} failed`);
  return stdout.trim();
}

/** Creates the database if it is missing, and migrates it. */
export async function prepareDatabase(environment: ServerEnvironment = {}): Promise<void> {
  await runServerScript('db:create', [], environment);
  await runServerScript('db:migrate', [], environment);
}

/** Returns the curator command's report. */
export function publishSampleLibrary(environment: ServerEnvironment = {}): Promise<string> {
  return runServerScript('curator', ['publish', SAMPLE_SPREADSHEET_PATH, '--ocr', 'off'], environment);
}
