// Guessing the role of each column of any sheet, from its heading and then from its values.
import { DAY_SEC, MINUTE_SEC } from '../dates';
import { sumOf } from '../spans';
import { SHARED_ROLES, headingKey, meaningOf } from './headings';
import { createTimeParser, splitSpanText } from './timeText';

const MOST = 0.6;

const isMostly = (values, passes) => values.filter(passes).length > values.length * MOST;

/** What a column's values look like, as its `shape`, with the `moments` that they would be. */
function profileOf(cells, { parseMoment }) {
  const values = cells.filter(Boolean);
  const moments = cells.map((text) => (text ? parseMoment(text) : null));
  const isNumber = (text) => /^[-+−]?[\d.,]+$/.test(text);
  const hasClock = (text) => !isNumber(text) && (parseMoment(text)?.clockSec ?? null) !== null;
  const tests = {
    span: (text) => splitSpanText(text)?.every((end) => end && parseMoment(end)?.date === null),
    moment: (text) => Boolean(parseMoment(text)?.date) && parseMoment(text).clockSec !== null,
    clock: hasClock,
    date: (text) => parseMoment(text)?.date && !/^\d{1,7}([.,]\d+)?$/.test(text),
    number: isNumber,
    text: (text) => /\p{L}/u.test(text),
  };
  const shape = Object.keys(tests).find((name) => isMostly(values, tests[name])) ?? null;
  return { values, moments, shape, variety: new Set(values).size };
}

/** The role that a heading's column has, given what is in it: "Start" can be a date, and "Date" can have the time. */
function roleWithValues(role, { shape, values }) {
  if (shape === 'span' && ['start', 'duration'].includes(role)) return 'span';
  if (role === 'span' && shape !== 'span') return null;
  if (shape === 'date') return { start: 'date', end: 'endDate' }[role] ?? role;
  if (role === 'date' && shape === 'text') return null;
  // A mood on another scale would read as its opposite.
  if (role === 'emotion' && !values.every((text) => /^[-+−]?[012]$/.test(text))) return null;
  return role;
}

const isTask = (heading) => /^(task|任务|aufgabe|tache|tarea|tarefa|задача)$/.test(headingKey(heading));
const isSubcategory = (heading) => /^(sub ?category|子类别?)$/.test(headingKey(heading));

/** What becomes of a column whose role a better one has taken. */
function secondRole(column, winner) {
  if (column.role !== 'category') return null;
  if (isSubcategory(winner.heading) && /^(categor|类别|分类)/.test(headingKey(column.heading))) return 'parent';
  if (isTask(column.heading)) return 'tag';
  return /^(name|type)$/.test(headingKey(column.heading)) ? null : 'note';
}

function assignByHeadings(kind, columns) {
  for (const column of columns) {
    const { role = null, rank = 0 } = meaningOf(kind, column.heading) ?? {};
    Object.assign(column, { role: kind === 'times' ? roleWithValues(role, column) : role, rank });
  }
  const holders = new Map();
  const filledFirst = (a, b) => !a.values.length - !b.values.length || a.rank - b.rank;
  for (const column of columns.filter(({ role }) => role && !SHARED_ROLES.includes(role)).sort(filledFirst)) {
    if (holders.has(column.role)) column.role = secondRole(column, holders.get(column.role));
    else holders.set(column.role, column);
  }
}

const meanClock = ({ moments, values }) => sumOf(moments, (moment) => moment?.clockSec ?? 0) / values.length;

/** Whether in most rows the columns' times of day pass a test. */
const clocksMostly = (columns, passes) =>
  isMostly(
    columns[0].moments
      .map((_, row) => columns.map(({ moments }) => moments[row]?.clockSec ?? NaN))
      .filter((clocks) => !clocks.some(Number.isNaN)),
    (clocks) => passes(...clocks),
  );

const secondsOn = (from, to) => (to - from + DAY_SEC) % DAY_SEC;

/** Of three columns of clocks, one is the sum of the others, and the smaller of those is the duration. */
function findDuration(clocks) {
  const othersThan = (end) => clocks.filter((column) => column !== end);
  const isSum = (end) =>
    clocksMostly([end, ...othersThan(end)], (sum, a, b) => Math.abs(secondsOn(a, sum) - b) <= MINUTE_SEC);
  return othersThan(clocks.length === 3 && clocks.find(isSum)).sort((a, b) => meanClock(a) - meanClock(b))[0];
}

/** Gives the roles that no column has yet to the `candidates`, in their order. */
function fill(columns, roles, candidates) {
  const open = roles.filter((role) => !holderOf(columns, role));
  candidates.slice(0, open.length).forEach((column, index) => (column.role = open[index]));
}

const holderOf = (columns, role) => columns.find((column) => column.role === role);
const freeOf = (columns, shape) => columns.filter((column) => !column.role && column.shape === shape);

function assignEnds(columns) {
  const holder = (role) => holderOf(columns, role);
  if (!freeOf(columns, 'clock').length) {
    if (holder('date')?.shape === 'moment') fill(columns, ['start'], [holder('date')]);
    if (holder('endDate')?.shape === 'moment') fill(columns, ['end'], [holder('endDate')]);
  }
  // Beside a start and a duration, another time may be anything, such as when the row was written.
  if (holder('start') && holder('duration')) return;
  const moments = freeOf(columns, 'moment');
  const isBackwards = moments.length === 2 && clocksMostly(moments, (a, b) => secondsOn(a, b) > DAY_SEC / 2);
  fill(columns, ['start', 'end'], isBackwards ? moments.reverse() : moments);
  const clocks = freeOf(columns, 'clock');
  if (clocks.length > !holder('start') + !holder('end')) fill(columns, ['duration'], [findDuration(clocks)]);
  const [first, second] = [holder('start'), ...freeOf(columns, 'clock')].filter(Boolean);
  if (second && !holder('end') && clocksMostly([first, second], (a, b) => b < a)) fill(columns, ['duration'], [second]);
  fill(columns, ['start', 'end'], freeOf(columns, 'clock'));
}

function assignTimesByValues(columns) {
  if (!holderOf(columns, 'start')) fill(columns, ['span'], freeOf(columns, 'span'));
  if (!holderOf(columns, 'span')) assignEnds(columns);
  const isDated = holderOf(columns, 'date') || holderOf(columns, 'start')?.shape === 'moment';
  if (!isDated) fill(columns, ['date', 'endDate'], freeOf(columns, 'date'));
  if (holderOf(columns, 'category')) return;
  // One value throughout is more likely the keeper's name.
  const texts = freeOf(columns, 'text');
  fill(columns, ['category'], [...texts.filter(({ variety }) => variety > 1), ...texts]);
  fill(
    columns,
    ['note'],
    freeOf(columns, 'text').sort((a, b) => b.variety - a.variety),
  );
}

function guessRoles(kind, profiles) {
  const columns = profiles.map((profile) => ({ ...profile }));
  assignByHeadings(kind, columns);
  if (kind === 'times') assignTimesByValues(columns);
  return columns.map(({ role }) => role);
}

/** The likely `kind` of a sheet, and its `rolesByKind`. `sample` is some of its rows. */
export function guessColumns(headings, sample) {
  const parser = createTimeParser();
  const profiles = headings.map((heading, index) => ({
    heading,
    ...profileOf(
      sample.map((cells) => cells[index]?.trim() ?? ''),
      parser,
    ),
  }));
  const [times, things] = ['times', 'things'].map((kind) => guessRoles(kind, profiles));
  const timed = ['start', 'span', 'end', 'duration'].filter((role) => times.includes(role)).length;
  const isNamedStart = headings.some((heading) => ['start', 'span'].includes(meaningOf('times', heading)?.role));
  const isPriced = ['price', 'warranty', 'resale'].some((role) => things.includes(role));
  const isOfThings = things.includes('name') && (!timed || (isPriced && !isNamedStart));
  return { kind: isOfThings ? 'things' : 'times', rolesByKind: { times, things } };
}
