import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { type Fault, FaultRules, type FaultScope } from './faults';
import { FAULT_SWITCH_PATH, handleFaultSwitch } from './faultSwitch';
import { handleRequest, type RecordedRequest } from './handleRequest';
import { type BookInput, Library, type ManifestEntry } from './library';
import { RateLimiter } from './rateLimiter';
import { createSampleBooks } from './sampleBooks';

export { createPdf } from './createPdf';
export type { BookInput, Fault, ManifestEntry };

const HOST = '127.0.0.1';

interface FaultServerOptions {
  /** Defaults to a free port. */
  port?: number;
  /** Defaults to two sample books. */
  books?: BookInput[];
}

export interface FaultServer {
  url: string;
  /** The current manifest entries, in order of first publication. */
  books: ManifestEntry[];
  /** Every request so far, in order of arrival. */
  requests: RecordedRequest[];
  setFault(fault: Fault, scope?: FaultScope): void;
  /** Removes every fault and lets stalled responses finish. */
  clearFaults(): void;
  publishBook(book: BookInput): ManifestEntry;
  unpublishBook(bookId: string): void;
  /** Closes open connections too. */
  close(): Promise<void>;
}

/** Starts an in-memory stand-in for the catalog and file routes, with switchable network faults. */
export async function startFaultServer({ port = 0, books }: FaultServerOptions = {}): Promise<FaultServer> {
  const library = new Library();
  for (const book of books ?? (await createSampleBooks())) library.publishBook(book);

  const faultRules = new FaultRules();
  const state = { library, faultRules, rateLimiter: new RateLimiter(), requests: [] };
  const server = createServer((request, response) => {
    if (request.url?.startsWith(FAULT_SWITCH_PATH)) handleFaultSwitch(faultRules, request, response);
    else void handleRequest(state, request, response);
  });
  await once(server.listen(port, HOST), 'listening');

  return {
    url: `http://${HOST}:${(server.address() as AddressInfo).port}`,
    books: library.books,
    requests: state.requests,
    setFault: (fault, scope) => faultRules.setFault(fault, scope),
    clearFaults: () => faultRules.clearFaults(),
    publishBook: (book) => library.publishBook(book),
    unpublishBook: (bookId) => library.unpublishBook(bookId),
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
