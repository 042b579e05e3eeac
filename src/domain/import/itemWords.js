// An item's kind, the reason that it was retired and its lengths of time, from the words that a sheet has for them.
import { ITEM_KINDS, suggestKind } from '../itemKinds';
import { nameKey } from '../text';
import { headingKey } from './headings';

// As this app's export has them, where that is not the key itself.
const KIND_NAMES = {
  electronics: '数码',
  appliance: 'appliances|家电',
  furniture: '家具',
  kitchen: '厨具',
  clothing: '衣物',
  bicycle: 'cycling|骑行',
  vehicle: 'vehicles|车辆',
  sport: '运动',
  outdoors: '户外',
  tools: '工具',
  music: '乐器',
  books: '书籍',
  games: '游戏',
};
const REASON_NAMES = {
  wornOut: 'worn out|用坏了',
  sold: '已卖出',
  givenAway: 'given away|已送人',
  lost: '已丢失',
  other: '其他',
};

const LENGTH = /^(\d{1,4}(?:[.,]\d)?) ?(?:(y|yrs?|years?|jahre?|ans?|年)|(m|mo|months?|monate?|mois|个?月))$/;
const MAX_MONTHS = 2400;

const findKey = (keys, names, text) =>
  keys.find((key) => [key, ...(names[key] ?? '').split('|')].includes(nameKey(text) || null));

export const kindNamed = (text) => findKey(ITEM_KINDS, KIND_NAMES, text) ?? suggestKind(text);

export const reasonNamed = (text) => findKey(Object.keys(REASON_NAMES), REASON_NAMES, text) ?? null;

export const saysGone = (status) =>
  /^(retired|sold|disposed|archived|lost|已处置|已归档|已退役|已出售)$/.test(nameKey(status));

export const saysSale = (heading) => /sold|sale|售|卖|verkauf|продаж/.test(headingKey(heading));

/** `2 years`, or a bare number under a heading that ends in its unit, in months. Null for anything else. */
export function monthsIn(text, heading) {
  const unit = /^\d+$/.test(text) ? headingKey(heading).split(' ').at(-1) : '';
  const [isLength, count, years] = LENGTH.exec(nameKey(text) + unit) ?? [];
  const months = isLength ? Math.round(count.replace(',', '.') * (years ? 12 : 1)) : 0;
  return months >= 1 && months <= MAX_MONTHS ? months : null;
}
