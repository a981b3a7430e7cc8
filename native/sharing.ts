import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createSharedFileName, type Sharing } from '@/lib/downloads/sharing';

const sharedDirectory = new Directory(Paths.cache, 'shared');

/** The receiving app may read a file after `shareAsync` resolves, so a copy stays until the next share or launch. */
function deleteSharedFiles(): void {
  if (sharedDirectory.exists) sharedDirectory.delete();
}

function prepareSharedFile(title: string, extension: string): File {
  deleteSharedFiles();
  sharedDirectory.create();
  return new File(sharedDirectory, createSharedFileName(title, extension));
}

export function createSharing(): Sharing {
  deleteSharedFiles();

  return {
    async sharePdf(title, fileUri) {
      const sharedFile = prepareSharedFile(title, 'pdf');
      await new File(fileUri).copy(sharedFile);
      await shareAsync(sharedFile.uri, { dialogTitle: title, mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
    },
    async shareText(title, text) {
      const sharedFile = prepareSharedFile(title, 'txt');
      sharedFile.write(text);
      await shareAsync(sharedFile.uri, { dialogTitle: title, mimeType: 'text/plain', UTI: 'public.plain-text' });
    },
  };
}
