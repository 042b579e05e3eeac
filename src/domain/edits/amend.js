// The block that the editor's Save would store. Three versions of it meet here:
//   stored   the block as the database has it now
//   base     the draft as it was when the editor opened
//   draft    the draft as it is at Save
// Only what the draft changed since its base is laid over the stored block, so Save reverts nothing done meanwhile.
import { dequal } from 'dequal/lite';
import { reviseBlock } from '../block';
import { entryDateOf, rowField } from '../blockDraft';
import { BLOCK_FIELDS, PLAIN_FIELDS } from '../blockFields';
import { entryToDraft, parseEntry } from '../entries';
import { indexById } from '../ids';
import { parseMetricValue } from '../metrics';
import { Refusal, parseFields } from '../refusal';
import { parseText } from '../text';
import { dateAt } from '../zones';

function changedFields(base, draft) {
  const changed = Object.entries(draft).filter(([field, value]) => !dequal(value, base[field]));
  return Object.fromEntries(changed);
}

/** The rows that one list will have, as { id, stored, changes }. `stored` is null for a new row. */
function mergeRows(list, versions) {
  const [stored, base, draft] = [versions.stored, versions.base, versions.draft].map((block) => indexById(block[list]));
  const rows = [];
  for (const row of versions.stored[list]) {
    const { id } = row;
    const wasRemovedInDraft = base[id] && !draft[id];
    if (!wasRemovedInDraft) rows.push({ id, stored: row, changes: changedFields(base[id] ?? {}, draft[id] ?? {}) });
  }
  for (const row of versions.draft[list]) {
    // Also a row that was edited here and has left the block meanwhile, so that nothing typed is lost.
    const isNew = !stored[row.id] && !dequal(row, base[row.id]);
    if (isNew) rows.push({ id: row.id, stored: null, changes: row });
  }
  return rows;
}

/** Parses every row, and refuses with each fault under its `rowField`. */
function parseRows(list, rows, parseRow) {
  const parsed = [];
  const byField = {};
  for (const row of rows) {
    try {
      parsed.push(parseRow(row));
    } catch (error) {
      if (!error.byField) throw error;
      for (const [field, refusal] of Object.entries(error.byField)) byField[rowField(list, row.id, field)] = refusal;
    }
  }
  const [first] = Object.values(byField);
  if (first) throw new Refusal(first.code, first.params, { byField });
  return parsed;
}

/** A stored time is never questioned, so that a note still saves while the clock is behind. */
function checkTime(field, { stored, draft }, span, nowSec) {
  if (draft.unreadTimes.includes(field)) throw new Refusal('errors.timeInvalid');
  const sec = span[field];
  if (sec === null) return sec;
  if (sec !== stored[field] && sec > nowSec) throw new Refusal('ledger.errors.future');
  if (field === 'endSec' && sec <= span.startSec) throw new Refusal('ledger.errors.endBeforeStart');
  return sec;
}

function mergeLinks({ stored, base, draft }) {
  const holds = (block, { refId }) => block.links.some((link) => link.refId === refId);
  const kept = stored.links.filter((link) => holds(draft, link) || !holds(base, link));
  const added = draft.links.filter((link) => !holds(base, link));
  return [...kept, ...added];
}

/** `versions` is { stored, base, draft }, and the draft's links all have ids. */
export function amendBlock(moment, versions, { decimalMark, metricDefs }) {
  const { stored, base, draft } = versions;
  const changes = changedFields(base, draft);
  const wanted = { ...stored, ...changes };
  const calendar = { zone: moment.zone, today: dateAt(moment.nowSec, moment.zone) };

  function parseEntryRow(row) {
    const entry = { ...(row.stored && entryToDraft(row.stored, decimalMark)), ...row.changes };
    const id = row.stored?.id ?? moment.newId();
    const date = entryDateOf(entry, stored, wanted, calendar);
    // A date that follows the block is checked with the block's times.
    const today = entry.pickedDate ? calendar.today : undefined;
    return parseEntry({ ...entry, id, date }, { decimalMark, today, storedDate: row.stored?.date });
  }

  function parseMetricRow(row) {
    const { metricId, text } = { ...row.stored, ...row.changes };
    if (text === undefined) return row.stored;
    const { value } = parseFields({
      value: () => parseMetricValue(text, { type: metricDefs[metricId].type, decimalMark }),
    });
    return { id: row.stored?.id ?? moment.newId(), metricId, value };
  }

  // The editor shows no row of a metric that has been deleted since.
  const metricRows = mergeRows('metrics', versions).filter((row) => row.stored || metricDefs[row.changes.metricId]);
  const takenAsTheyAre = Object.entries(changes).filter(([field]) => PLAIN_FIELDS.includes(field));
  return reviseBlock(moment, stored, {
    ...Object.fromEntries(takenAsTheyAre),
    categoryId: wanted.categoryId,
    links: mergeLinks(versions),
    photos: mergeRows('photos', versions).map((row) => row.stored ?? row.changes),
    ...parseFields({
      startSec: () => checkTime('startSec', versions, wanted, moment.nowSec),
      endSec: () => checkTime('endSec', versions, wanted, moment.nowSec),
      note: () => ('note' in changes ? parseText(changes.note) : stored.note),
      entries: () => parseRows('entries', mergeRows('entries', versions), parseEntryRow),
      metrics: () => parseRows('metrics', metricRows, parseMetricRow),
    }),
  });
}

/** What differs between two versions of a block, as keys under `block.fields` in the wording. */
export function differingFields(stored, amended) {
  const fields = ['startSec', 'endSec', 'categoryId', ...Object.keys(BLOCK_FIELDS)];
  return fields.filter((field) => !dequal(stored[field], amended[field]));
}
