/*
 * What was typed into a form and is neither saved nor discarded:
 *   subject   { kind, id, ... }: which form, and all that opens it again. A record that is yet to be made has no `id`
 *   values    the fields that were changed; for a record that is yet to be made, all of them
 *   base      what those fields held when the form opened
 *   format    the DRAFT_FORMAT that it was stored under
 */
import { dequal } from 'dequal/lite';

/** Raise it when a form renames a field or changes what one holds. Older drafts then show only their words. */
export const DRAFT_FORMAT = 1;

const TYPED_FIELDS = 'title name displayName label amount price resale unit text lines answers note addendum'.split(
  ' ',
);

export function draftKey({ kind, ...rest }) {
  const parts = Object.keys(rest).filter((name) => rest[name]);
  return [DRAFT_FORMAT, kind, ...parts.sort().map((name) => `${name}=${rest[name]}`)].join(' ');
}

const isObject = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);

export const isDraft = (draft) => [draft?.subject, draft?.base, draft?.values].every(isObject);

export function makeDraft(subject, start, values) {
  const fields = Object.keys(values).filter((name) => !subject.id || !dequal(values[name], start[name]));
  const pick = (source) => Object.fromEntries(fields.map((name) => [name, source[name]]));
  return { format: DRAFT_FORMAT, subject, base: pick(start), values: pick(values) };
}

/** The draft, or a first one, with more photos in one `field`. */
export function withPhotos(draft, { subject, field }, photos) {
  const { base, values } = draft ?? { base: {}, values: {} };
  return {
    format: DRAFT_FORMAT,
    subject,
    base: { [field]: [], ...base },
    values: { ...values, [field]: [...(values[field] ?? []), ...photos] },
  };
}

function mergeRows(base, typed, stored) {
  const keyOf = (row) => row.id ?? row.refId ?? `${row.kind} ${row.name}`;
  const find = (rows, row) => rows.find((other) => keyOf(other) === keyOf(row));
  const kept = stored
    .filter((row) => find(typed, row) || !find(base, row))
    .map((row) => (find(base, row) ? merge(find(base, row), find(typed, row), row) : row));
  // Also a row that was edited and has left the record since.
  return [...kept, ...typed.filter((row) => !find(stored, row) && !dequal(row, find(base, row)))];
}

/** Lays what `typed` changed since `base` over what is `stored` now. */
function merge(base, typed, stored, field) {
  if (dequal(typed, base) || dequal(typed, stored)) return stored;
  if (dequal(stored, base)) return typed;
  const versions = [base, typed, stored];
  if (versions.every((rows) => Array.isArray(rows) && rows.every(isObject))) return mergeRows(...versions);
  if (versions.every(isObject)) {
    return Object.fromEntries(Object.keys(stored).map((name) => [name, merge(base[name], typed[name], stored[name])]));
  }
  // Neither note is given up unseen.
  return field === 'note' ? [typed, stored].filter(Boolean).join('\n\n') : typed;
}

const shapeOf = (value) => (Array.isArray(value) ? 'list' : typeof value);
const fits = (value, like) => value === null || like === null || like === undefined || shapeOf(value) === shapeOf(like);

/**
 * The `values` of a form that would have opened with `start`. What the draft left alone follows the record.
 * `hasClash` says that a field which it changed has since changed in the record too.
 */
export function resumeDraft({ subject, base, values: typed }, start) {
  const fields = Object.keys(typed).filter((name) => name in start && fits(typed[name], start[name]));
  const valueOf = (name) => (subject.id ? merge(base[name], typed[name], start[name], name) : typed[name]);
  // Rows that were only added clash with nothing.
  const clashes = (name) => !dequal(base[name], []) && !dequal(base[name], start[name]);
  return {
    values: { ...start, ...Object.fromEntries(fields.map((name) => [name, valueOf(name)])) },
    hasClash: Boolean(subject.id) && fields.some(clashes),
  };
}

function textsIn(value, field) {
  if (Array.isArray(value)) return value.flatMap((part) => textsIn(part, field));
  if (isObject(value)) return Object.entries(value).flatMap(([name, part]) => textsIn(part, name));
  return typeof value === 'string' && TYPED_FIELDS.includes(field) && value.trim() ? [value.trim()] : [];
}

/** The texts that were typed into a draft, of any format. */
export function wordsOf({ base, values }) {
  const earlier = textsIn(base);
  return textsIn(values).filter((text) => !earlier.includes(text));
}
