// Every row is accounted for: imported, trimmed, left out, or set aside as no entry.
import { forEachPaced } from './paced';

/** The reasons for each outcome, in the order in which they are shown. */
const REASONS = {
  leftOut: ['unreadable', 'backwards', 'covered', 'noBlock', 'future', 'running', 'empty', 'repeated', 'recorded'],
  trimmed: [
    'detail',
    'extraCells',
    'noteCut',
    'nameCut',
    'noRetirementDate',
    'futureEnd',
    'partlyRecorded',
    'interrupted',
  ],
  aside: ['aside'],
};

/** The `counts` of rows by outcome, and `groups` ({ outcome, reason, rows }) of all that did not come in whole. */
export async function reportRows(lists, pace) {
  const counts = { whole: 0, trimmed: 0, leftOut: 0, aside: 0 };
  const groups = Object.entries(REASONS).flatMap(([outcome, reasons]) =>
    reasons.map((reason) => ({ outcome, reason, rows: [] })),
  );
  const groupOf = Object.fromEntries(groups.map((group) => [group.reason, group]));
  for (const rows of lists) {
    await forEachPaced(rows, pace, (row) => {
      if (!row.reason && !row.remarks) {
        counts.whole += 1;
        return;
      }
      const reasons = row.reason ? [row.reason] : [...new Set(row.remarks.map((remark) => remark.reason))];
      counts[groupOf[reasons[0]].outcome] += 1;
      for (const reason of reasons) groupOf[reason].rows.push(row);
    });
  }
  return { counts, groups: groups.filter(({ rows }) => rows.length) };
}
