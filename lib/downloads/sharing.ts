/** Opens the system's share sheet. The shared file is named after `title`, which may be any text. */
export interface Sharing {
  sharePdf(title: string, fileUri: string): Promise<void>;
  shareText(title: string, text: string): Promise<void>;
}

/** File systems allow 255 bytes in a name, and a character takes up to 4. */
const MAX_NAME_CHARACTER_COUNT = 60;
const UNSAFE_CHARACTERS = /[^\p{L}\p{M}\p{N},'’()_-]+/gu;
const FALLBACK_NAME = 'Pijom';

export function createSharedFileName(title: string, extension: string): string {
  const characters = Array.from(title.replace(UNSAFE_CHARACTERS, ' ').trim());
  const name = characters.slice(0, MAX_NAME_CHARACTER_COUNT).join('').trim();
  return `${name || FALLBACK_NAME}.${extension}`;
}
