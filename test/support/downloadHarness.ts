import { startFaultServer, type BookInput } from '@/dev/fault-server';
import { createHttpClient } from '@/lib/api/httpClient';
import { createCoreServices } from '@/lib/coreServices';
import { listBookFiles } from '@/lib/downloads/bookFileRepository';
import { getDownloadPhase } from '@/lib/downloads/downloadPhase';
import { startDownloadService } from '@/lib/downloads/downloadService';
import { INITIAL_RANGE_BYTES } from '@/lib/downloads/transfer/rangeSizing';
import { createTestPlatform } from '@/test/fakes/platform';

import { getRequestOffsets, setFaultAfterFirstRange } from './downloadRequests';
import { seedCatalog } from './seedCatalog';
import { waitUntil } from './waitUntil';

/** Always takes two ranges, whatever the measured speed. */
export const FILE_SIZE = INITIAL_RANGE_BYTES + 50_000;

/** Simulates a kill: once `process.remainingOperationCount` is used up, no call reaches `target`. */
function bindToProcess(target, process) {
  return new Proxy(target, {
    get: (_target, name) =>
      target[name] &&
      (async (...parameters) => {
        if (process.remainingOperationCount-- <= 0) throw new Error('The simulated process was killed');
        return target[name](...parameters);
      }),
  });
}

/** The download service on real HTTP and real SQLite, with a simulated disk and network state. */
export class DownloadHarness {
  async start() {
    this.server = await startFaultServer({ books: [] });
    this.platform = createTestPlatform({ serverUrl: this.server.url });
    this.fileStore = this.platform.fileStore;
    this.connection = await this.platform.openDatabase('library');
    await this.launchApp();
  }

  async stop() {
    await this.downloads.stopService();
    await this.server.close();
  }

  async launchApp({ timeoutMs, initialBackoffMs = 1 } = {}) {
    this.process = { remainingOperationCount: Infinity };
    this.services = await createCoreServices({
      ...this.platform,
      fileStore: bindToProcess(this.fileStore, this.process),
      openDatabase: async (name) => bindToProcess(await this.platform.openDatabase(name), this.process),
    });
    const fetch = (url, options) => this.platform.fetch(url, options);
    const httpClient = createHttpClient({ serverUrl: this.server.url, fetch, timeoutMs });
    this.downloads = await startDownloadService({ ...this.services, httpClient }, initialBackoffMs);
  }

  /** Stops the app with no further write, and rolls back its open transaction. */
  async killApp() {
    this.process.remainingOperationCount = 0;
    await this.downloads.stopService();
    await this.connection.runScript('SAVEPOINT kill; ROLLBACK');
  }

  async relaunchApp(launchOptions = {}) {
    await this.killApp();
    await this.launchApp(launchOptions);
  }

  refreshCatalog() {
    return seedCatalog(this.services.libraryDatabase, this.server.books);
  }

  async publishBook(input: Partial<BookInput> = {}) {
    const book = this.server.publishBook({ id: 'psalms', fileSize: FILE_SIZE, ...input });
    await this.refreshCatalog();
    return book;
  }

  publishBooks(count: number, input: Partial<BookInput> = {}) {
    return Promise.all(
      Array.from({ length: count }, (_, index) => this.publishBook({ id: `book-${index}`, ...input })),
    );
  }

  publishUpdate(book, input: Partial<BookInput> = {}) {
    return this.publishBook({ id: book.id, fileSize: book.fileSize + 1, ...input });
  }

  getFiles() {
    return this.downloads.queue.getSnapshot().context.files;
  }

  /** Returns the file of this version of `book`. */
  getFile(book) {
    return this.getFiles().find((file) => file.book.id === book.id && file.book.version === book.version);
  }

  getPhase(book) {
    const file = this.getFile(book);
    return file && getDownloadPhase(file, this.downloads.queue.getSnapshot().context.connection);
  }

  getPhases(books) {
    return books.map((book) => this.getPhase(book));
  }

  waitForPhase(book, phase) {
    return waitUntil(() => this.getPhase(book) === phase);
  }

  /** Returns the file once it is done or has failed. */
  async waitUntilSettled(book) {
    await waitUntil(() => ['done', 'failed'].includes(this.getPhase(book)));
    return this.getFile(book);
  }

  async downloadBook(book) {
    await this.downloads.requestDownloads([book]);
    return this.waitUntilSettled(book);
  }

  /** Starts a transfer and holds it after its first range, until `server.clearFaults()`. */
  async stallMidTransfer(book, startTransfer = () => this.downloads.requestDownloads([book])) {
    setFaultAfterFirstRange(this.server, book, { type: 'stall' });
    const result = await startTransfer();
    await waitUntil(() => this.getFile(book).storedBytes > 0 && this.getRequestOffsets(book).length === 2);
    return result;
  }

  /** Starts a download and holds it after its PDF, until `server.clearFaults()`. */
  async stallAtThumbnails(book) {
    this.server.setFault({ type: 'stall' }, { pathPattern: book.thumbnailPath });
    await this.downloads.requestDownloads([book]);
    await waitUntil(() => this.server.requests.some((request) => request.path.startsWith(book.thumbnailPath)));
  }

  /** Holds the next call of a file store method until the returned function is called. */
  suspendFileOperation(methodName: string) {
    const runOperation = this.fileStore[methodName];
    let resumeOperation;
    const resumption = new Promise((resolve) => (resumeOperation = resolve));
    jest
      .spyOn(this.fileStore, methodName)
      .mockImplementationOnce((...parameters) => resumption.then(() => runOperation(...parameters)));
    return resumeOperation;
  }

  getRequestOffsets(book) {
    return getRequestOffsets(this.server, book);
  }

  /** Returns the SHA-256 of every PDF on the disk, complete or partial. */
  async getStoredPdfHashes() {
    const pdfNames = (await this.fileStore.listFileNames()).filter((fileName) => fileName.includes('.pdf'));
    return Promise.all(pdfNames.map(this.fileStore.computeSha256));
  }

  getPartialSize(book) {
    return this.fileStore.getFileSize(`${this.getFile(book).id}.pdf.part`);
  }

  async getStoredState() {
    return {
      rows: await listBookFiles(this.services.libraryDatabase),
      fileNames: await this.fileStore.listFileNames(),
    };
  }
}

/** Returns a harness that starts on an empty device before each test. */
export function setUpDownloadHarness() {
  const harness = new DownloadHarness();
  beforeEach(() => harness.start());
  afterEach(() => harness.stop());
  return harness;
}
