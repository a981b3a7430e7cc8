export const SEARCH_INDEX_MIGRATION = `
  -- One text file of one book. Searches see only 'complete' entries, so pages can be written and deleted in batches.
  CREATE TABLE indexEntries (
    entryKey INTEGER PRIMARY KEY AUTOINCREMENT,
    bookId TEXT NOT NULL,
    version INTEGER NOT NULL,
    sha256 TEXT,
    textPath TEXT NOT NULL,
    state TEXT NOT NULL DEFAULT 'writing' CHECK (state IN ('writing', 'complete', 'obsolete'))
  );
  CREATE UNIQUE INDEX completeEntriesByBook ON indexEntries (bookId) WHERE state = 'complete';
  CREATE INDEX obsoleteEntries ON indexEntries (entryKey) WHERE state = 'obsolete';

  -- The original text, for snippets. pageKey combines entryKey and page, and is also the rowid of pageIndex.
  CREATE TABLE pageTexts (
    pageKey INTEGER PRIMARY KEY,
    text TEXT NOT NULL
  );

  CREATE VIRTUAL TABLE pageIndex USING fts5 (
    foldedText, tokenize = 'trigram case_sensitive 1', content = '', contentless_delete = 1
  );

  -- Every character in pageIndex, to extend a two-character query to trigrams.
  CREATE TABLE indexedCharacters (character TEXT PRIMARY KEY) WITHOUT ROWID;

  -- Stored here because this database is excluded from device backups. The highest position is the latest.
  CREATE TABLE recentSearches (
    position INTEGER PRIMARY KEY,
    foldedQuery TEXT NOT NULL UNIQUE,
    query TEXT NOT NULL
  );
`;
