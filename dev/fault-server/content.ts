import { Buffer } from 'node:buffer';
import { createHash } from 'node:crypto';

/** Small enough for the rate limit to pace a body smoothly. */
const CHUNK_BYTES = 16 * 1024;

/** Prime, so that bytes written at a wrong range boundary never equal the expected bytes. */
const SYNTHETIC_PATTERN_BYTES = 1_000_003;

/** The first `size` bytes of `pattern` repeated without end. A large file takes only its pattern's memory. */
export interface Content {
  pattern: Uint8Array;
  size: number;
}

export function createContent(data: Uint8Array | string): Content {
  const pattern = Buffer.from(data);
  return { pattern, size: pattern.length };
}

/** Returns a PDF header followed by pseudorandom bytes, which depend only on `seed`. No viewer can open it. */
export function createSyntheticPdf(size: number, seed: string): Content {
  const outputLength = Math.min(size, SYNTHETIC_PATTERN_BYTES);
  const pattern = createHash('shake128', { outputLength }).update(seed).digest();
  pattern.write('%PDF-1.7\n');
  return { pattern, size };
}

/** Yields the bytes from offset `start` up to, and excluding, offset `end`. */
export function* readChunks({ pattern, size }: Content, start = 0, end = size): Generator<Uint8Array> {
  let offset = start;
  while (offset < end) {
    const patternOffset = offset % pattern.length;
    const chunk = pattern.subarray(patternOffset, patternOffset + Math.min(CHUNK_BYTES, end - offset));
    offset += chunk.length;
    yield chunk;
  }
}

export function computeSha256(content: Content): string {
  const hash = createHash('sha256');
  for (const chunk of readChunks(content)) hash.update(chunk);
  return hash.digest('hex');
}
