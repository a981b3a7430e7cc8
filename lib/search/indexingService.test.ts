import { RequestTimeoutError } from '@/lib/api/httpClient';
import { createIndexingHarness } from '@/test/support/indexingHarness';
import { seedInstalledBook } from '@/test/support/searchIndex';
import { waitUntil } from '@/test/support/waitUntil';

import { Indexer } from './indexer';
import { MAX_CONSECUTIVE_ERRORS } from './indexingJobs';
import { startIndexingService } from './indexingService';

const BOOK_IDS = [...'abcdefghij'];

let harness;

beforeEach(async () => {
  harness = await createIndexingHarness(BOOK_IDS);
});

afterEach(async () => {
  jest.restoreAllMocks();
  await harness.close();
});

async function startStalledIndexing() {
  harness.server.setFault({ type: 'stall' });
  await harness.startIndexing('indexing');
  await waitUntil(() => harness.server.requests.length >= 2);
}

describe('scheduling', () => {
  it('indexes every book once on Wi-Fi', async () => {
    await harness.startIndexing();

    expect(await harness.listHits('grace')).toHaveLength(10);
    expect(harness.getRequestedBookIds().sort()).toEqual(BOOK_IDS);
  });

  it('starts at launch when the catalog does not change', async () => {
    await harness.refreshCatalog();

    harness.indexing = startIndexingService(harness, harness.transferState);
    await harness.waitForPhase('idle');

    expect(await harness.listHits('grace')).toHaveLength(10);
  });

  it('requests two text files at a time', async () => {
    const sendRequest = jest.spyOn(harness.httpClient, 'sendRequest');

    await startStalledIndexing();

    expect(sendRequest).toHaveBeenCalledTimes(2);
  });

  it('requests no text while a PDF is being transferred', async () => {
    harness.transferState.setState({ isTransferring: true });

    await harness.startIndexing('downloading');

    expect(harness.server.requests).toEqual([]);
  });

  it('continues when PDF transfers have finished', async () => {
    harness.transferState.setState({ isTransferring: true });
    await harness.startIndexing('downloading');

    harness.transferState.setState({ isTransferring: false });
    await harness.waitForPhase('idle');

    expect(harness.getRequestedBookIds().sort()).toEqual(BOOK_IDS);
  });

  it('requests no update when an unrelated setting changes', async () => {
    await harness.startIndexing();
    const requestUpdate = jest.spyOn(Indexer.prototype, 'requestUpdate');

    await harness.settings.updateSettings({ brightness: 0.5 });

    expect(requestUpdate).not.toHaveBeenCalled();
  });

  it('indexes the books that a pause interrupted when it resumes', async () => {
    await startStalledIndexing();
    await harness.settings.updateSettings({ indexingPaused: true });
    await harness.waitForPhase('paused');
    harness.server.clearFaults();

    await harness.settings.updateSettings({ indexingPaused: false });
    await harness.waitForPhase('idle');

    expect(await harness.listHits('grace')).toHaveLength(10);
  });
});

describe('after a kill during a write', () => {
  beforeEach(async () => {
    await harness.startIndexing();
    await harness.searchDatabase.runScript("UPDATE indexEntries SET state = 'writing' WHERE bookId = 'c'");
  });

  it('requests only the unfinished book again', async () => {
    await harness.startIndexing();

    expect(harness.getRequestedBookIds().slice(BOOK_IDS.length)).toEqual(['c']);
  });

  it('deletes the pages of the unfinished entry', async () => {
    await harness.startIndexing();

    expect(await harness.searchDatabase.runQuery('SELECT pageKey FROM pageTexts')).toHaveLength(BOOK_IDS.length);
  });
});

describe('limits', () => {
  const LIMITS = [
    ['cellular', () => harness.network.setState({ isCellular: true })],
    ['lowStorage', () => harness.fileStore.setFreeByteCount(400e6)],
  ];

  it.each(LIMITS)('indexes only the downloaded book at the %s limit', async (limit, reachLimit) => {
    await reachLimit();
    await seedInstalledBook(harness.libraryDatabase, harness.server.books[3]);

    await harness.startIndexing(limit);

    expect(await harness.listHits('grace')).toEqual(['d:1']);
  });

  it.each(LIMITS)('continues when the %s limit is lifted', async (limit, reachLimit) => {
    await reachLimit();
    await harness.startIndexing(limit);

    await harness.indexing.liftLimit(limit);
    await harness.waitForPhase('idle');

    expect(await harness.listHits('grace')).toHaveLength(10);
  });

  it('stores the consent to a large index', async () => {
    await harness.startIndexing();

    await harness.indexing.liftLimit('indexSize');

    expect(harness.settings.getState().largeIndexAllowed).toBe(true);
  });

  it('indexes a requested book on mobile data', async () => {
    harness.network.setState({ isCellular: true });
    await harness.startIndexing('cellular');

    harness.indexing.requestBook('e');
    await harness.waitForHit('grace');

    expect(harness.getRequestedBookIds()).toEqual(['e']);
  });

  it('indexes only downloaded books again after the index is cleared', async () => {
    await seedInstalledBook(harness.libraryDatabase, harness.server.books[3]);
    await harness.startIndexing();

    await harness.indexing.clearIndex();
    await harness.waitForPhase('paused');

    expect(await harness.listHits('grace')).toEqual(['d:1']);
  });
});

describe('failures', () => {
  it.each(['notFound', 'unavailable', 'truncatedBody', 'htmlPage'])(
    'fails only the affected book under the fault %s',
    async (type) => {
      harness.server.setFault({ type }, { pathPattern: harness.server.books[0].textPath });

      await harness.startIndexing();

      expect([...harness.getStatus().failedBookIds]).toEqual(['a']);
      expect(await harness.listHits('grace')).toHaveLength(9);
    },
  );

  it('indexes a failed book on retry', async () => {
    harness.server.setFault({ type: 'notFound' }, { count: 1 });
    await harness.startIndexing();

    harness.indexing.retryFailedBooks();
    await waitUntil(() => harness.getStatus().indexedBooksById.size === 10);

    expect(harness.getStatus().failedBookIds.size).toBe(0);
  });

  it('continues after consecutive missing files', async () => {
    harness.server.setFault({ type: 'notFound' }, { count: 9 });

    await harness.startIndexing();

    expect(await harness.listHits('grace')).toHaveLength(1);
  });

  it('stops requesting books after consecutive server errors', async () => {
    harness.server.setFault({ type: 'unavailable' });

    await harness.startIndexing('unreachable');

    expect(harness.server.requests.length).toBeLessThanOrEqual(MAX_CONSECUTIVE_ERRORS + 1);
  });

  it('does not count an aborted range as a failure', async () => {
    jest.spyOn(harness.httpClient, 'sendRequest').mockRejectedValueOnce(new RequestTimeoutError());
    await startStalledIndexing();

    await harness.indexing.stopService();

    expect(harness.logger.warn).not.toHaveBeenCalled();
  });

  it('finishes a book whose text arrived before the connection was lost', async () => {
    const book = harness.server.publishBook({ id: 'long', pageTexts: Array(300).fill('peace '.repeat(300)) });
    await seedInstalledBook(harness.libraryDatabase, book);
    await harness.settings.updateSettings({ indexingPaused: true });
    const { sendRequest } = harness.httpClient;
    const disconnect = () => harness.network.setState({ isConnected: false });
    harness.httpClient.sendRequest = (...parameters) => sendRequest(...parameters).finally(disconnect);

    await harness.startIndexing('offline');
    await harness.waitForHit('peace');

    expect(harness.getRequestedBookIds()).toEqual(['long']);
  });

  it('continues when the connection returns', async () => {
    harness.network.setState({ isConnected: false });
    await harness.startIndexing('offline');

    harness.network.setState({ isConnected: true });
    await harness.waitForPhase('idle');

    expect(await harness.listHits('grace')).toHaveLength(10);
  });
});
