// The editor's Save. Only what the draft changed since `base` is laid over the stored block.
import { dequal } from 'dequal/lite';
import { replaceBlocks, reviseBlock } from '../block';
import { entryDateOf, rowField } from '../blockDraft';
import { entryToDraft, readEntry } from '../entries';
import { readMetricValue } from '../metrics';
import { Refusal, mustExist, readFields } from '../refusal';
import { isLive } from '../spans';
import { readText } from '../text';
import { dateAt, timeAt } from '../zones';

const changedFields = (base, draft) =>
  Object.fromEntries(Object.entries(draft).filter(([field, value]) => !dequal(value, base?.[field])));

const findRow = (rows, id) => rows.find((row) => row.id === id);

/**
 * The rows of one list as { id, stored, changes }. One that the draft edited and that has left the block meanwhile
 * comes back as a new row, so that nothing typed is lost.
 */
function mergeRows(list, { stored, base, draft }) {
  const kept = stored[list]
    .map((row) => ({ row, was: findRow(base[list], row.id), is: findRow(draft[list], row.id) }))
    .filter(({ was, is }) => is || !was)
    .map(({ row, was, is }) => ({ id: row.id, stored: row, changes: is ? changedFields(was, is) : {} }));
  const added = draft[list]
    .filter((row) => !findRow(stored[list], row.id) && !dequal(row, findRow(base[list], row.id)))
    .map((row) => ({ id: row.id, stored: null, changes: row }));
  return [...kept, ...added];
}

/** Reads every row, and files each refusal under its row. */
function readRows(list, rows, read) {
  const reader = (row) => () => {
    try {
      return read(row);
    } catch (error) {
      if (!error.byField) throw error;
      const filed = Object.entries(error.byField).map(([field, cause]) => [rowField(list, row.id, field), cause]);
      throw Object.assign(error, { byField: Object.fromEntries(filed) });
    }
  };
  return Object.values(readFields(Object.fromEntries(rows.map((row) => [rowField(list, row.id, ''), reader(row)]))));
}

/** A stored time is never questioned, so that a note still saves while the clock is behind. */
function readTime(field, { stored, draft }, span, nowSec) {
  if (draft.unreadTimes.includes(field)) throw new Refusal('errors.timeInvalid');
  const sec = span[field];
  if (sec !== null && sec !== stored[field] && sec > nowSec) throw new Refusal('ledger.errors.future');
  if (field === 'endSec' && sec !== null && sec <= span.startSec) throw new Refusal('ledger.errors.endBeforeStart');
  return sec;
}

function mergeLinks({ stored, base, draft }) {
  const holds = (links, { refId }) => links.some((link) => link.refId === refId);
  return [
    ...stored.links.filter((link) => holds(draft.links, link) || !holds(base.links, link)),
    ...draft.links.filter((link) => !holds(base.links, link)),
  ];
}

/** The block that Save would store. `versions` is { stored, base, draft }, and the draft's links all have ids. */
export function amendBlock(moment, versions, { decimalMark, metricDefs }) {
  const { stored, base, draft } = versions;
  const changes = changedFields(base, draft);
  const wanted = { ...stored, ...changes };
  const calendar = { zone: moment.zone, today: dateAt(moment.nowSec, moment.zone) };

  function entryOf(row) {
    const entry = { ...(row.stored && entryToDraft(row.stored, decimalMark)), ...row.changes };
    const date = entryDateOf(entry, stored, wanted, calendar);
    // A date that follows the block is checked with the block's times.
    const context = { decimalMark, today: entry.pickedDate ? calendar.today : undefined, storedDate: row.stored?.date };
    return readEntry({ ...entry, id: row.stored?.id ?? moment.newId(), date }, context);
  }
  function metricOf({ stored: row, changes: { metricId = row.metricId, text } }) {
    if (text === undefined) return row;
    const value = () => readMetricValue(text, { type: mustExist(metricDefs[metricId]).type, decimalMark });
    return { id: row?.id ?? moment.newId(), metricId, ...readFields({ value }) };
  }

  return reviseBlock(moment, stored, {
    categoryId: wanted.categoryId,
    emotion: wanted.emotion,
    links: mergeLinks(versions),
    photos: mergeRows('photos', versions).map((row) => row.stored ?? row.changes),
    ...readFields({
      startSec: () => readTime('startSec', versions, wanted, moment.nowSec),
      endSec: () => readTime('endSec', versions, wanted, moment.nowSec),
      note: () => ('note' in changes ? readText(changes.note) : stored.note),
      entries: () => readRows('entries', mergeRows('entries', versions), entryOf),
      metrics: () => readRows('metrics', mergeRows('metrics', versions), metricOf),
    }),
  });
}

/** The edge that `other` gives up to make room for `block`, or null if it would vanish or be cut in two. */
function yieldedEdge(block, other) {
  const keepsHead = other.startSec < block.startSec;
  const keepsTail = !isLive(block) && (other.endSec ?? Infinity) > block.endSec;
  if (keepsHead === keepsTail) return null;
  return keepsHead ? { endSec: block.startSec } : { startSec: block.endSec };
}

function overlapRefusal({ zone }, stored, collisions, categories) {
  const { other } = collisions.find(({ edge }) => !edge) ?? collisions[0];
  const refusal = new Refusal(
    isLive(other) ? 'block.errors.overlapLive' : 'block.errors.overlap',
    {
      name: categories[other.categoryId].name,
      from: timeAt(other.startSec, zone),
      to: isLive(other) ? '' : timeAt(other.endSec, zone),
    },
    other.startSec < stored.startSec ? 'startSec' : 'endSec',
  );
  const canMove = collisions.every(({ edge }) => edge);
  return Object.assign(refusal, { boundaries: canMove ? collisions.map(({ edge }) => Object.values(edge)[0]) : [] });
}

/**
 * Replaces `stored` with `amended`. `others` are the blocks in its way: they are refused, or with `movesBoundaries`
 * shortened. A refusal's `boundaries` are the instants that they would move to, if all of them would survive.
 */
export function planAmend(moment, stored, amended, { others, categories, movesBoundaries }) {
  if (dequal({ ...amended, updatedSec: stored.updatedSec }, stored)) return replaceBlocks([], []);
  const collisions = others.map((other) => ({ other, edge: yieldedEdge(amended, other) }));
  if (collisions.some(({ edge }) => !edge || !movesBoundaries)) {
    throw overlapRefusal(moment, stored, collisions, categories);
  }
  const shortened = collisions.map(({ other, edge }) => reviseBlock(moment, other, edge));
  return replaceBlocks([stored, ...others], [amended, ...shortened]);
}
