import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';

import { createDatabaseOpener } from './database';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('react-native-blob-util', () => ({ ios: { excludeFromBackupKey: jest.fn() } }));
jest.mock('expo-file-system', () => ({
  Paths: { document: 'file:///documents' },
  Directory: jest.fn((parentUri, name) => ({ uri: `${parentUri}/${name}/`, create: jest.fn() })),
}));

let openDatabase;

beforeEach(() => {
  jest.clearAllMocks();
  openDatabase = createDatabaseOpener();
});

it.each([
  ['user', undefined],
  ['library', '/documents/library/'],
  ['search', '/documents/library/'],
])('opens the %s database in the directory %s', async (name, expectedDirectory) => {
  await openDatabase(name);

  expect(openDatabaseAsync).toHaveBeenCalledWith(
    `${name}.db`,
    { finalizeUnusedStatementsBeforeClosing: false },
    expectedDirectory,
  );
});

it('sets the backup exclusion on iOS only', async () => {
  await openDatabase('library');

  expect(ReactNativeBlobUtil.ios.excludeFromBackupKey.mock.calls).toEqual(
    Platform.select({ ios: [['/documents/library/']], android: [] }),
  );
});

it('reuses the handle of a database that is opened again', async () => {
  await openDatabase('user');

  await openDatabase('user');

  expect(openDatabaseAsync).toHaveBeenCalledTimes(1);
});
