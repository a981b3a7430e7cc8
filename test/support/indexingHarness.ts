import { createStore } from 'zustand/vanilla';

import { startFaultServer } from '@/dev/fault-server';
import { startIndexingService } from '@/lib/search/indexingService';
import { createTestServices } from '@/test/fakes/platform';

import { listHits } from './searchIndex';
import { seedCatalog } from './seedCatalog';
import { waitUntil } from './waitUntil';

/** A device and a fault server that publishes `bookIds`, each with "grace" on page 1. Call `close` after the test. */
export async function createIndexingHarness(bookIds: string[]) {
  const server = await startFaultServer({ books: bookIds.map((id) => ({ id, pageTexts: [`Grace in ${id}`] })) });
  const services = await createTestServices({ serverUrl: server.url });
  const transferState = createStore(() => ({ isTransferring: false }));

  const harness = {
    ...services,
    server,
    transferState,
    indexing: null,
    getStatus: () => harness.indexing.status.getState(),
    getRequestedBookIds: () =>
      server.requests.map(({ path }) => server.books.find((book) => book.textPath === path)?.id),
    listHits: (query: string) => listHits(services.searchDatabase, query),
    waitForPhase: (phase: string) => waitUntil(() => harness.getStatus().phase === phase),
    waitForHit: (query: string) => waitUntil(async () => (await harness.listHits(query)).length > 0),
    refreshCatalog: () => seedCatalog(services.libraryDatabase, server.books),
    /** Starts the service, or restarts it on the same storage, and waits until it reaches `phase`. */
    async startIndexing(phase = 'idle') {
      await harness.indexing?.stopService();
      harness.indexing = startIndexingService(services, transferState);
      await harness.refreshCatalog();
      await harness.waitForPhase(phase);
    },
    async close() {
      await harness.indexing?.stopService();
      await server.close();
    },
  };
  return harness;
}
