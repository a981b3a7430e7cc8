import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { AndroidConfig, compileModsAsync, XML } from 'expo/config-plugins';

import withBackupRules from './withBackupRules';
import withDownloadService from './withDownloadService';

const MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android">
  <application android:name=".MainApplication"><service android:name=".OtherService"/></application>
</manifest>`;

let projectRoot: string;

const getSourcePath = (relativePath: string) => path.join(projectRoot, 'android/app/src/main', relativePath);

beforeEach(() => {
  projectRoot = mkdtempSync(path.join(tmpdir(), 'pijom-plugin-'));
  mkdirSync(getSourcePath(''), { recursive: true });
  writeFileSync(getSourcePath('AndroidManifest.xml'), MANIFEST);
  writeFileSync(path.join(projectRoot, 'icon.png'), 'icon bytes');
});

afterEach(() => rmSync(projectRoot, { recursive: true }));

async function applyPlugin(plugin: typeof withBackupRules) {
  await compileModsAsync(plugin({ name: 'Pijom', slug: 'pijom' }), { projectRoot, platforms: ['android'] });
}

async function readApplication() {
  const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(getSourcePath('AndroidManifest.xml'));
  return AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
}

describe('withBackupRules', () => {
  const onlyLibrary = { exclude: [{ $: { domain: 'file', path: 'library/' } }] };

  it.each([
    ['android:fullBackupContent', { 'full-backup-content': onlyLibrary }],
    [
      'android:dataExtractionRules',
      { 'data-extraction-rules': { 'cloud-backup': [onlyLibrary], 'device-transfer': [onlyLibrary] } },
    ],
  ])('points %s at rules that exclude only the library directory', async (attribute, expectedRules) => {
    await applyPlugin(withBackupRules);

    const resourceName = (await readApplication()).$[attribute]?.replace('@', '');
    expect(await XML.readXMLAsync({ path: getSourcePath(`res/${resourceName}.xml`) })).toEqual(expectedRules);
  });
});

describe('withDownloadService', () => {
  const applyDownloadService = () =>
    applyPlugin((config) => withDownloadService(config, { notificationIcon: 'icon.png' }));

  it('adds a dataSync service beside the existing services', async () => {
    await applyDownloadService();

    expect((await readApplication()).service?.map((service) => service.$)).toEqual([
      { 'android:name': '.OtherService' },
      {
        'android:name': 'com.asterinet.react.bgactions.RNBackgroundActionsTask',
        'android:foregroundServiceType': 'dataSync',
      },
    ]);
  });

  it('changes nothing when it runs a second time', async () => {
    await applyDownloadService();
    const expectedApplication = await readApplication();

    await applyDownloadService();

    expect(await readApplication()).toEqual(expectedApplication);
  });

  it('copies the notification icon into the drawable resources', async () => {
    await applyDownloadService();

    expect(readFileSync(getSourcePath('res/drawable-xxxhdpi/notification_icon.png'), 'utf8')).toBe('icon bytes');
  });
});
