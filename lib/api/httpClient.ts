import { MILLISECONDS_PER_SECOND } from '@/lib/units';

const REQUEST_TIMEOUT_MS = 20 * MILLISECONDS_PER_SECOND;

export interface RequestOptions {
  method?: 'GET' | 'POST' | 'DELETE';
  headers?: Record<string, string>;
  body?: string;
  signal?: AbortSignal;
}

export type FetchFunction = (
  url: string,
  options: RequestOptions,
) => Promise<Pick<Response, 'status' | 'headers' | 'arrayBuffer' | 'text'>>;

export type HttpResponse = Awaited<ReturnType<FetchFunction>>;

export class RequestTimeoutError extends Error {}

export class RequestAbortedError extends Error {}

export class HttpStatusError extends Error {
  constructor(
    readonly status: number,
    path: string,
  ) {
    super(`Request to ${path} returned status ${status}`);
  }
}

export interface HttpClient {
  /**
   * Sends a request to the app's server and passes the response to `readResponse`. The timeout and `options.signal`
   * cover both steps, and a body that `readResponse` leaves unread is discarded.
   */
  sendRequest<Result>(
    path: string,
    options: RequestOptions,
    readResponse: (response: HttpResponse) => Promise<Result>,
  ): Promise<Result>;
}

interface HttpClientOptions {
  serverUrl: string;
  fetch: FetchFunction;
  timeoutMs?: number;
}

export function createHttpClient({ serverUrl, fetch, timeoutMs = REQUEST_TIMEOUT_MS }: HttpClientOptions): HttpClient {
  return {
    async sendRequest(path, { signal, ...options }, readResponse) {
      const createAbortError = () => new RequestAbortedError(`Request to ${path} was aborted`);
      if (signal?.aborted) throw createAbortError();

      // The request is raced instead of awaited: on Android an aborted body resolves with partial data.
      let rejectRequest: (error: Error) => void;
      const interruption = new Promise<never>((_resolve, reject) => (rejectRequest = reject));
      const handleAbort = () => rejectRequest(createAbortError());
      const handleTimeout = () => rejectRequest(new RequestTimeoutError(`Request to ${path} exceeded ${timeoutMs} ms`));

      const controller = new AbortController();
      const timer = setTimeout(handleTimeout, timeoutMs);
      signal?.addEventListener('abort', handleAbort);
      try {
        const response = fetch(serverUrl + path, { ...options, signal: controller.signal });
        return await Promise.race([response.then(readResponse), interruption]);
      } finally {
        clearTimeout(timer);
        signal?.removeEventListener('abort', handleAbort);
        controller.abort();
      }
    },
  };
}

/** Parses the JSON body of a 200 response. Throws `HttpStatusError` for any other status. */
export async function readJsonBody(response: HttpResponse, path: string): Promise<unknown> {
  if (response.status !== 200) throw new HttpStatusError(response.status, path);
  return JSON.parse(await response.text());
}
