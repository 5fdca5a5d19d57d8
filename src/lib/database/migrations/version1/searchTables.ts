// The columns hold space-separated terms from `tokenizeText`, so the `ascii` tokenizer only splits
// them. `rowid` is `memories.rowId`. Without `secure-delete`, deleted terms stay in old segments.
const SEARCH_INDEX = `
CREATE VIRTUAL TABLE searchIndex USING fts5(
  title, labels, body,
  tokenize = 'ascii', prefix = '1 2 3', columnsize = 0
);
INSERT INTO searchIndex (searchIndex, rank) VALUES ('secure-delete', 1);
`;

// Ranking reads a row for every match, so it has a narrow table without the long texts.
const RANKING_KEYS = `
CREATE TABLE rankingKeys (
  rowId INTEGER PRIMARY KEY REFERENCES memories (rowId) ON DELETE CASCADE,
  id TEXT NOT NULL,
  createdAt INTEGER NOT NULL,
  titleTerms TEXT NOT NULL,
  labelTerms TEXT NOT NULL
);

CREATE TRIGGER updateRankingCreatedAt AFTER UPDATE OF createdAt ON memories
WHEN new.createdAt != old.createdAt
BEGIN UPDATE rankingKeys SET createdAt = new.createdAt WHERE rowId = new.rowId; END;
`;

const RECOGNITION_QUEUE = `
CREATE INDEX recognitionQueue ON images (createdAt) WHERE ocrStatus = 'pending' AND hasOriginal;
`;

export const SEARCH_TABLES = [SEARCH_INDEX, RANKING_KEYS, RECOGNITION_QUEUE].join('');
