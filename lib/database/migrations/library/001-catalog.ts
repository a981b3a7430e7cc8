/** Times are epoch milliseconds. */
export const CATALOG_MIGRATION = `
  CREATE TABLE books (
    id TEXT PRIMARY KEY NOT NULL,
    addedAt INTEGER NOT NULL,
    json TEXT NOT NULL -- the validated manifest entry
  );
  CREATE INDEX booksByAddedAt ON books (addedAt DESC, id);

  -- Has no row until the first catalog loads.
  CREATE TABLE catalogInfo (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    version INTEGER NOT NULL,
    etag TEXT,
    fetchedAt INTEGER NOT NULL
  );
`;
