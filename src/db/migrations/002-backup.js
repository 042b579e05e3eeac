export default `
CREATE TABLE folder_files (
  name TEXT PRIMARY KEY,
  address TEXT NOT NULL,
  size INTEGER NOT NULL,
  crc32 INTEGER,
  first_run INTEGER NOT NULL,
  dropped_run INTEGER
) STRICT, WITHOUT ROWID;
`;
