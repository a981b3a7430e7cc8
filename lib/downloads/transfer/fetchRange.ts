import type { HttpClient, HttpResponse } from '@/lib/api/httpClient';

import { TransferError } from './transferError';

const CONTENT_RANGE_PATTERN = /^bytes \d+-\d+\/(\d+)$/;

interface RangeRequest {
  serverPath: string;
  offset: number;
  /** The server shortens a range that passes the end of the file. */
  maxLength: number;
  /** Size of the whole file, if it is known. */
  fileSize: number | null;
  /** ETag of the bytes before `offset`, if it is known. */
  etag: string | null;
  signal: AbortSignal;
}

interface RangeResult {
  bytes: Uint8Array<ArrayBuffer>;
  fileSize: number;
  etag: string | null;
}

/** `If-Range` never matches a weak ETag, so one counts as absent. */
function getStrongEtag({ headers }: HttpResponse): string | null {
  const etag = headers.get('ETag');
  return etag?.startsWith('"') ? etag : null;
}

function validateStatus(response: HttpResponse, { serverPath, etag }: RangeRequest): void {
  const { status, headers } = response;
  const responseEtag = getStrongEtag(response);
  // A captive portal's page has an ETag of its own, which says nothing about the file.
  const isFile = (status === 200 || status === 206) && !headers.get('Content-Type')?.startsWith('text/html');
  const hasFileChanged = isFile && etag !== null && responseEtag !== null && responseEtag !== etag;
  const description = `Range request to ${serverPath} returned status ${status} with ETag ${responseEtag}`;

  if (hasFileChanged || status === 416) throw new TransferError('corrupt', description);
  if (status === 404) throw new TransferError('notFound', description);
  if (status >= 500) throw new TransferError('unreachable', description);
  if (status !== 206) throw new TransferError('unexpectedResponse', description);
}

function parseContentRange({ headers }: HttpResponse, request: RangeRequest): { length: number; fileSize: number } {
  const contentRange = headers.get('Content-Range') ?? '';
  const fileSize = Number(CONTENT_RANGE_PATTERN.exec(contentRange)?.[1]);
  const endOffset = Math.min(request.offset + request.maxLength, fileSize);

  if (contentRange !== `bytes ${request.offset}-${endOffset - 1}/${fileSize}`) {
    throw new TransferError('unexpectedResponse', `Requested offset ${request.offset}, received "${contentRange}"`);
  }
  if (request.fileSize !== null && fileSize !== request.fileSize) {
    throw new TransferError('corrupt', `Expected a fileSize of ${request.fileSize}, received "${contentRange}"`);
  }
  return { length: endOffset - request.offset, fileSize };
}

async function readRange(response: HttpResponse, request: RangeRequest): Promise<RangeResult> {
  validateStatus(response, request);
  const { length, fileSize } = parseContentRange(response, request);

  // On Android, a dropped connection resolves with the bytes received so far.
  const bytes = new Uint8Array(await response.arrayBuffer());
  if (bytes.length !== length) {
    throw new TransferError(
      'unreachable',
      `Expected ${length} bytes at offset ${request.offset}, received ${bytes.length}`,
    );
  }
  return { bytes, fileSize, etag: getStrongEtag(response) };
}

/** Returns exactly the requested bytes of the expected file, or throws a `TransferError`. */
export async function fetchRange(httpClient: HttpClient, request: RangeRequest): Promise<RangeResult> {
  const { serverPath, offset, maxLength, etag, signal } = request;
  const headers = {
    Range: `bytes=${offset}-${offset + maxLength - 1}`,
    // Android asks for compression by default, which would make offsets refer to the compressed file.
    'Accept-Encoding': 'identity',
    ...(etag !== null && { 'If-Range': etag }),
  };

  try {
    return await httpClient.sendRequest(serverPath, { headers, signal }, (response) => readRange(response, request));
  } catch (error) {
    if (error instanceof TransferError) throw error;
    throw new TransferError('unreachable', `Range request to ${serverPath} at offset ${offset} failed`, error);
  }
}
