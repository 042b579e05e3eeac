// From entries that may overlap each other and the ledger, to pieces that overlap nothing.
import { DAY_SEC } from '../dates';
import { remark } from './cells';
import { forEachPaced } from './paced';

/** By start, the longer first, and of equals the later row first. One sort of them all would hold up the screen. */
async function inStartOrder(entries, pace) {
  const byDay = new Map();
  await forEachPaced(entries, pace, (entry) => {
    const day = Math.floor(entry.startSec / DAY_SEC);
    if (byDay.has(day)) byDay.get(day).push(entry);
    else byDay.set(day, [entry]);
  });
  const sorted = [];
  for (const day of Float64Array.from(byDay.keys()).sort()) {
    const ofDay = byDay.get(day).reverse();
    for (const entry of ofDay.sort((a, b) => a.startSec - b.startSec || b.endSec - a.endSec)) sorted.push(entry);
    if (day % 16 === 0) await pace(0);
  }
  return sorted;
}

const contentOf = ({ category, note, links, emotion, money }) =>
  JSON.stringify([category.key, note, links.map((link) => link.key).sort(), emotion, money]);

/** Of the rows that say the same, the first in the files counts. */
async function markRepeats(sorted, pace) {
  let twins = null;
  await forEachPaced(sorted, pace, (entry, index) => {
    const before = sorted[index - 1];
    if (before?.startSec !== entry.startSec || before.endSec !== entry.endSec) {
      twins = null;
      return;
    }
    twins ??= new Map([[contentOf(before), before]]);
    const content = contentOf(entry);
    if (twins.has(content)) twins.get(content).reason = 'repeated';
    twins.set(content, entry);
  });
}

/** The index of the first of the spans, which are in order, to end after `sec`. */
function firstEndingAfter(spans, sec) {
  let [low, high] = [0, spans.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (spans[middle].endSec > sec) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** Says why an entry kept less than its span. */
function explainLoss(entry, recorded) {
  const { startSec, endSec, keptSec } = entry;
  const met = recorded[firstEndingAfter(recorded, startSec)];
  if (keptSec) remark(entry, met?.startSec < endSec ? 'partlyRecorded' : 'interrupted');
  else entry.reason = met?.startSec <= startSec && met.endSec >= endSec ? 'recorded' : 'covered';
}

/**
 * The pieces ({ entry, startSec, endSec, isFirst }) that fill exactly the entries' union outside the `recorded` spans,
 * which are in order and do not touch. The later start wins, then the shorter, and what it interrupted resumes.
 * Each entry gets its `keptSec`, and a reason or a remark if that is not all of it.
 */
export async function planPieces(entries, recorded, pace) {
  const sorted = await inStartOrder(entries, pace);
  await markRepeats(sorted, pace);
  const pieces = [];
  const waiting = [];
  let cursor = -Infinity;
  let next = 0;

  function give(entry, untilSec) {
    while (cursor < untilSec) {
      while (recorded[next]?.endSec <= cursor) next++;
      const endSec = Math.min(untilSec, recorded[next]?.startSec ?? Infinity);
      if (endSec > cursor) {
        pieces.push({ entry, startSec: cursor, endSec, isFirst: !entry.keptSec });
        entry.keptSec += endSec - cursor;
      }
      cursor = endSec < untilSec ? Math.min(recorded[next].endSec, untilSec) : untilSec;
    }
  }

  function advanceTo(sec) {
    while (waiting.length && cursor < sec) {
      const latest = waiting[waiting.length - 1];
      give(latest, Math.min(latest.endSec, sec));
      if (latest.endSec <= cursor) waiting.pop();
    }
    cursor = sec;
  }

  await forEachPaced(sorted, pace, (entry) => {
    if (entry.reason) return;
    advanceTo(entry.startSec);
    entry.keptSec = 0;
    waiting.push(entry);
  });
  advanceTo(Infinity);
  await forEachPaced(sorted, pace, (entry) => {
    if (!entry.reason && entry.keptSec < entry.endSec - entry.startSec) explainLoss(entry, recorded);
  });
  return pieces;
}
