/** Offsets are not stored: the size of the partial file is the offset. */
export const DOWNLOADS_MIGRATION = `
  CREATE TABLE bookFiles (
    id TEXT PRIMARY KEY NOT NULL,
    book TEXT NOT NULL, -- JSON of the manifest entry that describes this file
    isDownload INTEGER NOT NULL, -- 0 for a file in the reading cache
    status TEXT NOT NULL CHECK (status IN ('queued', 'paused', 'failed', 'done')),
    errorCode TEXT,
    etag TEXT,
    sequenceNumber INTEGER NOT NULL
  );
`;
