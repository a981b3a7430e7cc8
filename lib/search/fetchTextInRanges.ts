import type { HttpClient } from '@/lib/api/httpClient';
import { fetchRange } from '@/lib/downloads/transfer/fetchRange';
import { MIN_RANGE_BYTES } from '@/lib/downloads/transfer/rangeSizing';
import { hasErrorCode } from '@/lib/downloads/transfer/transferError';

/** A slow connection also drops requests, and one lost range should not discard the earlier ones. */
const MAX_ATTEMPT_COUNT = 3;

async function retryWhileUnreachable<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await sendRequest();
    } catch (error) {
      if (attemptCount === MAX_ATTEMPT_COUNT || !hasErrorCode(error, 'unreachable')) throw error;
    }
  }
}

/** Downloads a UTF-8 file in small uncompressed ranges, each of which has its own timeout. */
export async function fetchTextInRanges(
  httpClient: HttpClient,
  serverPath: string,
  signal: AbortSignal,
): Promise<string> {
  // The content at a path never changes, so ranges need no ETag.
  const request = { serverPath, maxLength: MIN_RANGE_BYTES, fileSize: null, etag: null, signal };
  const decoder = new TextDecoder();
  let text = '';
  let offset = 0;
  let hasMoreBytes = true;

  while (hasMoreBytes) {
    const { bytes, fileSize } = await retryWhileUnreachable(() => fetchRange(httpClient, { ...request, offset }));
    offset += bytes.length;
    hasMoreBytes = offset < fileSize;
    text += decoder.decode(bytes, { stream: hasMoreBytes });
  }
  return text;
}
