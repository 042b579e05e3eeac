export default `
-- What every new block of a category starts with. A declined row only keeps the app from offering it again.
CREATE TABLE usual_links (
  id TEXT PRIMARY KEY,
  category_id TEXT NOT NULL REFERENCES categories (id) ON DELETE CASCADE,
  person_id TEXT REFERENCES people (id) ON DELETE CASCADE,
  place_id TEXT REFERENCES places (id) ON DELETE CASCADE,
  item_id TEXT REFERENCES items (id) ON DELETE CASCADE,
  tag_id TEXT REFERENCES tags (id) ON DELETE CASCADE,
  is_declined INTEGER NOT NULL DEFAULT 0,
  CONSTRAINT usual_names_one CHECK (
    (person_id IS NOT NULL) + (place_id IS NOT NULL) + (item_id IS NOT NULL) + (tag_id IS NOT NULL) = 1
  )
) STRICT;
CREATE UNIQUE INDEX usual_once ON usual_links (category_id, coalesce(person_id, place_id, item_id, tag_id));
`;
