// The columns hold space-separated terms from `tokenizeText`, so the `ascii` tokenizer only splits
// them. `rowid` is `memories.rowId`. Without `secure-delete`, deleted terms stay in old segments.
export const SEARCH_TABLES = `
CREATE VIRTUAL TABLE searchIndex USING fts5(
  title, labels, body,
  tokenize = 'ascii', prefix = '1 2 3', columnsize = 0
);
INSERT INTO searchIndex (searchIndex, rank) VALUES ('secure-delete', 1);

CREATE INDEX recognitionQueue ON images (createdAt) WHERE ocrStatus = 'pending' AND hasOriginal;
`;
