import { selectRunsBegun, selectTallies, selectTally } from '../db/itemUse';
import { deleteRecords } from '../db/rows';
import { selectLinkedSeconds } from '../db/usage';
import { curveDates } from '../domain/costCurve';
import { addDays, parsePickedDate } from '../domain/dates';
import { parseFields } from '../domain/refusal';
import { sumOf } from '../domain/spans';
import { spanOfDates } from '../domain/zones';
import { momentOf, presentAt } from './environment';
import { writeStep } from './history';
import { unlessConflicting } from './itemConflicts';
import { selectExisting, upsertRecord } from './records';

export const loadTallies = (env, itemId) => env.db.read((sql) => selectTallies(sql, itemId));

/** Counts one more use that is in no block, today or on a `date`. With a `change` of -1 it takes one back. */
export const tallyUse = (env, { itemId, date: picked, change = 1 }, { isConfirmed } = {}) =>
  writeStep(env, async (sql, moment) => {
    const { name } = await selectExisting(sql, 'items', itemId);
    const { today } = presentAt(moment);
    const stored = await selectTally(sql, itemId, picked ?? today);
    const { date } = parseFields({
      date: () => parsePickedDate(picked === undefined ? today : picked, { today, storedDate: stored?.date }),
    });
    const uses = (stored?.uses ?? 0) + change;
    await unlessConflicting(sql, moment, { itemIds: [itemId], isConfirmed }, async () => {
      if (uses > 0) await upsertRecord(sql, moment, 'item_tallies', stored?.id, { itemId, date, uses });
      else if (stored) await deleteRecords(sql, 'item_tallies', [stored.id]);
    });
    return { kind: change > 0 ? 'tallied' : 'untallied', about: { name, date } };
  });

/** The item's use from its first day of use to `lastDate`, in the stretches that `costCurve` takes. */
export const loadUseStretches = (env, itemId, firstDate, lastDate) =>
  env.db.read(async (sql) => {
    const { zone, nowSec } = momentOf(env);
    const ranges = curveDates(firstDate, lastDate).map((last, index, dates) => ({
      first: index ? addDays(dates[index - 1], 1) : last,
      last,
    }));
    const spans = ranges.map(({ first, last }) => spanOfDates(first, last, zone));
    const seconds = await selectLinkedSeconds(sql, itemId, spans, nowSec);
    const runs = await selectRunsBegun(sql, itemId, spans);
    const tallies = await selectTallies(sql, itemId);
    return ranges.map(({ first, last }, index) => {
      const tallied = sumOf(tallies, ({ date, uses }) => (date >= first && date <= last ? uses : 0));
      return { date: last, seconds: seconds[index], uses: runs[index] + tallied };
    });
  });
