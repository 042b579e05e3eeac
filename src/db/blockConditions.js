/*
 * SQL for the blocks that a list wants: those that meet its `span` and pass all its `clauses`. A clause is an object
 * of traits, and a block passes if it has any one of them.
 */
import { mayMeetSpan, meetsSpan } from './spans';

// With more blocks than this in even the rarest clause, walking the ledger is quicker than gathering them.
const MOST_TO_GATHER = 20_000;

/** Runs the statement that `write(bind)` gives. `bind(value)` names a parameter, and `params` has the others. */
export function runBound(run, write, params) {
  const bound = { ...params };
  let count = 0;
  const text = write((value) => {
    bound[`value${++count}`] = value;
    return `:value${count}`;
  });
  return run(text, bound);
}

const among = (values, bind) => `IN (SELECT value FROM json_each(${bind(values)}))`;

/** The condition on a money entry `e`. */
export function entryCondition({ first, last, labels, currency, direction }, bind) {
  const conditions = [
    first && `e.date >= ${bind(first)}`,
    last && `e.date <= ${bind(last)}`,
    labels && `e.label ${among(labels, bind)}`,
    currency && `e.currency = ${bind(currency)}`,
    direction && `e.direction = ${bind(direction)}`,
  ];
  return conditions.filter(Boolean).join(' AND ') || 'TRUE';
}

const ofOwnRow = (condition) => ({
  test: condition,
  source: (value, bind) => `blocks b WHERE ${condition(value, bind)}`,
});

const ofOwnedRows = (table, index, condition) => ({
  test: (value, bind) =>
    `EXISTS (SELECT 1 FROM ${table} e INDEXED BY ${index} WHERE e.block_id = b.id AND ${condition(value, bind)})`,
  source: (value, bind) => `${table} e CROSS JOIN blocks b ON b.id = e.block_id WHERE ${condition(value, bind)}`,
});

const inNote = (word, bind) => `b.note_key <> '' AND instr(b.note_key, ${bind(word)})`;

// `test` is the condition on a block `b`. `source` reads the blocks that have the trait from an index, as `b`.
const TRAITS = {
  categoryIds: ofOwnRow((ids, bind) => `b.category_id ${among(ids, bind)}`),
  todoIds: ofOwnRow((ids, bind) => `b.todo_id ${among(ids, bind)}`),
  startsWithin: {
    test: (spans, bind) =>
      spans.map((span) => `b.start_sec BETWEEN ${bind(span.startSec)} AND ${bind(span.endSec - 1)}`).join(' OR '),
    source: (spans, bind) => `json_each(${bind(spans)}) CROSS JOIN blocks b
      WHERE b.start_sec >= value ->> 'startSec' AND b.start_sec < value ->> 'endSec'`,
    isBounded: true,
  },
  emotion: { test: (emotion, bind) => `b.emotion = ${bind(emotion)}` },
  noteWord: {
    test: inNote,
    source: (word, bind) => `blocks b INDEXED BY blocks_with_notes WHERE ${inNote(word, bind)}`,
  },
  refIds: {
    test: (ids, bind) =>
      `EXISTS (SELECT 1 FROM block_links WHERE start_sec = b.start_sec AND +ref_id ${among(ids, bind)})`,
    source: (ids, bind) => `block_links b INDEXED BY links_by_ref WHERE ref_id ${among(ids, bind)}`,
  },
  labels: ofOwnedRows('money_entries', 'entries_by_block', (labels, bind) => entryCondition({ labels }, bind)),
  entries: ofOwnedRows('money_entries', 'entries_by_block', entryCondition),
  metricIds: ofOwnedRows('metric_values', 'metric_values_by_block', (ids, bind) => `e.metric_id ${among(ids, bind)}`),
  hasPhotos: ofOwnedRows('photos', 'photos_by_block', () => 'TRUE'),
};

// The cheapest tests come first. A trait that lists nothing is left out.
const traitsOf = (clause) =>
  Object.entries(TRAITS).flatMap(([name, trait]) =>
    clause[name] === undefined || clause[name].length === 0 ? [] : [{ ...trait, value: clause[name] }],
  );

export function clauseCondition(clause, bind) {
  const tests = traitsOf(clause).map(({ test, value }) => test(value, bind));
  return `(${tests.join(' OR ') || 'FALSE'})`;
}

function startsOf(clause, { startSec, endSec }, bind) {
  const sources = traitsOf(clause).map(
    ({ source, value, isBounded }) =>
      `SELECT b.start_sec FROM ${source(value, bind)} ${isBounded ? '' : `AND ${mayMeetSpan('b', bind(startSec), bind(endSec))}`}`,
  );
  return sources.join(' UNION ALL ') || 'SELECT NULL WHERE FALSE';
}

/** The clause with the fewest blocks, or null if all are common. Counting stops at the fewest so far. */
export async function selectRarestClause(sql, { clauses, span }) {
  let [rarest, fewest] = [null, MOST_TO_GATHER];
  for (const clause of clauses.filter((each) => traitsOf(each).every((trait) => trait.source))) {
    const { count } = await runBound(
      sql.get,
      (bind) => `SELECT count(*) AS count FROM (${startsOf(clause, span, bind)} LIMIT ${bind(fewest)} + 0)`,
    );
    if (count < fewest) [rarest, fewest] = [clause, count];
  }
  return rarest;
}

/** The condition on a block `b`. It reads the blocks of the `rarest` clause, or without one all those of the span. */
export function blockCondition({ clauses, span, rarest }, bind) {
  // The plus keeps SQLite from choosing an index that it would have to sort afterwards.
  const tests = clauses.filter((clause) => clause !== rarest).map((clause) => `+${clauseCondition(clause, bind)}`);
  const inSpan = meetsSpan('b', bind(span.startSec), bind(span.endSec));
  return [...(rarest ? [`b.start_sec IN (${startsOf(rarest, span, bind)})`, `+(${inSpan})`] : [inSpan]), ...tests].join(
    ' AND ',
  );
}
