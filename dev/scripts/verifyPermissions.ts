/** Generates both native projects, and fails if Android would get a permission that app.config.ts does not list. */
import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { cp, mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { ANDROID_PERMISSIONS } from '@/app.config';

import { PROJECT_DIRECTORY, runExpoCommand } from './expoCommands';
import { runScript } from './runScript';

const PREBUILD_INPUTS = ['package.json', 'app.config.ts', 'assets', 'locales', 'plugins'];

async function readPermissions(manifestPath: string) {
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  return (manifest['uses-permission'] ?? []).map(({ $: attributes }) => ({
    name: attributes['android:name'],
    isBlocked: attributes['tools:node'] === 'remove',
  }));
}

/** Prebuilds a copy of the project, which leaves the developer's own android/ and ios/ directories alone. */
async function readAppPermissions() {
  const directory = await mkdtemp(path.join(tmpdir(), 'pijom-prebuild-'));
  try {
    for (const name of PREBUILD_INPUTS) {
      await cp(path.join(PROJECT_DIRECTORY, name), path.join(directory, name), { recursive: true });
    }
    await symlink(path.join(PROJECT_DIRECTORY, 'node_modules'), path.join(directory, 'node_modules'));
    runExpoCommand(['prebuild', directory, '--no-install']);
    return await readPermissions(path.join(directory, 'android/app/src/main/AndroidManifest.xml'));
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** Gradle merges these into the app's manifest; prebuild does not. */
async function readLibraryPermissions() {
  const output = execFileSync('npm', ['query', '.prod'], { cwd: PROJECT_DIRECTORY, maxBuffer: Infinity });
  const packages: { path: string }[] = JSON.parse(output.toString());
  const manifestPaths = packages.map((entry) => path.join(entry.path, 'android/src/main/AndroidManifest.xml'));
  return (await Promise.all(manifestPaths.filter(existsSync).map(readPermissions))).flat();
}

runScript(async () => {
  const permissions = [...(await readAppPermissions()), ...(await readLibraryPermissions())];
  const blockedNames = permissions.filter(({ isBlocked }) => isBlocked).map(({ name }) => name);
  const names = [...new Set(permissions.map(({ name }) => name))].filter((name) => !blockedNames.includes(name));

  const unlistedNames = names.filter((name) => !ANDROID_PERMISSIONS.includes(name));
  if (unlistedNames.length > 0) throw new Error(`List or block in app.config.ts: ${unlistedNames.join(', ')}`);
  console.log(`Android permissions: ${names.join(', ')}`);
});
