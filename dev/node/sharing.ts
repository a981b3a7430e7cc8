import type { Sharing } from '@/lib/downloads/sharing';

type SharedItem = { title: string; fileUri: string } | { title: string; text: string };

/** Records what would have reached the share sheet. */
export function createRecordingSharing(): Sharing & { sharedItems: SharedItem[] } {
  const sharedItems: SharedItem[] = [];
  return {
    sharedItems,
    sharePdf: async (title, fileUri) => void sharedItems.push({ title, fileUri }),
    shareText: async (title, text) => void sharedItems.push({ title, text }),
  };
}
