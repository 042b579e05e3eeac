// Edits at the growing end of the ledger. `last` is the latest block, live or not, or null in an empty ledger.
import { makeBlock, replaceBlocks, reviseBlock } from '../block';
import { Refusal } from '../refusal';
import { clampTo, isLive } from '../spans';
import { planDelete } from './reshape';

/** The earliest instant at which a new live block can begin. */
export const earliestStart = (last) => (last ? (last.endSec ?? last.startSec) : -Infinity);

function refuseClockBehind({ nowSec }, last) {
  if (nowSec >= earliestStart(last)) return;
  throw new Refusal(isLive(last) ? 'ledger.errors.clockBehindLive' : 'ledger.errors.clockBehindLast');
}

export function planStart(moment, last, { categoryId, atSec = moment.nowSec, links = [], todoId = null }) {
  refuseClockBehind(moment, last);
  const startSec = clampTo(atSec, earliestStart(last), moment.nowSec);
  const next = makeBlock(moment, { startSec, categoryId, links, todoId });
  if (!last || !isLive(last)) return replaceBlocks([], [next]);
  if (startSec > last.startSec) return replaceBlocks([last], [reviseBlock(moment, last, { endSec: startSec }), next]);

  // Ending the live block here would leave it empty, so it becomes the new one.
  const renamed = { categoryId, links: [...last.links, ...links], todoId: todoId ?? last.todoId };
  return replaceBlocks([last], [reviseBlock(moment, last, renamed)]);
}

export function planStop(moment, last, { atSec = moment.nowSec } = {}) {
  if (!last || !isLive(last)) throw new Refusal('ledger.errors.nothingLive');
  refuseClockBehind(moment, last);
  if (atSec > moment.nowSec) throw new Refusal('ledger.errors.future');
  if (moment.nowSec === last.startSec) return planDelete(last);
  if (atSec <= last.startSec) throw new Refusal('ledger.errors.endBeforeStart');
  return replaceBlocks([last], [reviseBlock(moment, last, { endSec: atSec })]);
}
