import { createSharedFileName, type Sharing } from '@/lib/downloads/sharing';

function saveFile(fileName: string, url: string): void {
  Object.assign(document.createElement('a'), { download: fileName, href: url }).click();
}

/** The browser saves the file in place of a share sheet. */
export const sharing: Sharing = {
  sharePdf: async (title, fileUri) => saveFile(createSharedFileName(title, 'pdf'), fileUri),
  shareText: async (title, text) =>
    saveFile(createSharedFileName(title, 'txt'), URL.createObjectURL(new Blob([text], { type: 'text/plain' }))),
};
