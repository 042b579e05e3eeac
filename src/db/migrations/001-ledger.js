const LINK_TABLES = { person: 'people', place: 'places', item: 'items', tag: 'tags' };
const FOREVER = Number.MAX_SAFE_INTEGER;

const isDate = (column) => `${column} IS date(${column})`;

const namedTable = (table) => `
CREATE TABLE ${table} (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  name_key TEXT NOT NULL UNIQUE,
  search_key TEXT NOT NULL,
  note TEXT NOT NULL DEFAULT ''
) STRICT;`;

// Blocks are disjoint, so only the last one that starts before the new end can collide.
const refuseOverlap = (others) => `
  SELECT RAISE(ABORT, 'overlap') WHERE NEW.start_sec < (
    SELECT coalesce(end_sec, ${FOREVER}) FROM blocks
    WHERE start_sec < coalesce(NEW.end_sec, ${FOREVER}) AND ${others} ORDER BY start_sec DESC LIMIT 1
  );`;

// A link points into one of four tables, so triggers stand in for its foreign key.
const linkGuards = ([kind, table]) => `
CREATE TRIGGER link_needs_${kind} BEFORE INSERT ON block_links WHEN NEW.kind = '${kind}' BEGIN
  SELECT RAISE(ABORT, 'FOREIGN KEY constraint failed') WHERE NOT EXISTS (SELECT 1 FROM ${table} WHERE id = NEW.ref_id);
END;
CREATE TRIGGER unlink_${kind} AFTER DELETE ON ${table} BEGIN
  DELETE FROM block_links WHERE ref_id = OLD.id;
END;`;

export default `
CREATE TABLE profile (
  id TEXT PRIMARY KEY,
  display_name TEXT NOT NULL DEFAULT '',
  created_sec INTEGER NOT NULL,
  currency TEXT NOT NULL,
  week_start INTEGER NOT NULL CHECK (week_start BETWEEN 0 AND 6),
  is_lock_enabled INTEGER NOT NULL DEFAULT 0,
  language TEXT NOT NULL DEFAULT 'system',
  theme TEXT NOT NULL DEFAULT 'system' CHECK (theme IN ('system', 'light', 'dark')),
  ledger_view TEXT NOT NULL DEFAULT 'timeline' CHECK (ledger_view IN ('timeline', 'list')),
  last_backup_sec INTEGER
) STRICT;
CREATE UNIQUE INDEX one_profile ON profile ((id IS NOT NULL));

CREATE TABLE categories (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  name_key TEXT NOT NULL,
  search_key TEXT NOT NULL,
  color TEXT NOT NULL,
  parent_id TEXT REFERENCES categories (id),
  is_archived INTEGER NOT NULL DEFAULT 0,
  pin_place INTEGER UNIQUE
) STRICT;
CREATE UNIQUE INDEX category_siblings ON categories (coalesce(parent_id, ''), name_key);

${namedTable('people')}
${namedTable('places')}

CREATE TABLE tags (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  name_key TEXT NOT NULL,
  search_key TEXT NOT NULL,
  parent_id TEXT REFERENCES tags (id) ON DELETE CASCADE,
  path TEXT NOT NULL
) STRICT;
CREATE UNIQUE INDEX tag_siblings ON tags (coalesce(parent_id, ''), name_key);
CREATE INDEX tags_by_parent ON tags (parent_id);

CREATE TABLE items (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  name_key TEXT NOT NULL,
  search_key TEXT NOT NULL,
  note TEXT NOT NULL DEFAULT '',
  purchased_on TEXT CHECK (${isDate('purchased_on')}),
  price_minor INTEGER CHECK (price_minor >= 0),
  currency TEXT NOT NULL,
  lifespan_months INTEGER CHECK (lifespan_months > 0),
  earlier_use_sec INTEGER NOT NULL DEFAULT 0 CHECK (earlier_use_sec >= 0),
  status TEXT NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'retired')),
  retired_on TEXT CHECK (${isDate('retired_on')}),
  retire_reason TEXT CHECK (retire_reason IN ('wornOut', 'sold', 'givenAway', 'lost', 'other')),
  resale_minor INTEGER CHECK (resale_minor >= 0),
  created_sec INTEGER NOT NULL,
  CONSTRAINT retired_after_purchase CHECK (retired_on >= purchased_on),
  CONSTRAINT retired_has_date CHECK ((status = 'retired') = (retired_on IS NOT NULL))
) STRICT;

CREATE TABLE todos (
  id TEXT PRIMARY KEY,
  title TEXT NOT NULL,
  category_id TEXT REFERENCES categories (id),
  due TEXT CHECK (${isDate('due')}),
  status TEXT NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'in_progress', 'done')),
  done_sec INTEGER
) STRICT;
CREATE INDEX todos_by_status ON todos (status, done_sec, id);

-- No two blocks share a start, and keying rows by it keeps a day's blocks side by side on disk.
CREATE TABLE blocks (
  start_sec INTEGER PRIMARY KEY,
  end_sec INTEGER CONSTRAINT empty_span CHECK (end_sec > start_sec),
  id TEXT NOT NULL UNIQUE,
  category_id TEXT NOT NULL REFERENCES categories (id),
  emotion INTEGER CHECK (emotion BETWEEN -2 AND 2),
  todo_id TEXT REFERENCES todos (id) ON DELETE SET NULL,
  zone TEXT NOT NULL,
  created_sec INTEGER NOT NULL,
  updated_sec INTEGER NOT NULL,
  note TEXT NOT NULL DEFAULT '',
  note_key TEXT NOT NULL DEFAULT ''
) STRICT;
-- An index on end_sec itself would allow two, since nulls differ.
CREATE UNIQUE INDEX one_live_block ON blocks ((end_sec IS NULL)) WHERE end_sec IS NULL;
CREATE INDEX blocks_by_category ON blocks (category_id, start_sec);
-- Search reads only the notes, not every block.
CREATE INDEX blocks_with_notes ON blocks (start_sec, end_sec, note_key) WHERE note_key <> '';
CREATE INDEX blocks_by_todo ON blocks (todo_id) WHERE todo_id IS NOT NULL;

CREATE TRIGGER no_overlap_on_insert BEFORE INSERT ON blocks BEGIN ${refuseOverlap('TRUE')} END;
CREATE TRIGGER no_overlap_on_update BEFORE UPDATE OF start_sec, end_sec ON blocks BEGIN
  ${refuseOverlap('id <> OLD.id')}
  UPDATE block_links SET start_sec = NEW.start_sec, end_sec = NEW.end_sec WHERE block_id = OLD.id;
END;

-- A link repeats its block's span, so that hours with a person or an item are read from one index.
CREATE TABLE block_links (
  start_sec INTEGER NOT NULL,
  ref_id TEXT NOT NULL,
  end_sec INTEGER,
  kind TEXT NOT NULL CHECK (kind IN ('person', 'place', 'item', 'tag')),
  block_id TEXT NOT NULL REFERENCES blocks (id) ON DELETE CASCADE,
  PRIMARY KEY (start_sec, ref_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX links_by_block ON block_links (block_id);
CREATE INDEX links_by_ref ON block_links (ref_id, start_sec, end_sec);
${Object.entries(LINK_TABLES).map(linkGuards).join('')}

CREATE TABLE money_entries (
  id TEXT PRIMARY KEY,
  block_id TEXT REFERENCES blocks (id) ON DELETE CASCADE,
  item_id TEXT REFERENCES items (id) ON DELETE SET NULL,
  amount_minor INTEGER NOT NULL CHECK (amount_minor >= 0),
  currency TEXT NOT NULL,
  direction TEXT NOT NULL CHECK (direction IN ('expense', 'income')),
  label TEXT NOT NULL DEFAULT '',
  date TEXT NOT NULL CHECK (${isDate('date')}),
  CONSTRAINT entry_has_owner CHECK (block_id IS NOT NULL OR item_id IS NOT NULL)
) STRICT;
CREATE INDEX entries_by_block ON money_entries (block_id);
CREATE INDEX entries_by_item ON money_entries (item_id) WHERE item_id IS NOT NULL;
CREATE INDEX entries_by_date ON money_entries (date);

CREATE TABLE photos (
  id TEXT PRIMARY KEY,
  block_id TEXT REFERENCES blocks (id) ON DELETE CASCADE,
  item_id TEXT REFERENCES items (id) ON DELETE CASCADE,
  is_receipt INTEGER NOT NULL DEFAULT 0,
  path TEXT NOT NULL,
  width INTEGER NOT NULL,
  height INTEGER NOT NULL,
  taken_sec INTEGER,
  CONSTRAINT photo_has_one_owner CHECK ((block_id IS NULL) <> (item_id IS NULL))
) STRICT;
CREATE INDEX photos_by_block ON photos (block_id);
CREATE INDEX photos_by_item ON photos (item_id) WHERE item_id IS NOT NULL;

CREATE TABLE metric_defs (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  name_key TEXT NOT NULL UNIQUE,
  unit TEXT NOT NULL DEFAULT '',
  type TEXT NOT NULL CHECK (type IN ('number', 'count', 'boolean')),
  aggregate TEXT NOT NULL CHECK (aggregate IN ('sum', 'avg', 'last'))
) STRICT;

CREATE TABLE metric_values (
  id TEXT PRIMARY KEY,
  block_id TEXT NOT NULL REFERENCES blocks (id) ON DELETE CASCADE,
  metric_id TEXT NOT NULL REFERENCES metric_defs (id) ON DELETE CASCADE,
  value REAL NOT NULL
) STRICT;
CREATE INDEX metric_values_by_block ON metric_values (block_id);
CREATE INDEX metric_values_by_metric ON metric_values (metric_id);

CREATE TABLE budgets (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('time', 'money')),
  scope_type TEXT NOT NULL CHECK (scope_type IN ('category', 'tag', 'all')),
  scope_id TEXT CHECK ((scope_id IS NULL) = (scope_type = 'all')),
  period TEXT NOT NULL CHECK (period IN ('day', 'week', 'month', 'quarter', 'year')),
  limit_value INTEGER NOT NULL CHECK (limit_value > 0),
  currency TEXT CHECK ((currency IS NULL) = (kind = 'time'))
) STRICT;

CREATE TABLE templates (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  is_built_in INTEGER NOT NULL DEFAULT 0,
  prompts_json TEXT NOT NULL
) STRICT;

-- A reflection keeps the name and prompts that it answered, whatever becomes of its template.
CREATE TABLE reflections (
  id TEXT PRIMARY KEY,
  template_id TEXT REFERENCES templates (id) ON DELETE SET NULL,
  template_name TEXT NOT NULL,
  date TEXT NOT NULL CHECK (${isDate('date')}),
  prompts_json TEXT NOT NULL,
  answers_json TEXT NOT NULL
) STRICT;
CREATE INDEX reflections_by_date ON reflections (date, id);

CREATE TABLE diary_pages (
  date TEXT PRIMARY KEY CHECK (${isDate('date')}),
  generated_text TEXT NOT NULL DEFAULT '',
  generated_sec INTEGER,
  addendum TEXT NOT NULL DEFAULT ''
) STRICT;
`;
