/** A row is pending while `updatedAt` differs from `syncedUpdatedAt`, so its writers need not know about sync. */
export const SYNC_MIGRATION = `
  CREATE TABLE syncCheckpoint (
    keyId TEXT, -- identifies the key that the reader agreed to sync with; NULL until sync is first turned on
    cursor TEXT, -- NULL until the first pull with that key
    lastSyncedAt INTEGER,
    erasedAt INTEGER
  );
  INSERT INTO syncCheckpoint DEFAULT VALUES;

  ALTER TABLE readingStates ADD COLUMN syncedUpdatedAt INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE bookmarks ADD COLUMN syncedUpdatedAt INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE notes ADD COLUMN syncedUpdatedAt INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE favorites ADD COLUMN syncedUpdatedAt INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE annotatedBooks ADD COLUMN syncedUpdatedAt INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE annotatedBooks ADD COLUMN updatedAt INTEGER NOT NULL DEFAULT 1;

  CREATE INDEX pendingReadingStates ON readingStates (updatedAt) WHERE updatedAt <> syncedUpdatedAt;
  CREATE INDEX pendingBookmarks ON bookmarks (updatedAt) WHERE updatedAt <> syncedUpdatedAt;
  CREATE INDEX pendingNotes ON notes (updatedAt) WHERE updatedAt <> syncedUpdatedAt;
  CREATE INDEX pendingFavorites ON favorites (updatedAt) WHERE updatedAt <> syncedUpdatedAt;
  CREATE INDEX pendingAnnotatedBooks ON annotatedBooks (updatedAt) WHERE updatedAt <> syncedUpdatedAt;

  CREATE TRIGGER timestampInsertedBook AFTER INSERT ON annotatedBooks WHEN new.syncedUpdatedAt = 0
  BEGIN
    UPDATE annotatedBooks SET updatedAt = round(unixepoch('subsec') * 1000) WHERE id = new.id;
  END;

  CREATE TRIGGER timestampRenamedBook AFTER UPDATE OF title, author ON annotatedBooks
  WHEN new.updatedAt = old.updatedAt AND (new.title, new.author) <> (old.title, old.author)
  BEGIN
    UPDATE annotatedBooks SET updatedAt = max(round(unixepoch('subsec') * 1000), updatedAt + 1) WHERE id = new.id;
  END;

  -- One random id for each of the note's last 50 edits, newest first. An id and its separator take 13 characters.
  ALTER TABLE notes ADD COLUMN revisionIds TEXT NOT NULL DEFAULT '';
  UPDATE notes SET revisionIds = lower(hex(randomblob(6)));

  CREATE TRIGGER addFirstNoteRevision AFTER INSERT ON notes WHEN new.revisionIds = ''
  BEGIN
    UPDATE notes SET revisionIds = lower(hex(randomblob(6))) WHERE id = new.id;
  END;

  CREATE TRIGGER addNoteRevision AFTER UPDATE OF updatedAt ON notes
  WHEN new.updatedAt <> old.updatedAt AND new.revisionIds = old.revisionIds
  BEGIN
    UPDATE notes SET revisionIds = substr(lower(hex(randomblob(6))) || ' ' || revisionIds, 1, 50 * 13 - 1)
    WHERE id = new.id;
  END;
`;
