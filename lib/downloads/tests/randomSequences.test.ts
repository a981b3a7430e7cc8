import { createHash } from 'node:crypto';
import { setImmediate as waitForNextTurn } from 'node:timers/promises';

import * as fc from 'fast-check';

import { DownloadHarness, FILE_SIZE } from '@/test/support/downloadHarness';
import { waitUntil } from '@/test/support/waitUntil';

import { isInstalled, isOpen, isPendingDownload } from '../bookFile';
import { getFileId, getPdfName } from '../fileNames';

const SEED = 20_270_108;
const RUN_COUNT = 200;
const TEST_TIMEOUT_MS = 600_000;
const BOOK_COUNT = 3;
const FAULT_TYPES = ['unavailable', 'notFound', 'truncatedBody', 'stall', 'ignoredRange', 'changedByte', 'htmlPage'];

/** Performs actions on one device, and records each invariant that any state of its queue violates. */
class Simulation extends DownloadHarness {
  violations = [];
  /** Books that were installed and that the user has not removed since. */
  expectedBookIds = new Set();
  closeFunctionsByBookId = new Map();
  verifiedContents = new WeakSet();

  actions = {
    download: (book) => this.downloads.requestDownloads([book]),
    downloadAll: () => this.downloads.requestDownloads([...this.server.books]),
    update: async (book) => this.downloads.requestDownloads([await this.publishUpdate(book)]),
    publish: (book) => this.publishUpdate(book),
    revert: (book) => this.publishBook({ id: book.id }),
    pause: (book) => this.downloads.sendCommand({ type: 'pause', bookId: book.id }),
    pauseAll: () => this.downloads.sendCommand({ type: 'pause' }),
    resumeAll: () => this.downloads.sendCommand({ type: 'resume' }),
    cancel: (book) => this.downloads.sendCommand({ type: 'cancel', bookId: book.id }),
    clearCache: () => this.downloads.sendCommand({ type: 'clearCache' }),
    remove: (book) => {
      this.expectedBookIds.delete(book.id);
      return this.downloads.sendCommand({ type: 'remove', bookId: book.id });
    },
    toggleReader: (book) => {
      const closeBook = this.closeFunctionsByBookId.get(book.id);
      if (this.closeFunctionsByBookId.delete(book.id)) closeBook();
      else this.closeFunctionsByBookId.set(book.id, this.downloads.openBook(book));
    },
    dropConnection: () => [false, true].forEach((isConnected) => this.platform.network.setState({ isConnected })),
    toggleConnection: () => this.platform.network.setState(({ isConnected }) => ({ isConnected: !isConnected })),
    createOrphan: () => this.fileStore.appendBytes('orphan.pdf.part', new Uint8Array(1)),
    clearFaults: () => this.server.clearFaults(),
  };

  get isKilled() {
    return this.process.remainingOperationCount <= 0;
  }

  assertInvariant(isSatisfied, description) {
    if (!isSatisfied) this.violations.push(description);
  }

  async launchApp(launchOptions) {
    const requestSignals = [];
    this.platform.fetch = (url, options) => {
      requestSignals.push(options.signal);
      this.assertInvariant(requestSignals.filter((signal) => !signal.aborted).length <= 2, 'At most 2 requests run');
      return fetch(url, options);
    };
    this.closeFunctionsByBookId.clear();
    await super.launchApp(launchOptions);

    this.downloads.queue.subscribe(() => this.checkQueue());
    this.checkQueue();
    await this.checkOrphans();
  }

  hasPublishedHash(file) {
    const content = this.fileStore.contentsByName.get(getPdfName(file));
    if (content && !this.verifiedContents.has(content)) {
      if (createHash('sha256').update(content).digest('hex') === file.book.sha256) this.verifiedContents.add(content);
    }
    return this.verifiedContents.has(content);
  }

  checkQueue() {
    const files = this.getFiles();
    const hasOneFile = (bookId, predicate) =>
      files.filter((file) => file.book.id === bookId && predicate(file)).length === 1;
    // The queue of a killed process still runs here, with changes that it never stored or confirmed.
    if (!this.isKilled) files.filter(isInstalled).forEach((file) => this.expectedBookIds.add(file.book.id));

    this.assertInvariant(files.filter((file) => file.isTransferring).length <= 2, 'At most 2 transfers run');
    for (const file of files.filter(({ status, isReadable }) => status === 'done' || isReadable)) {
      this.assertInvariant(this.hasPublishedHash(file), `The readable ${file.book.id} has the published hash`);
    }
    for (const { book } of files.filter(isPendingDownload)) {
      this.assertInvariant(hasOneFile(book.id, isPendingDownload), `${book.id} is in the queue once`);
    }
    for (const bookId of this.expectedBookIds) {
      this.assertInvariant(hasOneFile(bookId, isInstalled), `${bookId} stays installed, in one version`);
    }
    for (const bookId of this.closeFunctionsByBookId.keys()) {
      this.assertInvariant(hasOneFile(bookId, isOpen), `The Reader of ${bookId} keeps its file`);
    }
  }

  async checkOrphans() {
    await waitForNextTurn();
    const { rows, fileNames } = await this.getStoredState();
    for (const fileName of fileNames) {
      this.assertInvariant(
        rows.some((row) => row.id === getFileId(fileName)),
        `${fileName} belongs to a row`,
      );
    }
  }

  async runStep({ actionName, bookIndex, faultType, turnCount, operationsUntilKill }) {
    const bookIdsBeforeAction = new Set(this.expectedBookIds);
    if (faultType) this.server.setFault({ type: faultType }, { count: 2 });
    this.process.remainingOperationCount = operationsUntilKill ?? Infinity;

    try {
      await this.actions[actionName](this.server.books[bookIndex]);
    } catch (error) {
      if (!this.isKilled) throw error;
      // A request that the kill interrupted was never confirmed, so it may be lost.
      this.expectedBookIds = new Set([...this.expectedBookIds].filter((bookId) => bookIdsBeforeAction.has(bookId)));
    }
    for (let turnIndex = 0; turnIndex < turnCount; turnIndex++) await waitForNextTurn();
    if (operationsUntilKill !== null) await this.relaunchApp();
  }

  /** Removes every fault and retries until each download is done. A relaunch would hide a stuck transfer. */
  async finishDownloads() {
    this.server.clearFaults();
    this.platform.network.setState({ isConnected: true });
    await waitUntil(async () => {
      await this.actions.resumeAll();
      return !this.getFiles().some(isPendingDownload);
    });
  }
}

const createRareOption = (arbitrary) => fc.oneof({ arbitrary: fc.constant(null), weight: 3 }, arbitrary);

const stepArbitrary = fc.record({
  actionName: fc.constantFrom(...Object.keys(new Simulation().actions)),
  bookIndex: fc.nat(BOOK_COUNT - 1),
  faultType: createRareOption(fc.constantFrom(...FAULT_TYPES)),
  /** Turns of the event loop before the next step. A request takes a few. */
  turnCount: fc.nat(25),
  /** File and SQL operations that still succeed before the app is killed and launched again. */
  operationsUntilKill: createRareOption(fc.nat(30)),
});

it(
  'holds its invariants through random actions, faults, kills and updates',
  async () => {
    const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 8, maxLength: 16 }), async (steps) => {
      const simulation = new Simulation();
      await simulation.start();
      try {
        await simulation.publishBooks(BOOK_COUNT, { fileSize: FILE_SIZE });

        for (const step of steps) await simulation.runStep(step);
        await simulation.finishDownloads();
        await simulation.relaunchApp();

        expect(simulation.violations).toEqual([]);
        expect(simulation.getFiles().filter(isPendingDownload)).toEqual([]);
      } finally {
        await simulation.stop();
      }
    });

    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true });
  },
  TEST_TIMEOUT_MS,
);
