const date = (column) => `${column} TEXT CHECK (${column} IS date(${column}))`;

export default `
ALTER TABLE items ADD COLUMN kind TEXT;
ALTER TABLE items ADD COLUMN ${date('warranty_ends_on')};
ALTER TABLE items ADD COLUMN warranty_months INTEGER CHECK (warranty_months > 0)
  CONSTRAINT one_warranty CHECK (warranty_months IS NULL OR warranty_ends_on IS NULL);
ALTER TABLE items ADD COLUMN earlier_uses INTEGER NOT NULL DEFAULT 0 CHECK (earlier_uses >= 0);
ALTER TABLE items ADD COLUMN leading_rate TEXT CHECK (leading_rate IN ('perUse', 'perHour', 'perDay'));
ALTER TABLE items ADD COLUMN ${date('dismissed_on')};
ALTER TABLE items ADD COLUMN predecessor_id TEXT REFERENCES items (id) ON DELETE SET NULL CHECK (predecessor_id <> id);
ALTER TABLE items ADD COLUMN purchase_entry_id TEXT REFERENCES money_entries (id) ON DELETE SET NULL;
CREATE INDEX items_by_predecessor ON items (predecessor_id) WHERE predecessor_id IS NOT NULL;
CREATE INDEX items_by_purchase ON items (purchase_entry_id) WHERE purchase_entry_id IS NOT NULL;

CREATE TRIGGER purchase_is_no_upkeep BEFORE UPDATE OF item_id ON money_entries BEGIN
  SELECT RAISE(ABORT, 'constraint purchase_is_no_upkeep')
  WHERE EXISTS (SELECT 1 FROM items WHERE id = NEW.item_id AND purchase_entry_id = NEW.id);
END;

-- Uses that are in no block, counted by the day.
CREATE TABLE item_tallies (
  id TEXT PRIMARY KEY,
  item_id TEXT NOT NULL REFERENCES items (id) ON DELETE CASCADE,
  ${date('date')} NOT NULL,
  uses INTEGER NOT NULL CHECK (uses > 0)
) STRICT;
CREATE INDEX tallies_by_item ON item_tallies (item_id, date, uses);

-- Months count from the date on which it was last done, and hours of use from the instant.
CREATE TABLE upkeep_plans (
  id TEXT PRIMARY KEY,
  item_id TEXT NOT NULL REFERENCES items (id) ON DELETE CASCADE,
  label TEXT NOT NULL,
  every_months INTEGER CHECK (every_months > 0),
  every_use_sec INTEGER CHECK (every_use_sec > 0),
  ${date('done_on')} NOT NULL,
  done_sec INTEGER NOT NULL,
  CONSTRAINT plan_has_one_interval CHECK ((every_months IS NULL) <> (every_use_sec IS NULL))
) STRICT;
CREATE INDEX plans_by_item ON upkeep_plans (item_id);

-- Version 1 copied an expense into an item and forgot which. They are tied again where only one pair fits.
UPDATE items SET purchase_entry_id = pair.entry_id FROM (
  SELECT i.id AS item_id, e.id AS entry_id,
    count(*) OVER (PARTITION BY i.id) * count(*) OVER (PARTITION BY e.id) AS fits
  FROM items i CROSS JOIN money_entries e ON e.date = i.purchased_on
  WHERE e.amount_minor = i.price_minor AND e.currency = i.currency AND e.direction = 'expense' AND e.item_id IS NULL
    AND lower(e.label) IN (lower(i.name), '')
) pair WHERE pair.item_id = items.id AND fits = 1;
`;
