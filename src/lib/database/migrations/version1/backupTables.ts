// `backupCatalog` lists the memory directories of a backup, so that an automatic backup opens only
// those that changed. `revision` is the record's revision that was verified there, if any.
// `indexEntry` holds the memory's text, so it is null once the memory is deleted.
// `backupState` has one row. `archiveRevision` is the highest revision in the last complete backup.
export const BACKUP_TABLES = `
CREATE TABLE backupCatalog (
  rootUri TEXT NOT NULL,
  memoryId TEXT NOT NULL,
  revision INTEGER,
  verifiedImageIds TEXT NOT NULL,
  parentUri TEXT NOT NULL,
  directoryUri TEXT NOT NULL,
  relativePath TEXT NOT NULL,
  checksums TEXT NOT NULL,
  fingerprint TEXT,
  indexEntry TEXT,
  PRIMARY KEY (rootUri, memoryId)
);
CREATE INDEX backupCatalogByRevision ON backupCatalog (memoryId, revision);
CREATE INDEX liveMemoryRevisions ON records (id, revision, syncState, kind, deletedAt, isExample)
  WHERE kind = 'memory' AND deletedAt IS NULL AND NOT isExample;
CREATE TRIGGER clearIndexEntryOnDelete AFTER DELETE ON memories
BEGIN UPDATE backupCatalog SET indexEntry = NULL WHERE memoryId = old.id; END;
CREATE TRIGGER clearIndexEntryOnInsert AFTER INSERT ON backupCatalog
WHEN (SELECT deletedAt FROM records WHERE id = new.memoryId) IS NOT NULL
BEGIN UPDATE backupCatalog SET indexEntry = NULL WHERE memoryId = new.memoryId; END;

CREATE TABLE backupState (
  completedAt INTEGER,
  completedMemoryCount INTEGER NOT NULL DEFAULT 0,
  archiveRevision INTEGER NOT NULL DEFAULT 0,
  rootUri TEXT,
  locationName TEXT,
  isAutomatic INTEGER NOT NULL DEFAULT 1,
  isCatalogStale INTEGER NOT NULL DEFAULT 0,
  noticeDismissedAt INTEGER,
  noticeDismissedCount INTEGER NOT NULL DEFAULT 0
);
INSERT INTO backupState DEFAULT VALUES;
`;
