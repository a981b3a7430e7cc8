import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';

/** Holds everything that can be fetched again. The Android backup rules in `plugins/` exclude the same name. */
export const LIBRARY_DIRECTORY = new Directory(Paths.document, 'library');

/** Converts a `file://` URI to the plain path that react-native-blob-util takes. */
export function getFilePath(fileUri: string): string {
  return decodeURIComponent(new URL(fileUri).pathname);
}

/** Creates the directory if it is missing, and keeps it out of iCloud backups. */
export async function prepareLibraryDirectory(): Promise<Directory> {
  LIBRARY_DIRECTORY.create({ idempotent: true });
  if (Platform.OS === 'ios') await ReactNativeBlobUtil.ios.excludeFromBackupKey(getFilePath(LIBRARY_DIRECTORY.uri));
  return LIBRARY_DIRECTORY;
}
