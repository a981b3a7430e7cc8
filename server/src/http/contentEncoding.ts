import { promisify } from 'node:util';
import zlib from 'node:zlib';
import type { Context } from 'hono';
import { accepts } from 'hono/accepts';

/** The two higher levels take more than ten times as long. */
const BROTLI_QUALITY = 9;

const COMPRESSED_ENCODINGS = ['br', 'gzip'] as const;

type ContentEncoding = (typeof COMPRESSED_ENCODINGS)[number] | 'identity';

export type EncodedBodies = Record<ContentEncoding, Buffer<ArrayBuffer>>;

const compressWithBrotli = promisify(zlib.brotliCompress);
const compressWithGzip = promisify(zlib.gzip);

/** Returns `text` as UTF-8 in every content encoding that the server offers. */
export async function encodeBody(text: string): Promise<EncodedBodies> {
  const identity = Buffer.from(text);
  const [br, gzip] = await Promise.all([
    compressWithBrotli(identity, { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: BROTLI_QUALITY } }),
    compressWithGzip(identity),
  ]);
  return { identity, br, gzip };
}

export function selectContentEncoding(context: Context): ContentEncoding {
  const accepted = accepts(context, {
    header: 'Accept-Encoding',
    supports: [...COMPRESSED_ENCODINGS],
    default: 'identity',
  });
  return COMPRESSED_ENCODINGS.find((encoding) => encoding === accepted) ?? 'identity';
}
