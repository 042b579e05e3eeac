// What the keeper says to the ledger's suggestions.
import { selectBlock } from '../db/blocks';
import { selectCategoryTitle } from '../db/categories';
import { applyChange } from '../db/changes';
import { selectEpisodes, upsertVouch } from '../db/habits';
import { TABLE_OF } from '../db/rows';
import { selectUsualLinks, upsertUsualLinks } from '../db/usualLinks';
import { addLinks, replaceBlocks, reviseBlock } from '../domain/block';
import { mustExist, parseFields } from '../domain/refusal';
import { parseText } from '../domain/text';
import { dateAt } from '../domain/zones';
import { writeStep } from './history';
import { selectExisting } from './records';

export const loadEpisodes = (env) => env.db.read(selectEpisodes);

export const loadUsualLinks = (env) => env.db.read(selectUsualLinks);

/** Notes that a block really has lasted until now, or to its end. That changes no record, so it is no step. */
export const vouchForBlock = (env, blockId) => env.db.write((sql) => upsertVouch(sql, blockId, env.clock.nowSec()));

/** A step of that `kind`, which stores what `revise(sql, moment, block)` makes of the block. */
const writeDetail = (env, blockId, { kind, otherName }, revise) =>
  writeStep(env, async (sql, moment) => {
    const block = mustExist(await selectBlock(sql, blockId));
    await applyChange(sql, replaceBlocks([block], [await revise(sql, moment, block)]));
    return { kind, about: { name: await selectCategoryTitle(sql, block.categoryId), otherName, sec: block.startSec } };
  });

/** Adds one of `suggestCompanions` to the live block. `words` are what the keeper saw of it. */
export const addCompanion = (env, blockId, { entry, links = [] }, words) =>
  writeDetail(env, blockId, { kind: 'addedDetail', otherName: words }, (sql, moment, block) => {
    const added = entry
      ? [{ ...entry, id: moment.newId(), date: dateAt(moment.nowSec, moment.zone), itemId: null }]
      : [];
    return addLinks(moment, { ...block, entries: [...block.entries, ...added] }, links);
  });

export const saveEmotion = (env, blockId, emotion) =>
  writeDetail(env, blockId, { kind: 'emotion' }, (sql, moment, block) => reviseBlock(moment, block, { emotion }));

export const saveNote = (env, blockId, typed) =>
  writeDetail(env, blockId, { kind: 'note' }, (sql, moment, block) =>
    reviseBlock(moment, block, parseFields({ note: () => parseText(typed) })),
  );

/** The answer to the offer that every block of this one's category, from this one on, start with the `links`. */
export const answerHabit = (env, blockId, { links, isDeclined }, words) =>
  writeDetail(
    env,
    blockId,
    { kind: isDeclined ? 'declinedUsual' : 'madeUsual', otherName: words },
    async (sql, moment, block) => {
      for (const { kind, refId } of links) await selectExisting(sql, TABLE_OF[kind], refId);
      await upsertUsualLinks(sql, moment, block.categoryId, links, { isDeclined });
      return isDeclined ? block : addLinks(moment, block, links);
    },
  );
