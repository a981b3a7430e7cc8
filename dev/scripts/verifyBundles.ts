/** Exports the iOS and Android release bundles, and fails if either contains a file from dev/ or test/. */
import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { PROJECT_DIRECTORY, runExpoCommand } from './expoCommands';
import { runScript } from './runScript';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'output/bundles');
const PLATFORMS = ['ios', 'android'];

/** A source map lists each file by its path from the project directory, with a leading slash. */
const ENTRY_SOURCE = '/index.tsx';
const UNSHIPPED_SOURCE_PATTERN = /^\/(dev|test)\//;

async function verifyBundle(platform: string): Promise<void> {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const bundleName = (await readdir(directory)).find((name) => name.endsWith('.hbc'));
  if (!bundleName) throw new Error(`No Hermes bundle in ${directory}`);

  const bundlePath = path.join(directory, bundleName);
  const { sources }: { sources: string[] } = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8'));
  if (!sources.includes(ENTRY_SOURCE)) throw new Error(`${bundlePath}.map does not list ${ENTRY_SOURCE}`);

  const unshippedSources = sources.filter((source) => UNSHIPPED_SOURCE_PATTERN.test(source));
  if (unshippedSources.length > 0) throw new Error(`The ${platform} bundle contains ${unshippedSources.join(', ')}`);

  const { size } = await stat(bundlePath);
  console.log(`${platform}: ${size} bytes of Hermes bytecode from ${sources.length} files, none in dev/ or test/`);
}

runScript(async () => {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  runExpoCommand(['export', ...platformArguments, '--source-maps', '--output-dir', OUTPUT_DIRECTORY]);
  for (const platform of PLATFORMS) await verifyBundle(platform);
});
