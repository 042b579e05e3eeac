import { PHOTO_KEYS } from './photos';

/*
 * All that a block can hold besides its span and category. Reading, writing, drafts, split and merge follow this list.
 *
 *   empty    the value of a block that has none
 *   split    'both' halves keep it, or it stays on the 'first' unless it is moved
 *   merge    'join' two texts, 'unite' two lists, or 'ask' when both blocks have a value and they differ
 *   table    for a list whose rows belong to one block: where they are stored, with the `keys` of a row
 *   endsWithCategory   it says what the block was, so it goes when the block becomes another category
 */
export const BLOCK_FIELDS = {
  note: { empty: '', split: 'first', merge: 'join' },
  emotion: { empty: null, split: 'both', merge: 'ask' },
  todoId: { empty: null, split: 'both', merge: 'ask', endsWithCategory: true },
  links: { empty: [], split: 'both', merge: 'unite' },
  entries: {
    empty: [],
    split: 'first',
    merge: 'unite',
    table: 'money_entries',
    keys: ['id', 'amountMinor', 'currency', 'direction', 'label', 'date', 'itemId'],
  },
  photos: { empty: [], split: 'first', merge: 'unite', table: 'photos', keys: PHOTO_KEYS },
  metrics: { empty: [], split: 'first', merge: 'unite', table: 'metric_values', keys: ['id', 'metricId', 'value'] },
};

/** The names of the fields that pass a test of their description. */
export const fieldsWhere = (passes) => Object.keys(BLOCK_FIELDS).filter((name) => passes(BLOCK_FIELDS[name]));

/** The fields that are a column of the block's own row. */
export const PLAIN_FIELDS = fieldsWhere(({ empty }) => !Array.isArray(empty));

export const OWNED_LISTS = fieldsWhere(({ table }) => table);

/** An object of those fields, each with `valueOf(name)`. */
export const mapFields = (names, valueOf) => Object.fromEntries(names.map((name) => [name, valueOf(name)]));

export const emptyFields = (names = Object.keys(BLOCK_FIELDS)) => mapFields(names, (name) => BLOCK_FIELDS[name].empty);

/** Whether a block, or a draft of one, is more than a category and a span. */
export const holdsDetails = (block) =>
  Object.entries(BLOCK_FIELDS).some(([name, { empty }]) =>
    Array.isArray(empty) ? block[name].length > 0 : block[name] !== empty,
  );
