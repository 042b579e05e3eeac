/*
 * The apps whose files are known by their headings. The first that fits is taken.
 *
 *   signs     headings that must all be there, each with its alternatives
 *   columns   each heading's role. Without it, the columns are guessed as for any sheet
 *   kind      'things' or 'money', where the rows are not times
 *   blank     what the app writes in an empty cell
 *   isExact   it is this app's own, so a category is its whole path and a note is as it was typed
 *   listsParents   its parent column is a list, of which the first counts
 *   isEntry   whether a row counts, given `cell(role)`
 */
import { headingKey } from './headings';

const REPORT_COLUMNS = {
  project: 'category',
  client: 'parent',
  task: 'tag',
  tags: 'tag',
  description: 'note',
  'start date': 'date',
  'start time': 'start',
  'end date|stop date': 'endDate',
  'end time|stop time': 'end',
  'duration|duration h': 'duration',
};

export const SOURCES = [
  {
    name: 'simpleTimeTracker',
    signs: ['activity name', 'time started', 'time ended'],
    columns: {
      'activity name': 'category',
      'time started': 'start',
      'time ended': 'end',
      comment: 'note',
      'categories|activity tags|tags': 'parent',
      'record tags': 'tag',
    },
    listsParents: true,
  },
  { name: 'clockify', signs: ['project', 'start date', 'start time', 'duration h'], columns: REPORT_COLUMNS },
  {
    name: 'toggl',
    signs: ['project', 'description', 'start date', 'start time', 'user|member|email'],
    columns: REPORT_COLUMNS,
    blank: /^-$/,
  },
  { name: 'aTimeLogger', signs: ['activity type|тип|活动类别|アクティビティの種類', 'from|от|с|начало|开始时间|開始'] },
  {
    name: 'homebox',
    kind: 'things',
    signs: ['hb name'],
    columns: {
      'hb name': 'name',
      'hb description|hb notes': 'note',
      'hb purchase price': 'price',
      'hb purchase date|hb purchase time': 'purchasedOn',
      'hb warranty expires': 'warranty',
      'hb sold date|hb sold time': 'retiredOn',
      'hb sold price': 'resale',
      'hb url': 'address',
    },
    blank: /^0([.,]0+)?$|^0001-01-01/,
    isEntry: (cell) => !cell('address').startsWith('/location/'),
  },
  { name: 'ledger', signs: ['start|开始', 'category|类别', 'utc offset|utc 时差'], isExact: true },
  {
    name: 'ledger',
    kind: 'things',
    signs: ['net cost|净成本', 'upkeep in other currencies|其他币种的维护'],
    isExact: true,
  },
  {
    name: 'ledger',
    kind: 'money',
    isExact: true,
    signs: ['direction|收支', 'upkeep of|养护物品', 'block start|时间块开始'],
    columns: {
      'date|日期': 'date',
      'direction|收支': 'direction',
      'amount|金额': 'expense',
      'currency|货币': 'currency',
      'label|说明': 'label',
      'upkeep of|养护物品': 'item',
      'category|类别': 'category',
      'block start|时间块开始': 'start',
    },
  },
];

/** Its files are no tables, so its reader says what they are. */
export const TIMEWARRIOR = { name: 'timewarrior', listSeparator: '\n', takesCategoryFromTags: true };

export const ANY_SHEET = { name: 'sheet', carriesDates: true };

const isOneOf = (alternatives, key) => alternatives.split('|').includes(key);

export function recogniseSource(headings) {
  const keys = headings.map((heading) => headingKey(heading));
  return SOURCES.find(({ signs }) => signs.every((sign) => keys.some((key) => isOneOf(sign, key))));
}

export const rolesInSource = ({ columns }, headings) =>
  headings.map((heading) => {
    const key = headingKey(heading);
    return Object.entries(columns).find(([alternatives]) => isOneOf(alternatives, key))?.[1] ?? null;
  });
