import { selectNewestBlocks } from '../db/blockList';
import { selectLinkedNames } from '../db/blocks';

const PAGE_BLOCKS = 20;
const ALL_TIME = { startSec: Number.MIN_SAFE_INTEGER, endSec: Number.MAX_SAFE_INTEGER };

/**
 * A page of blocks, newest first, with the names that they refer to. `filter` has any of `refIds`,
 * `categoryIds` and a note's `words`, and optionally `startSec` and `endSec`. `cursor` is the previous page's `next`.
 */
export const loadBlockPage = (env, filter, cursor = null) =>
  env.db.read(async (sql) => {
    const wanted = { ...ALL_TIME, ...filter, ...(cursor !== null && { endSec: cursor }) };
    const found = await selectNewestBlocks(sql, wanted, PAGE_BLOCKS + 1);
    const blocks = found.slice(0, PAGE_BLOCKS);
    return {
      blocks,
      names: await selectLinkedNames(sql, blocks),
      next: found.length > PAGE_BLOCKS ? blocks.at(-1).startSec : null,
    };
  });
