// The rows of a sheet of times, as entries: each has a `startSec` and an `endSec`, or the reason why not.
import { DAY_SEC } from '../dates';
import { Refusal } from '../refusal';
import { remembering } from '../remembering';
import { gatherDates, settleOrder, settleYears } from './calendar';
import { createCellReader, isTotalRow, listRows, remark } from './cells';
import { wallSecOf } from './dateText';
import { createDetailReader } from './details';
import { headingKey } from './headings';
import { faultOfSpan, placeRow } from './instants';
import { beginsSummary, isFilled } from './layout';
import { forEachPaced } from './paced';
import {
  UNIT_SECONDS,
  createTimeParser,
  parseDurationText,
  parseOffsetText,
  splitSpanText,
  unitNamed,
} from './timeText';

const hasClock = (moment) => Boolean(moment) && moment.clockSec !== null;

/** Gives each row its `start`, `end`, `date` and `endDate` as they are written, or its reason. */
function createTimeScanner(sheet, cells, { parseMoment, parseDay }) {
  let isInSummary = false;
  let carried = null;

  function setAside(row, startText) {
    const filled = row.cells.filter(isFilled);
    const date = parseDay(filled.length === 1 ? filled[0].trim() : cells.text(row, 'date'));
    // A day's heading stands for the rows below it.
    if (date) carried = { date, clockSec: 0, laterDays: 0 };
    const isHeader = beginsSummary(row.cells, sheet.headings);
    isInSummary ||= isHeader;
    const looksLikeEntry =
      /\d/.test(startText + cells.text(row, 'end')) || (filled.length > 1 && cells.text(row, 'category'));
    return looksLikeEntry && !isHeader && !isTotalRow(row) ? 'unreadable' : 'aside';
  }

  /** Sheets often have a date only on its first row. A clock that then goes back by half a day has passed midnight. */
  function carryDate(row) {
    const { clockSec } = row.start;
    if (row.date) carried = { date: row.date, clockSec, laterDays: 0 };
    else if (carried && !cells.text(row, 'date')) {
      const laterDays = carried.laterDays + Number(clockSec < carried.clockSec - DAY_SEC / 2);
      carried = { date: carried.date, clockSec, laterDays };
      Object.assign(row, { date: carried.date, laterDays });
    }
  }

  return function scan(row) {
    if (row.reason) return;
    const span = cells.has('span') ? splitSpanText(cells.text(row, 'span')) : null;
    const startText = span ? span[0] : cells.text(row, 'start') || cells.text(row, 'span');
    const endText = span ? span[1] : cells.text(row, 'end');
    row.start = startText ? parseMoment(startText) : null;
    row.end = endText ? parseMoment(endText) : null;
    row.date = row.start?.date ?? (cells.has('date') ? parseDay(cells.text(row, 'date')) : null);
    if (isInSummary && !(hasClock(row.start) && (row.date || hasClock(row.end)))) row.reason = 'aside';
    else if (!hasClock(row.start)) row.reason = setAside(row, startText);
    if (row.reason) return;
    isInSummary = false;
    if (sheet.source.carriesDates) carryDate(row);
    const endDateText = row.end?.date ? '' : cells.text(row, 'endDate');
    row.endDate = row.end?.date ?? (endDateText ? parseDay(endDateText) : null);
    const isEndUnreadable = (endText && !hasClock(row.end)) || (endDateText && !row.endDate);
    if (!row.date || isEndUnreadable) row.reason = isTotalRow(row) ? 'aside' : 'unreadable';
  };
}

function checkTimes(rows, cells) {
  if (!rows.some((row) => hasClock(row.start))) throw new Refusal('import.errors.noClockTimes');
  if (!['end', 'span', 'duration'].some(cells.has)) throw new Refusal('import.errors.noEnds');
  if (!rows.some((row) => row.date)) throw new Refusal('import.errors.noDates');
}

/** A bare number counts what its heading says. If that says nothing, it asks. */
function createDurationParser(sheet, ask) {
  const heading = headingKey(sheet.headings[sheet.roles.indexOf('duration')]);
  const named = heading.split(' ').map(unitNamed).find(Boolean);
  const optionsFor = (text, quantity) =>
    Object.entries(UNIT_SECONDS).map(([value, size]) => ({ value, readings: [{ text, seconds: quantity * size }] }));
  return remembering((text) =>
    parseDurationText(text, (quantity) => named ?? ask({ topic: 'unit', options: optionsFor(text, quantity) })),
  );
}

/** Returns the function from a row to the offsets of its two ends, which a heading or a column of its own can give. */
function createOffsetReader(sheet, cells) {
  const fixed = /\b(utc|gmt)$/.test(headingKey(sheet.headings[sheet.roles.indexOf('start')])) ? 0 : null;
  const parse = remembering((text) => {
    const [first, second = first] = text.split('/').map(parseOffsetText);
    return [first ?? fixed, second ?? fixed];
  });
  return (row) => parse(cells.text(row, 'offset'));
}

async function assignYears(rows, order, context) {
  const runs = [];
  await forEachPaced(rows, context.pace, (row) => {
    if (row.reason || row.date.inOrder[order]?.year !== null) return;
    if (runs.at(-1)?.date !== row.date) runs.push({ date: row.date });
    row.run = runs.at(-1);
  });
  const years = settleYears(
    runs.map((run) => run.date),
    order,
    context,
  );
  runs.forEach((run, index) => (run.year = years[index]));
}

/** The midnight of an end's date. With no year of its own it has the start's, or the next one at New Year. */
function endDayOf(parts, startParts, year) {
  if (!parts) return NaN;
  return wallSecOf(parts, parts.year ?? year + Number(startParts.month - parts.month > 6));
}

export async function readTimeRows(sheet, context) {
  const { ask, pace, zone, nowSec } = context;
  const cells = createCellReader(sheet);
  const rows = await listRows(sheet, pace);
  await forEachPaced(rows, pace, createTimeScanner(sheet, cells, createTimeParser()));
  checkTimes(rows, cells);
  const dates = await gatherDates(rows, pace, (row) => [row.date, row.endDate]);
  const order = settleOrder(dates, ask);
  if (dates.some((date) => date.inOrder[order]?.year === null)) await assignYears(rows, order, context);
  const [parseDuration, readOffsets] = [createDurationParser(sheet, ask), createOffsetReader(sheet, cells)];
  const readDetails = createDetailReader(sheet, cells, context);

  function place(row) {
    const parts = row.date.inOrder[order];
    const year = parts && (parts.year ?? row.run.year);
    const daySec = parts ? wallSecOf(parts, year) + (row.laterDays ?? 0) * DAY_SEC : NaN;
    const endDaySec = parts && row.endDate ? endDayOf(row.endDate.inOrder[order], parts, year) : null;
    const durationText = row.end ? '' : cells.text(row, 'duration');
    const durationSec = durationText ? parseDuration(durationText) : null;
    if (!row.end && (!durationText || (durationSec === 0 && cells.has('end')))) return 'running';
    if (Number.isNaN(daySec + endDaySec + durationSec)) return 'unreadable';
    placeRow(row, { daySec, endDaySec, durationSec, offsets: readOffsets(row) }, zone);
    return faultOfSpan(row, nowSec);
  }

  await forEachPaced(rows, pace, (row) => {
    row.reason ??= place(row);
    // No longer needed, and a long file has very many.
    row.start = row.end = null;
    if (row.reason) return;
    if (row.endSec > nowSec) {
      row.endSec = nowSec;
      remark(row, 'futureEnd');
    }
    readDetails(row);
  });
  return rows;
}
