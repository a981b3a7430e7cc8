import type { Clipboard } from '@/lib/platform/clipboard';

export function createMemoryClipboard(): Clipboard {
  let storedText = '';
  return {
    readText: async () => storedText,
    async writeText(text) {
      storedText = text;
    },
  };
}
