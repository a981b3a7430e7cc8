import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.join(__dirname, '../..');

/** Keeps Expo CLI off the internet. Unless it is headless, it downloads React Native DevTools at start-up. */
export const OFFLINE_EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

const VERIFICATION_ENVIRONMENT = {
  ...OFFLINE_EXPO_ENVIRONMENT,
  CI: '1',
  EXPO_PUBLIC_SERVER_URL: 'https://pijom.invalid',
  // Metro caches modules under TMPDIR with the address inlined. A separate cache keeps it out of real builds.
  TMPDIR: path.join(tmpdir(), 'pijom-verification'),
};

/** Runs Expo CLI for a check whose output is never shipped. */
export function runExpoCommand(commandArguments: string[]): void {
  mkdirSync(VERIFICATION_ENVIRONMENT.TMPDIR, { recursive: true });
  execFileSync('npx', ['expo', ...commandArguments], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...VERIFICATION_ENVIRONMENT },
    stdio: 'inherit',
  });
}
