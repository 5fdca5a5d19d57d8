const BUILT_IN_OCCASION_NAMES = [
  'Birthday',
  'Holiday',
  'Wedding',
  'Anniversary',
  'Graduation',
  'Thank you',
  'Sympathy',
  'Travel',
  'Event',
  'School',
  'Other',
];

// `records` holds every memory and label with its field timestamps, or its tombstone.
// `revision` comes from one counter for the whole archive.
const RECORD_TABLES = `
CREATE TABLE records (
  id TEXT NOT NULL PRIMARY KEY,
  kind TEXT NOT NULL CHECK (kind IN ('memory', 'person', 'tag', 'occasion')),
  revision INTEGER NOT NULL,
  syncState TEXT NOT NULL CHECK (syncState IN ('local', 'queued', 'synced', 'conflict')),
  hasCloudCopy INTEGER NOT NULL DEFAULT 0,
  isExample INTEGER NOT NULL DEFAULT 0,
  deletedAt INTEGER,
  json TEXT NOT NULL
);
CREATE INDEX recordsByRevision ON records (revision);
CREATE INDEX recordsBySyncState ON records (syncState, id);
CREATE INDEX exampleRecords ON records (kind) WHERE isExample;

CREATE TABLE deletedImages (
  id TEXT NOT NULL PRIMARY KEY,
  memoryId TEXT NOT NULL
) WITHOUT ROWID;
`;

// `resolvedId` differs from `id` for a merged label and for a duplicate name from another device.
function createLabelTable(table: string, extraColumns = ''): string {
  return `
CREATE TABLE ${table} (
  id TEXT NOT NULL PRIMARY KEY,
  name TEXT NOT NULL,
  nameKey TEXT NOT NULL,
  mergedIntoId TEXT,
  resolvedId TEXT,
  isExample INTEGER NOT NULL DEFAULT 0,
  memoryCount INTEGER NOT NULL DEFAULT 0,
  ${extraColumns}
  createdAt INTEGER NOT NULL
) WITHOUT ROWID;
CREATE INDEX ${table}ByNameKey ON ${table} (nameKey);
CREATE INDEX ${table}ByMergedIntoId ON ${table} (mergedIntoId);
CREATE INDEX ${table}ByResolvedId ON ${table} (resolvedId);
`;
}

// `createdDate` is the local date of `createdAt`. `timelineDate` pads unknown parts with 00.
const MEMORY_TABLES = `
CREATE TABLE memories (
  rowId INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  title TEXT NOT NULL,
  occasionId TEXT,
  memoryDate TEXT,
  datePrecision TEXT AS (
    CASE length(memoryDate) WHEN 4 THEN 'year' WHEN 7 THEN 'month' WHEN 10 THEN 'day' END
  ),
  treasured INTEGER NOT NULL,
  isExample INTEGER NOT NULL,
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL,
  createdDate TEXT NOT NULL,
  timelineDate TEXT AS (coalesce(substr(memoryDate || '-00-00', 1, 10), createdDate)) STORED,
  hasPeople INTEGER NOT NULL DEFAULT 0,
  imageCount INTEGER NOT NULL,
  coverImageId TEXT,
  isTextEdited INTEGER NOT NULL,
  notes TEXT NOT NULL,
  recognizedText TEXT NOT NULL
);
CREATE INDEX memoriesByCreatedAt ON memories (createdAt, rowId, imageCount);
CREATE INDEX memoriesByTimelineDate ON memories (timelineDate, createdAt);
CREATE INDEX memoriesByOccasion ON memories (occasionId, createdAt);
CREATE INDEX treasuredMemories ON memories (createdAt) WHERE treasured;
CREATE INDEX incompleteMemories ON memories (createdAt) WHERE memoryDate IS NULL OR NOT hasPeople;

CREATE TABLE images (
  id TEXT NOT NULL PRIMARY KEY,
  memoryId TEXT NOT NULL REFERENCES memories (id) ON DELETE CASCADE,
  role TEXT NOT NULL CHECK (role IN ('front', 'inside', 'back', 'extra')),
  sortIndex INTEGER NOT NULL,
  createdAt INTEGER NOT NULL,
  hasOriginal INTEGER NOT NULL DEFAULT 0,
  ocrStatus TEXT NOT NULL CHECK (ocrStatus IN ('pending', 'done', 'failed')),
  ocrAttemptCount INTEGER NOT NULL DEFAULT 0,
  original TEXT NOT NULL,
  edits TEXT NOT NULL,
  recognizedText TEXT
);
CREATE INDEX imagesByMemory ON images (memoryId, sortIndex, id);
CREATE INDEX imagesByOcrStatus ON images (ocrStatus, createdAt);
CREATE INDEX imagesWithoutOriginal ON images (createdAt) WHERE NOT hasOriginal;
`;

// `labelReferences` holds the ids that the user chose, and the link tables hold them resolved.
// Links repeat the memory's `createdAt`, so that a page of one label's memories needs no sort.
const LINK_TABLES = `
CREATE TABLE labelReferences (
  memoryRowId INTEGER NOT NULL REFERENCES memories (rowId) ON DELETE CASCADE,
  relation TEXT NOT NULL CHECK (relation IN ('sender', 'recipient', 'tag', 'occasion')),
  sortIndex INTEGER NOT NULL,
  labelId TEXT NOT NULL,
  PRIMARY KEY (memoryRowId, relation, sortIndex)
) WITHOUT ROWID;
CREATE INDEX labelReferencesByLabel ON labelReferences (labelId);

CREATE TABLE memoryPeople (
  memoryRowId INTEGER NOT NULL REFERENCES memories (rowId) ON DELETE CASCADE,
  personId TEXT NOT NULL,
  direction TEXT NOT NULL CHECK (direction IN ('sender', 'recipient')),
  sortIndex INTEGER NOT NULL,
  createdAt INTEGER NOT NULL,
  PRIMARY KEY (memoryRowId, personId, direction)
) WITHOUT ROWID;
CREATE INDEX memoryPeopleByPerson ON memoryPeople (personId, createdAt, memoryRowId);

CREATE TABLE memoryTags (
  memoryRowId INTEGER NOT NULL REFERENCES memories (rowId) ON DELETE CASCADE,
  tagId TEXT NOT NULL,
  sortIndex INTEGER NOT NULL,
  createdAt INTEGER NOT NULL,
  PRIMARY KEY (memoryRowId, tagId)
) WITHOUT ROWID;
CREATE INDEX memoryTagsByTag ON memoryTags (tagId, createdAt, memoryRowId);
`;

// A person who both sent and received a memory has two links to it, and counts it once.
const MEMORY_COUNT_TRIGGERS = `
CREATE TRIGGER incrementPersonCount AFTER INSERT ON memoryPeople
WHEN (SELECT count(*) FROM memoryPeople
      WHERE memoryRowId = new.memoryRowId AND personId = new.personId) = 1
BEGIN UPDATE people SET memoryCount = memoryCount + 1 WHERE id = new.personId; END;

CREATE TRIGGER decrementPersonCount AFTER DELETE ON memoryPeople
WHEN (SELECT count(*) FROM memoryPeople
      WHERE memoryRowId = old.memoryRowId AND personId = old.personId) = 0
BEGIN UPDATE people SET memoryCount = memoryCount - 1 WHERE id = old.personId; END;

CREATE TRIGGER incrementTagCount AFTER INSERT ON memoryTags
BEGIN UPDATE tags SET memoryCount = memoryCount + 1 WHERE id = new.tagId; END;

CREATE TRIGGER decrementTagCount AFTER DELETE ON memoryTags
BEGIN UPDATE tags SET memoryCount = memoryCount - 1 WHERE id = old.tagId; END;

CREATE TRIGGER moveOccasionCount AFTER UPDATE OF occasionId ON memories
BEGIN
  UPDATE occasions SET memoryCount = memoryCount - 1 WHERE id = old.occasionId;
  UPDATE occasions SET memoryCount = memoryCount + 1 WHERE id = new.occasionId;
END;

CREATE TRIGGER decrementOccasionCount AFTER DELETE ON memories
BEGIN UPDATE occasions SET memoryCount = memoryCount - 1 WHERE id = old.occasionId; END;
`;

const INCREMENT_SECTION_COUNT = `
  INSERT INTO timelineSections VALUES (substr(new.timelineDate, 1, 7), 1)
  ON CONFLICT DO UPDATE SET memoryCount = memoryCount + 1;`;
const DECREMENT_SECTION_COUNT = `
  UPDATE timelineSections SET memoryCount = memoryCount - 1
  WHERE period = substr(old.timelineDate, 1, 7);`;

const TIMELINE_SECTIONS = `
CREATE TABLE timelineSections (
  period TEXT NOT NULL PRIMARY KEY,
  memoryCount INTEGER NOT NULL
) WITHOUT ROWID;

CREATE TRIGGER incrementSectionCount AFTER INSERT ON memories
BEGIN ${INCREMENT_SECTION_COUNT} END;

CREATE TRIGGER decrementSectionCount AFTER DELETE ON memories
BEGIN ${DECREMENT_SECTION_COUNT} END;

CREATE TRIGGER moveSectionCount AFTER UPDATE OF memoryDate ON memories
WHEN old.timelineDate <> new.timelineDate
BEGIN ${DECREMENT_SECTION_COUNT} ${INCREMENT_SECTION_COUNT} END;
`;

// Every device creates the same records, with timestamp 0, so they sync only after a change.
const BUILT_IN_OCCASIONS = `
INSERT INTO occasions (id, name, nameKey, isBuiltIn, createdAt)
SELECT printf('00000000-0000-0000-0000-%012d', key + 1), value, lower(value), 1, 0
FROM json_each('${JSON.stringify(BUILT_IN_OCCASION_NAMES)}');
UPDATE occasions SET resolvedId = id;

INSERT INTO records (id, kind, revision, syncState, json)
SELECT id, 'occasion', 0, 'local', json_object(
  'kind', 'occasion', 'id', id, 'createdAt', 0,
  'fields', json_object(
    'name', json_object('value', name, 'updatedAt', 0),
    'mergedIntoId', json_object('value', NULL, 'updatedAt', 0)))
FROM occasions;
`;

export const ARCHIVE_TABLES = [
  RECORD_TABLES,
  createLabelTable('people'),
  createLabelTable('tags'),
  createLabelTable('occasions', 'isBuiltIn INTEGER NOT NULL DEFAULT 0,'),
  MEMORY_TABLES,
  LINK_TABLES,
  MEMORY_COUNT_TRIGGERS,
  TIMELINE_SECTIONS,
  BUILT_IN_OCCASIONS,
].join('');
