// Links go before what they name, as a cascade's do, so that Undo finds the name back in place before its links.
const unlinkFirst = ([kind, table]) => `
DROP TRIGGER unlink_${kind};
CREATE TRIGGER unlink_${kind} BEFORE DELETE ON ${table} BEGIN
  DELETE FROM block_links WHERE ref_id = OLD.id;
END;`;

export default `
${Object.entries({ person: 'people', place: 'places', item: 'items', tag: 'tags' }).map(unlinkFirst).join('')}

-- Version 1 kept generated text beside the addendum, where it outlived the blocks that it told of.
ALTER TABLE diary_pages RENAME TO old_pages;
CREATE TABLE diary_pages (
  date TEXT PRIMARY KEY CHECK (date IS date(date)),
  addendum TEXT NOT NULL
) STRICT;
INSERT INTO diary_pages SELECT date, addendum FROM old_pages WHERE addendum <> '';
DROP TABLE old_pages;

CREATE TABLE generated_pages (
  date TEXT PRIMARY KEY CHECK (date IS date(date)),
  generated_text TEXT NOT NULL,
  generated_sec INTEGER NOT NULL
) STRICT;

CREATE TABLE steps (
  id INTEGER PRIMARY KEY,
  taken_sec INTEGER NOT NULL,
  is_undone INTEGER NOT NULL DEFAULT 0,
  kind TEXT NOT NULL,
  about_json TEXT NOT NULL
) STRICT;
CREATE INDEX undone_steps ON steps (id) WHERE is_undone;

CREATE TABLE step_rows (
  id INTEGER PRIMARY KEY,
  step_id INTEGER NOT NULL,
  table_name TEXT NOT NULL,
  before_json TEXT,
  after_json TEXT
) STRICT;
CREATE INDEX rows_by_step ON step_rows (step_id);
CREATE TRIGGER step_takes_its_rows AFTER DELETE ON steps BEGIN
  DELETE FROM step_rows WHERE step_id = OLD.id;
END;

CREATE TABLE drafts (
  key TEXT PRIMARY KEY,
  saved_sec INTEGER NOT NULL,
  draft_json TEXT NOT NULL
) STRICT;

CREATE TABLE device_state (
  key TEXT PRIMARY KEY,
  value ANY
) STRICT, WITHOUT ROWID;
-- Version 1 did not note when a change was made, so there may have been one straight after the last backup.
INSERT INTO device_state SELECT 'unsavedSinceSec', coalesce(last_backup_sec, created_sec) FROM profile;
`;
