import { concatBytes, equalBytes } from '@noble/ciphers/utils.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { base32crockford } from '@scure/base';

import { convertDigits } from '@/lib/i18n/digits';

import { SYNC_KEY_BYTES } from './syncKey';

/** A mistyped code passes with a probability of 2^-24. With the key, the checksum fills whole base32 characters. */
const CHECKSUM_BYTES = 3;
export const LINK_CODE_LENGTH = ((SYNC_KEY_BYTES + CHECKSUM_BYTES) * 8) / 5;

/** Spaces, dashes, and the invisible direction marks that messaging apps add to copied text. */
const SEPARATOR_PATTERN = /[\s\p{Pd}\p{Cf}]/gu;
/** Crockford's base32 reads O as 0, and I and L as 1. It has no U. */
const ALPHABET_PATTERN = /^[0-9A-TV-Z]*$/i;

export type LinkCodeProblem = { code: 'wrongLength'; length: number } | { code: 'mistyped' };

function computeChecksum(syncKey: Uint8Array): Uint8Array {
  return sha256(syncKey).subarray(0, CHECKSUM_BYTES);
}

/** Splits each run of letters and digits into groups of four, and keeps the separators that `text` has. */
export function groupCharacters(text: string): string {
  return text.replace(/\w{4}(?=\w)/g, '$& ');
}

/** Returns the key and its checksum in space-separated groups of four characters. */
export function formatLinkCode(syncKey: Uint8Array): string {
  return groupCharacters(base32crockford.encode(concatBytes(syncKey, computeChecksum(syncKey))));
}

/** Ignores case, separators and the script of the digits. */
export function parseLinkCode(input: string): { syncKey: Uint8Array } | { problem: LinkCodeProblem } {
  const characters = convertDigits(input, 'western').replace(SEPARATOR_PATTERN, '');
  if (characters.length !== LINK_CODE_LENGTH) return { problem: { code: 'wrongLength', length: characters.length } };
  if (!ALPHABET_PATTERN.test(characters)) return { problem: { code: 'mistyped' } };

  const bytes = base32crockford.decode(characters);
  const syncKey = bytes.slice(0, SYNC_KEY_BYTES);
  const hasValidChecksum = equalBytes(bytes.subarray(SYNC_KEY_BYTES), computeChecksum(syncKey));
  return hasValidChecksum ? { syncKey } : { problem: { code: 'mistyped' } };
}
