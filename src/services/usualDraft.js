// Fill as usual: a draft of what is unrecorded, which is stored only on Save.
import { selectBlocksInSpan, selectLastBlock } from '../db/blocks';
import { applyChange } from '../db/changes';
import { selectEpisodes } from '../db/habits';
import { selectRecords } from '../db/rows';
import { makeBlock, replaceBlocks } from '../domain/block';
import { addDays, dateToWallSec, listDates } from '../domain/dates';
import { changeDraft, planUsualDraft } from '../domain/edits/usualDraft';
import { chooseUsualDate } from '../domain/habits/usualDate';
import { draftLike, gapsWithin, joinPieces } from '../domain/habits/usualDay';
import { indexById } from '../domain/ids';
import { dateAt, wallSecAt } from '../domain/zones';
import { momentOf } from './environment';
import { writeMakingStep } from './ledgerEdits';
import { selectWholeDay } from './ledgerReads';

/** More than this could not be looked over before Save. */
export const MOST_DRAFTED_DAYS = 3;

async function selectPieces(sql, { nowSec, zone }, { date, span, episodes, pickedDate }) {
  const day = await selectWholeDay(sql, date, zone);
  const gaps = gapsWithin(day, span, nowSec);
  if (!gaps.length) return { pieces: [] };
  const onClock = (sec) => wallSecAt(sec, zone) - dateToWallSec(date);
  const hours = { startSec: onClock(gaps[0].startSec), endSec: onClock(gaps.at(-1).endSec) };
  const sourceDate = pickedDate ?? chooseUsualDate(episodes, date, hours);
  return {
    sourceDate,
    pieces: sourceDate ? draftLike(await selectWholeDay(sql, sourceDate, zone), day, gaps, nowSec) : [],
  };
}

/**
 * A draft of the gaps in a `span`, which runs on to now if its end is null: its `blocks`, and as `sources` the date
 * that each of its dates is drafted after. Pass `sources` to choose some. A block that reaches now is left running.
 */
export const loadUsualDraft = (env, span, picked = {}) =>
  env.db.read(async (sql) => {
    const moment = momentOf(env);
    const { nowSec, zone } = moment;
    const within = { startSec: span.startSec, endSec: Math.min(span.endSec ?? nowSec, nowSec) };
    const [first, last] = [within.startSec, within.endSec - 1].map((sec) => dateAt(sec, zone));
    const episodes = await selectEpisodes(sql);
    const categories = indexById(await selectRecords(sql, 'categories'));
    const [sources, pieces] = [{}, []];
    for (const date of listDates(first, [last, addDays(first, MOST_DRAFTED_DAYS - 1)].sort()[0])) {
      const drafted = await selectPieces(sql, moment, { date, span: within, episodes, pickedDate: picked[date] });
      if (drafted.sourceDate) sources[date] = drafted.sourceDate;
      pieces.push(...drafted.pieces.filter(({ categoryId }) => !categories[categoryId].isArchived));
    }
    const canRun = !((await selectLastBlock(sql))?.startSec >= nowSec);
    const blocks = joinPieces(pieces).map((piece) =>
      makeBlock(moment, { ...piece, endSec: canRun && piece.endSec === nowSec ? null : piece.endSec }),
    );
    return { span, sources, blocks: changeDraft([], replaceBlocks([], blocks)) };
  });

export const saveUsualDraft = (env, blocks) =>
  writeMakingStep(env, async (sql, moment) => {
    const around = { startSec: blocks[0].startSec - 1, endSec: blocks.at(-1).endSec ?? Number.MAX_SAFE_INTEGER };
    const change = planUsualDraft(moment, blocks, await selectBlocksInSpan(sql, around));
    await applyChange(sql, change);
    const span = { startSec: blocks[0].startSec, endSec: blocks.at(-1).endSec ?? moment.nowSec };
    return { kind: 'filledAsUsual', about: { count: change.after.length, span } };
  });
