// `syncShards` is the cursor; `appliedNames` is a JSON array. `syncMetadata` has exactly one row.
export const SYNC_TABLES = `
CREATE TABLE syncShards (
  shard TEXT NOT NULL PRIMARY KEY,
  appliedNames TEXT NOT NULL DEFAULT '[]',
  keptName TEXT,
  isDirty INTEGER NOT NULL DEFAULT 0
) WITHOUT ROWID;

CREATE TABLE syncMetadata (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  accountKey TEXT,
  hasSynced INTEGER NOT NULL DEFAULT 0,
  pushedSettingsUpdatedAt INTEGER NOT NULL DEFAULT 0,
  repairedAt INTEGER NOT NULL DEFAULT 0,
  succeededAt INTEGER
);
INSERT INTO syncMetadata (id) VALUES (1);
`;
