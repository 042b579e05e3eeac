// The ledger's growing end, which is read again after every write.
import { selectLatestBlocks } from '../db/blocks';
import { selectEpisodes, selectPrecedents, selectUnattendedBlocks } from '../db/habits';
import { selectUsualLinks } from '../db/usualLinks';
import { habitualLinks, suggestCompanions } from '../domain/habits/companions';
import { lengthLimits } from '../domain/habits/lengths';
import { scoreNext } from '../domain/habits/next';
import { isLive } from '../domain/spans';
import { momentOf } from './environment';

async function selectOffers(sql, live) {
  const precedents = await selectPrecedents(sql, live);
  const habitual = habitualLinks(precedents);
  const usual = habitual.length ? await selectUsualLinks(sql) : [];
  const isSettled = ({ refId }) => usual.some((link) => link.categoryId === live.categoryId && link.refId === refId);
  return { companions: suggestCompanions(precedents, live), newHabits: habitual.filter((link) => !isSettled(link)) };
}

/**
 *   last, live, beforeLive   the last block, the same if it is live, and then the one before it
 *   habits                   how likely each category is to come next
 *   unattended               the blocks that may have been forgotten, each with its `lateSec` and `overlongSec`
 *   companions, newHabits    what to offer the live block, and the links that its category could always start with
 */
export const loadPresent = (env) =>
  env.db.read(async (sql) => {
    const { nowSec, zone } = momentOf(env);
    const [last = null, before = null] = (await selectLatestBlocks(sql, 2)).reverse();
    const live = last && isLive(last) ? last : null;
    const episodes = await selectEpisodes(sql);
    const withLimits = (block) => ({ ...block, ...lengthLimits(episodes, block, block.vouchedSec) });
    return {
      last,
      live,
      beforeLive: live && before,
      habits: scoreNext(episodes, { atSec: nowSec, zone }),
      unattended: (await selectUnattendedBlocks(sql, nowSec)).map(withLimits),
      ...(live ? await selectOffers(sql, live) : { companions: [], newHabits: [] }),
    };
  });
