import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';

/** A SHA-256 digest in lowercase hexadecimal. */
export const CONTENT_HASH_PATTERN = /^[0-9a-f]{64}$/;

export function hashContent(content: Uint8Array | string): string {
  return createHash('sha256').update(content).digest('hex');
}

export async function hashFile(filePath: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(filePath), hash);
  return hash.digest('hex');
}

/** Streams the file, and throws at its end if its hash is not `expectedHash`. */
export async function* readVerifiedFile(filePath: string, expectedHash: string): AsyncIterable<Buffer> {
  const hash = createHash('sha256');
  const chunks: AsyncIterable<Buffer> = createReadStream(filePath);
  for await (const chunk of chunks) {
    hash.update(chunk);
    yield chunk;
  }
  if (hash.digest('hex') !== expectedHash) throw new Error(`${filePath} changed while it was being read`);
}
