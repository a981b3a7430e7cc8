import { createBook } from '@/test/factories/book';

import { estimateIndexingCost, getStopReason } from './indexingPolicy';

const book = createBook();
const WIFI_CONDITIONS = { isConnected: true, indexByteCount: 500e6, freeByteCount: 500e6, liftedLimits: new Set() };

it.each([
  [{}, null, null],
  [{ isConnected: false }, 'offline', 'offline'],
  [{ hasRepeatedErrors: true }, 'unreachable', 'unreachable'],
  [{ hasRepeatedErrors: true, freeByteCount: 0 }, 'storageFull', 'storageFull'],
  [{ indexingPaused: true }, 'paused', null],
  [{ isTransferring: true }, 'downloading', null],
  [{ isCellular: true }, 'cellular', null],
  [{ isCellular: true, wifiOnly: true }, 'cellular', 'cellular'],
  [{ isCellular: true, wifiOnly: true, liftedLimits: new Set(['cellular']) }, null, null],
  [{ indexByteCount: 500e6 + 1 }, 'indexSize', null],
  [{ indexByteCount: 900e6, largeIndexAllowed: true }, null, null],
  [{ freeByteCount: 500e6 - 1 }, 'lowStorage', null],
  [{ freeByteCount: 100e6, liftedLimits: new Set(['cellular']) }, 'lowStorage', null],
  [{ freeByteCount: 49e6, liftedLimits: new Set(['lowStorage']) }, 'storageFull', null],
  [{ isCellular: true, wifiOnly: true, indexingPaused: true, requestedBookId: book.id }, null, null],
])('under %p stops a book for %s and a downloaded book for %s', (overrides, expectedReason, expectedDownloadReason) => {
  const conditions = { ...WIFI_CONDITIONS, ...overrides };

  expect(getStopReason({ book, isDownloaded: false }, conditions)).toBe(expectedReason);
  expect(getStopReason({ book, isDownloaded: true }, conditions)).toBe(expectedDownloadReason);
});

it('estimates the cost of a book without textFileSize from its page count', () => {
  const cost = estimateIndexingCost([createBook({ textFileSize: 750_000 }), createBook({ pageCount: 100 })]);

  expect(cost).toEqual({ downloadByteCount: 300_000, storageByteCount: 2_700_000 });
});
