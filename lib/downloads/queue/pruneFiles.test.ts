import { BYTES_PER_MEGABYTE } from '@/lib/units';
import { createDownload } from '@/test/factories/bookFile';

import { pruneFiles } from './pruneFiles';
import { addReader, removeReader } from './readerReducers';

function createCachedFile(id, megabytes, overrides = {}) {
  return createDownload(id, {
    isDownload: false,
    status: 'done',
    isReadable: true,
    storedBytes: megabytes * BYTES_PER_MEGABYTE,
    ...overrides,
  });
}

const getRemainingIds = (files) => pruneFiles(files).map((file) => file.id);

it('keeps a cache of exactly 200 MB', () => {
  expect(getRemainingIds([createCachedFile('a', 100), createCachedFile('b', 100)])).toEqual(['a', 'b']);
});

it('evicts the least recently used files until the cache fits', () => {
  const files = [
    createCachedFile('a', 30),
    createCachedFile('b', 30),
    createCachedFile('c', 30),
    createCachedFile('d', 150),
  ];

  expect(getRemainingIds(files)).toEqual(['c', 'd']);
});

it('counts images toward the size of the cache', () => {
  const files = [createCachedFile('a', 1, { imageBytes: 20 * BYTES_PER_MEGABYTE }), createCachedFile('b', 190)];

  expect(getRemainingIds(files)).toEqual(['b']);
});

it('counts reading a book as a use', () => {
  const files = [createCachedFile('a', 80), createCachedFile('b', 80)];
  const openFiles = addReader({ files, connection: 'unrestricted' }, files[0].book, jest.fn());

  const remainingIds = getRemainingIds([...removeReader(openFiles, 'a'), createCachedFile('c', 80)]);

  expect(remainingIds).toEqual(['a', 'c']);
});

it('never evicts the open book', () => {
  const files = [createCachedFile('open', 300, { readerCount: 1 }), createCachedFile('closed', 10)];

  expect(getRemainingIds(files)).toEqual(['open']);
});

it('keeps only the last book read when it exceeds the limit by itself', () => {
  expect(getRemainingIds([createCachedFile('small', 10), createCachedFile('large', 300)])).toEqual(['large']);
});

it('neither counts nor evicts downloads', () => {
  const files = [createCachedFile('download', 500, { isDownload: true }), createCachedFile('cached', 100)];

  expect(getRemainingIds(files)).toEqual(['download', 'cached']);
});

it.each([
  ['unrestricted', 'new'],
  ['offline', 'outdated'],
])(
  'with an %s connection, opening a book that is cached in an outdated version leaves the %s file',
  (connection, expectedId) => {
    const file = createCachedFile('outdated', 10);

    const files = addReader({ files: [file], connection }, { ...file.book, version: 2 }, () => 'new');

    expect(getRemainingIds(files)).toEqual([expectedId]);
  },
);
