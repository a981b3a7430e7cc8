import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createSharedFileName, type Sharing } from '@/lib/downloads/sharing';

/** The receiving app may read a file after `shareAsync` resolves, so each copy stays until the next one is made. */
function prepareSharedFile(title: string, extension: string): File {
  const directory = new Directory(Paths.cache, 'shared');
  if (directory.exists) directory.delete();
  directory.create();
  return new File(directory, createSharedFileName(title, extension));
}

export const sharing: Sharing = {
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
