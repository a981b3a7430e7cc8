/** Times are epoch milliseconds. Deletes are soft, so that sync can propagate them. */
export const USER_RECORDS_MIGRATION = `
  CREATE TABLE readingStates (
    bookId TEXT PRIMARY KEY NOT NULL,
    lastPage INTEGER NOT NULL,
    pageCount INTEGER NOT NULL, -- of the file that lastPage refers to
    updatedAt INTEGER NOT NULL, -- 0 until a page is turned
    lastOpenedAt INTEGER -- NULL until the book is opened on this device
  );

  CREATE TABLE bookmarks (
    id TEXT NOT NULL,
    bookId TEXT NOT NULL,
    page INTEGER NOT NULL,
    label TEXT, -- NULL shows the default label in the interface language
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    deleted INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (bookId, page)
  );

  CREATE TABLE notes (
    id TEXT PRIMARY KEY NOT NULL,
    bookId TEXT NOT NULL,
    page INTEGER NOT NULL,
    text TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    deleted INTEGER NOT NULL DEFAULT 0
  );
  CREATE INDEX notesByBook ON notes (bookId, page);

  CREATE TABLE favorites (
    bookId TEXT PRIMARY KEY NOT NULL,
    addedAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    deleted INTEGER NOT NULL DEFAULT 0
  );

  -- Names the book of a bookmark or note after it has left the catalog.
  CREATE TABLE annotatedBooks (
    id TEXT PRIMARY KEY NOT NULL,
    title TEXT NOT NULL,
    author TEXT NOT NULL
  );
`;
