// All that an entry holds besides its times.
import { remembering } from '../remembering';
import { TEXT_LIMITS, nameKey } from '../text';
import { createAmountReader } from './amounts';
import { fitName, remark, splitList } from './cells';

const NONE = [];
const METRIC = /^(.+): (?:(Yes|是)|No|否|(-?\d[\d.]*(?:e[+-]?\d+)?)(?: (.+))?)$/;

/**
 * The category that a row wants: the `names` along its path, and a `key` that is equal for two that mean the same.
 * One that `isExact` is only that path. Any other is the category with its last name, wherever that lies.
 */
export function wantedCategory(texts, isExact = false) {
  const fitted = texts.filter(nameKey).map((text) => fitName(text, TEXT_LIMITS.category));
  // A project named after its client is one category.
  const names = fitted
    .map(({ name }) => name)
    .filter((name, at, all) => isExact || nameKey(name) !== nameKey(all[at + 1] ?? ''));
  return { names, isExact, key: names.map(nameKey).join('\n'), isCut: fitted.some(({ isCut }) => isCut) };
}

/** The values in `Run: 5.25 km; Stretched: Yes`, as this app's export writes them. */
function parseMetrics(text, row) {
  return text.split('; ').flatMap((part) => {
    const [isMetric, name, yes, number, unit = ''] = METRIC.exec(part) ?? [];
    const value = number ? Number(number) : Number(Boolean(yes));
    if (isMetric && nameKey(name) && Number.isFinite(value))
      return [{ name: fitName(name).name, unit: fitName(unit).name, type: number ? 'number' : 'boolean', value }];
    remark(row, 'detail', part);
    return [];
  });
}

function parseEmotion(text, row) {
  if (/^[-+−]?[012]$/.test(text)) return Number(text.replace('−', '-')) || 0;
  remark(row, 'detail', text);
  return null;
}

/** Returns the function that gives a row its `category`, `note`, `links`, `emotion`, `money` and `metrics`. */
export function createDetailReader(sheet, cells, context) {
  const { listsParents, isExact } = sheet.source;
  const readAmount = createAmountReader(sheet, cells, context);
  const moneyColumns = ['expense', 'income'].flatMap((direction) =>
    cells.columnsOf(direction).map((column) => ({ direction, column })),
  );
  const categoriesUnder = remembering((parent) =>
    remembering((name) => {
      if (isExact) return wantedCategory(name.split(' / '), true);
      return wantedCategory([listsParents ? (splitList(parent)[0] ?? '') : parent, name]);
    }),
  );

  function readMoney(row) {
    return moneyColumns.flatMap(({ direction, column }) => {
      const amount = readAmount(row, column);
      return amount?.amountMinor ? [{ ...amount, direction }] : [];
    });
  }

  return function readDetails(row) {
    const [emotion, metrics] = [cells.text(row, 'emotion'), cells.text(row, 'metrics')];
    row.category = categoriesUnder(cells.text(row, 'parent'))(cells.text(row, 'category'));
    if (row.category.isCut) remark(row, 'nameCut', cells.text(row, 'category'));
    row.note = cells.note(row);
    row.links = cells.links(row);
    row.emotion = emotion ? parseEmotion(emotion, row) : null;
    row.money = moneyColumns.length ? readMoney(row) : NONE;
    row.metrics = metrics ? parseMetrics(metrics, row) : NONE;
  };
}
